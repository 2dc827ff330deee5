import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {PLAN_ERRORS} from '../messages';

export default function useDownloadCommands() {
    const {t} = useTranslation();
    const {offlineMaps} = useServices();
    const options = {
        getErrorMessage({code}) {
            const planError = PLAN_ERRORS[code];
            return (
                planError && `${t(planError.title)}. ${t(planError.message)}`
            );
        }
    };

    return {
        downloadAction: useAction(offlineMaps.downloadArea, options),
        retryAction: useAction(offlineMaps.retryDownload, options),
        cancelAction: useAction(offlineMaps.cancelDownload),
        deleteAction: useAction(offlineMaps.deleteArea)
    };
}
