import {t} from 'i18next';

/** The operator's words for a failure that its screen has no message for. */
export const getGeneralErrorMessage = ({code}) =>
    code === 'storageFull'
        ? t('This phone is out of storage. Free some space, then try again.')
        : t('That did not work. Your jobs are safe. Try again.');
