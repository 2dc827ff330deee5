import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import 'intl-pluralrules';

import english from './assets/langs/en.json';

i18next.use(initReactI18next).init({
    lng: 'en',
    // The English sentence is the key, so English needs only its singular forms.
    resources: {en: {translation: english}},
    initAsync: false,
    // Keys are sentences, which contain periods and colons.
    keySeparator: false,
    nsSeparator: false,
    interpolation: {escapeValue: false}
});
