/** `minimum` takes precedence if it exceeds `maximum`. */
export const clampNumber = (value, minimum, maximum) =>
    Math.max(minimum, Math.min(value, maximum));
