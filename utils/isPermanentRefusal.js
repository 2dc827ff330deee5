const PERMANENT_ERROR_CODES = ['tooLarge', 'rejected'];

/** Whether the server would answer the same upload with the same `errorCode` again. */
export const isPermanentRefusal = errorCode =>
    PERMANENT_ERROR_CODES.includes(errorCode);
