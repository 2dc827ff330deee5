/** `notification` is the running service's `{title, description}`, or null. */
export function createFakeBackgroundService() {
    const service = {
        notification: null,
        async start(notification) {
            service.notification = notification;
        },
        async stop() {
            service.notification = null;
        }
    };
    return service;
}
