import {once} from 'node:events';
import net from 'node:net';

/**
 * Forwards connections to the local server at `serverUrl` and counts their bytes. After
 * `disconnectAfter(direction, byteCount)`, it closes the connection once, when that many more
 * bytes have passed. After `stallAfter`, it forwards no more and resolves the returned promise.
 */
export async function startProxy(serverUrl) {
    const {hostname, port} = new URL(serverUrl);
    const byteCounts = {request: 0, response: 0};
    const byteLimits = {request: Infinity, response: Infinity};
    const limitHandlers = {};
    const sockets = new Set();

    function forwardData(direction, source, destination) {
        sockets.add(source);
        source.on('data', chunk => {
            const allowedByteCount =
                byteLimits[direction] - byteCounts[direction];
            byteCounts[direction] += chunk.length;
            if (chunk.length <= allowedByteCount) {
                destination.write(chunk);
            } else {
                byteLimits[direction] = Infinity;
                destination.write(chunk.subarray(0, allowedByteCount));
                source.removeAllListeners('data');
                limitHandlers[direction](source);
            }
        });
        source.on('error', () => destination.destroy());
        source.on('close', () => {
            sockets.delete(source);
            destination.destroySoon();
        });
    }

    function setByteLimit(direction, byteCount, handleLimit) {
        byteLimits[direction] = byteCounts[direction] + byteCount;
        limitHandlers[direction] = handleLimit;
    }

    const listener = net.createServer(client => {
        const upstream = net.connect(Number(port), hostname);
        forwardData('request', client, upstream);
        forwardData('response', upstream, client);
    });
    await once(listener.listen(0, hostname), 'listening');

    return {
        url: `http://${hostname}:${listener.address().port}`,
        /** @param {'request'|'response'} direction */
        getByteCount: direction => byteCounts[direction],
        disconnectAfter: (direction, byteCount) =>
            setByteLimit(direction, byteCount, source => source.destroy()),
        stallAfter: (direction, byteCount) =>
            new Promise(resolve =>
                setByteLimit(direction, byteCount, () => resolve())
            ),
        async stop() {
            sockets.forEach(socket => socket.destroy());
            await once(listener.close(), 'close');
        }
    };
}
