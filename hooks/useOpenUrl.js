import {useTranslation} from 'react-i18next';

import useAction from './useAction';
import useAdapters from './useAdapters';

/** Returns a function that opens a URL in the browser and shows a failure. */
export default function useOpenUrl() {
    const {t} = useTranslation();
    const {links} = useAdapters();

    return useAction(url => links.openUrl(url), {
        getErrorMessage: () =>
            t('The page did not open. Check that this phone has a browser.')
    }).run;
}
