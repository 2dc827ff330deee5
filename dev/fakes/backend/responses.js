export const createResponse = (status, body = null) => ({status, body});

export const createErrorResponse = (status, code, members = {}) =>
    createResponse(status, {code, detail: code, ...members});
