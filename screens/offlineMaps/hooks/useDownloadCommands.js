import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import useTapGuard from '../../../hooks/useTapGuard';
import {REFUSALS} from '../messages';

/**
 * The screen's commands. Each changes what lies under the finger, so they share
 * `guardTap`: the second tap on Download must not press Cancel.
 */
export default function useDownloadCommands() {
    const {t} = useTranslation();
    const {offlineMaps} = useServices();
    const options = {
        getErrorMessage({code}) {
            const refusal = REFUSALS[code];
            return refusal && `${t(refusal.title)}. ${t(refusal.message)}`;
        }
    };

    return {
        guardTap: useTapGuard(),
        download: useAction(offlineMaps.downloadArea, options),
        retry: useAction(offlineMaps.retryDownload, options),
        cancel: useAction(offlineMaps.cancelDownload),
        deletion: useAction(offlineMaps.deleteArea)
    };
}
