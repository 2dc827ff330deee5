import {getCloudErrorMessage} from '../utils/cloudErrorMessages';
import useAction from './useAction';

/** `useAction` for a command of the account or backup service. */
export default function useCloudAction(command) {
    return useAction(command, {getErrorMessage: getCloudErrorMessage});
}
