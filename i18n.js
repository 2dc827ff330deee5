import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import 'intl-pluralrules';

import english from './assets/langs/en';

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: {en: {translation: english}},
    initAsync: false,
    // Keys are sentences, which contain periods and colons.
    keySeparator: false,
    nsSeparator: false,
    interpolation: {escapeValue: false}
});
