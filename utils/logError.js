/** Writes a handled failure to the device log. */
export function logError(message, error) {
    console.warn(message, error);
}
