/**
 * Reads the page's query parameters. `npm run dev` supplies the two addresses
 * through the environment instead.
 */
export function readSettings() {
    const query = new URLSearchParams(window.location.search);
    const {VITE_SERVER_URL, VITE_TILE_SERVER_URL} = import.meta.env;

    return {
        serverUrl: query.get('serverUrl') ?? VITE_SERVER_URL ?? null,
        tileServerUrl: query.get('tileServerUrl') ?? VITE_TILE_SERVER_URL,
        link: query.get('link'),
        startTime: query.has('time') ? Date.parse(query.get('time')) : null,
        isPersistent: query.get('isPersistent') !== 'false',
        textScale: Number(query.get('textScale') ?? 1),
        configuration: JSON.parse(query.get('configuration') ?? '{}')
    };
}
