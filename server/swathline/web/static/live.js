// Keeps the page current. The server sends the version of the page's data; when it differs
// from the rendered one, the page is fetched again and its content replaced.

const ACCESS_ENDED_CLOSE_CODE = 4404;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAXIMUM_RECONNECT_DELAY_MS = 30000;

let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
let pendingUpdate = Promise.resolve();

const getContent = () => document.querySelector('main');

/** A toolbar that is in use stays in the document, with its focus, typed text and open menu. */
function replaceContent(newContent) {
    const content = getContent();
    const toolbar = content.querySelector(
        '[data-toolbar]:is(:focus-within, :has([open]))'
    );
    const newChildren = [...newContent.children];
    const toolbarIndex = newChildren.findIndex(child =>
        child.matches('[data-toolbar]')
    );
    if (!toolbar || toolbarIndex < 0) {
        content.replaceWith(newContent);
        return;
    }
    for (const child of [...content.children]) {
        if (child !== toolbar) {
            child.remove();
        }
    }
    toolbar.before(...newChildren.slice(0, toolbarIndex));
    toolbar.after(...newChildren.slice(toolbarIndex + 1));
    content.dataset.version = newContent.dataset.version;
}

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
    replaceContent(page.querySelector('main'));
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
