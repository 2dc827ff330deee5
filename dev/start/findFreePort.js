import {once} from 'node:events';
import {createServer} from 'node:net';

/** Resolves to `preferredPort` if it is free on the loopback interface, or else to any free port. */
export async function findFreePort(preferredPort = 0) {
    const listener = createServer().listen(preferredPort, '127.0.0.1');
    try {
        await once(listener, 'listening');
    } catch (error) {
        if (error.code === 'EADDRINUSE') {
            return findFreePort();
        }
        throw error;
    }
    const {port} = listener.address();
    await once(listener.close(), 'close');
    return port;
}
