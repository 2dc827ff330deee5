// Keeps the page current. The server sends the version of the page's data; when it differs
// from the rendered one, the page is fetched again and its content replaced.

const ACCESS_ENDED_CLOSE_CODE = 4404;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAXIMUM_RECONNECT_DELAY_MS = 30000;

let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
let pendingUpdate = Promise.resolve();

const getContent = () => document.querySelector('main');

async function updateContent(version) {
    if (String(version) === getContent().dataset.version) {
        return;
    }
    const response = await fetch(window.location.href);
    if (response.status === 404 || response.redirected) {
        window.location.reload();
        return;
    }
    if (!response.ok) {
        throw new Error(`Page request failed with status ${response.status}`);
    }
    const page = new window.DOMParser().parseFromString(
        await response.text(),
        'text/html'
    );
    document.title = page.title;
    getContent().replaceWith(page.querySelector('main'));
}

function connectSocket() {
    const origin = window.location.origin.replace(/^http/, 'ws');
    const socket = new WebSocket(origin + getContent().dataset.livePath);
    socket.addEventListener('message', event => {
        pendingUpdate = pendingUpdate
            .then(() => updateContent(JSON.parse(event.data).version))
            .then(
                () => {
                    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
                },
                // The next connection sends the version again, which retries the update.
                () => socket.close()
            );
    });
    socket.addEventListener('close', event => {
        if (event.code === ACCESS_ENDED_CLOSE_CODE) {
            window.location.reload();
            return;
        }
        // The random part spreads out the pages that a busy server refused together.
        setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random()));
        reconnectDelayMs = Math.min(
            2 * reconnectDelayMs,
            MAXIMUM_RECONNECT_DELAY_MS
        );
    });
}

connectSocket();
