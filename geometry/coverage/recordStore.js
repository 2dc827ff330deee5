const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 1;
const CHECKSUM_MODULUS = 16777213;
const CHECKSUM_MULTIPLIER = 31;

function hashRecord(key, value) {
    const text = key + value;
    let hash = 0;
    for (let index = 0; index < text.length; index += 1) {
        hash =
            (hash * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) %
            CHECKSUM_MODULUS;
    }
    return hash;
}

/**
 * The key-value records that a coverage is saved as. A manifest holds the sum of the other records'
 * hashes, so a missing, stale or damaged record is detected here, and each is parsed only when read.
 */
export function createRecordStore({records, widthM}) {
    const restoredValues = new Map(records.map(({key, value}) => [key, value]));
    const hashes = new Map();
    const pendingWrites = new Map();
    let checksum = 0;

    const formatManifest = () =>
        JSON.stringify({version: FORMAT_VERSION, widthM, checksum});

    function updateChecksum({key, value}) {
        const hash = hashRecord(key, value);
        checksum += hash - (hashes.get(key) ?? 0);
        hashes.set(key, hash);
    }

    records.filter(({key}) => key !== MANIFEST_KEY).forEach(updateChecksum);
    if (
        records.length > 0 &&
        restoredValues.get(MANIFEST_KEY) !== formatManifest()
    ) {
        throw new Error(
            `Invalid coverage records: expected manifest ${formatManifest()}, found ${restoredValues.get(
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

    function takeChangedRecords() {
        const changedRecords = [...pendingWrites].map(([key, getValue]) => ({
            key,
            value: JSON.stringify(getValue())
        }));
        pendingWrites.clear();
        changedRecords.forEach(updateChecksum);
        return changedRecords.length > 0
            ? [...changedRecords, {key: MANIFEST_KEY, value: formatManifest()}]
            : [];
    }

    return {readRestored, scheduleWrite, takeChangedRecords};
}
