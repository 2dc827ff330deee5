import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';

/** Returns `setStates(states)`, which switches the job's sections and reports a failed save. */
export default function useSectionCommand(job) {
    const {t} = useTranslation();
    const {recorder} = useServices();

    return useAction(states => recorder.setSections(job.id, states), {
        getErrorMessage: error =>
            error.code === 'storageFull'
                ? t(
                      'The boom is set, but this phone is out of storage. Free some space to save it.'
                  )
                : undefined
    }).run;
}
