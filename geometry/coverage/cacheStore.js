const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 9;
const CHECKSUM_MODULUS = 16777213;
const CHECKSUM_MULTIPLIER = 31;
/** About 0.1 mm, which is finer than the coverage plane. */
const DEGREE_SCALE = 1e9;

function hashEntry(key, value) {
    const text = key + value;
    let hash = 0;
    for (let index = 0; index < text.length; index += 1) {
        hash =
            (hash * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) %
            CHECKSUM_MODULUS;
    }
    return hash;
}

/** Formatting a detailed boundary as text would take longer than projecting it. */
function hashRing(ring) {
    let hash = 0;
    for (const position of ring) {
        hash =
            (hash * CHECKSUM_MULTIPLIER ** 2 +
                Math.round(position[0] * DEGREE_SCALE) * CHECKSUM_MULTIPLIER +
                Math.round(position[1] * DEGREE_SCALE)) %
            CHECKSUM_MODULUS;
    }
    return hash;
}

/** Whether `cacheEntries` were written in another format, as by an earlier release. */
export function hasOtherFormat(cacheEntries) {
    const manifest = cacheEntries.find(({key}) => key === MANIFEST_KEY);
    const version = manifest?.value.match(/^{"version":(\d+),/)?.[1];
    return version !== undefined && Number(version) !== FORMAT_VERSION;
}

/**
 * The `{key, value}` entries that a coverage is cached as. A manifest holds the sum of the other
 * entries' hashes, so a missing, stale or damaged entry is detected here, and each is parsed only
 * when read. Entries are valid only for the `settings` and `boundary` that they were computed with.
 */
export function createCacheStore({cacheEntries, settings, boundary}) {
    const restoredValues = new Map(
        cacheEntries.map(({key, value}) => [key, value])
    );
    const hashes = new Map();
    const pendingWrites = new Map();
    const settingsHash = hashEntry(
        MANIFEST_KEY,
        JSON.stringify([settings, boundary?.map(rings => rings.map(hashRing))])
    );
    let checksum = 0;

    const formatManifest = () =>
        JSON.stringify({version: FORMAT_VERSION, settingsHash, checksum});

    function updateChecksum({key, value}) {
        const hash = hashEntry(key, value);
        checksum += hash - (hashes.get(key) ?? 0);
        hashes.set(key, hash);
    }

    cacheEntries
        .filter(({key}) => key !== MANIFEST_KEY)
        .forEach(updateChecksum);
    if (
        cacheEntries.length > 0 &&
        restoredValues.get(MANIFEST_KEY) !== formatManifest()
    ) {
        throw new Error(
            `Invalid coverage cache entries: expected manifest ${formatManifest()}, found ${restoredValues.get(
                MANIFEST_KEY
            )}`
        );
    }

    /** The value of `key` when the store was created, or null. */
    function readRestored(key) {
        return restoredValues.has(key)
            ? JSON.parse(restoredValues.get(key))
            : null;
    }

    /** Marks `key` as changed; `getValue` is called once, when the changes are taken. */
    function scheduleWrite(key, getValue) {
        pendingWrites.set(key, getValue);
    }

    function takeChangedEntries() {
        const changedEntries = [...pendingWrites].map(([key, getValue]) => ({
            key,
            value: JSON.stringify(getValue())
        }));
        pendingWrites.clear();
        changedEntries.forEach(updateChecksum);
        return changedEntries.length > 0
            ? [...changedEntries, {key: MANIFEST_KEY, value: formatManifest()}]
            : [];
    }

    return {readRestored, scheduleWrite, takeChangedEntries};
}
