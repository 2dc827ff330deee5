/** An expected failure. Screens choose the user's message by `code`. */
export class ApplicationError extends Error {
    constructor(code, message = code, options) {
        super(message, options);
        this.name = 'ApplicationError';
        this.code = code;
    }
}
