import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {REFUSALS} from '../messages';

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
        download: useAction(offlineMaps.downloadArea, options),
        retry: useAction(offlineMaps.retryDownload, options),
        cancel: useAction(offlineMaps.cancelDownload),
        deletion: useAction(offlineMaps.deleteArea)
    };
}
