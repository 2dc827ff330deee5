import useAction from '../../../hooks/useAction';
import {getCloudErrorMessage} from '../cloudErrorMessages';

/** `useAction` for a command of the account or backup service. */
export default function useCloudAction(command) {
    return useAction(command, {getErrorMessage: getCloudErrorMessage});
}
