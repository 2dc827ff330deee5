/** `notification` is the running service's `{title, description}`, or null. */
export function createFakeBackgroundService() {
    const service = {
        notification: null,
        async startService(notification) {
            service.notification = notification;
        },
        async stopService() {
            service.notification = null;
        }
    };
    return service;
}
