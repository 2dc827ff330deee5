/** Whether the server refused an address, code or link itself, so that sending it again is futile. */
export const isInputRefusal = ({code}) =>
    code === 'invalidCredentials' || code === 'rejected';
