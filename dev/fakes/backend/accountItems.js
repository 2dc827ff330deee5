// The write rules that jobs and small documents share. `user.items` maps a kind and an id to the
// stored item or its tombstone, and `user.changes[n - 1]` is the key that revision n changed.

const FORMAT_VERSION = 2;

const getKey = ({kind, id}) => `${kind}/${id}`;

const getSize = item => item?.contentJson?.length ?? 0;

/** The stored item, unless it is absent or deleted. */
export const findItem = (user, key) => {
    const item = user.items.get(getKey(key));
    return item?.deletedAt ? undefined : item;
};

export const listItems = user =>
    [...user.items.values()].filter(item => !item.deletedAt);

/** The items and tombstones whose last change is after the revision `since`, oldest first. */
export const listChangedItems = (user, since) =>
    [...new Set(user.changes.slice(since))]
        .map(key => user.items.get(key))
        .sort((a, b) => a.changeRevision - b.changeRevision);

/** Stores an item at the end of the change feed. Without a `revision`, it gets the new one. */
export const storeItem = (user, item) => {
    const key = getKey(item);
    const changeRevision = user.changes.push(key);
    const storedItem = {revision: changeRevision, ...item, changeRevision};
    user.usedBytes += getSize(item) - getSize(user.items.get(key));
    user.items.set(key, storedItem);
    return storedItem;
};

export function deleteUser(store, user) {
    store.usersByEmail.delete(user.email);
    user.isDeleted = true;
}

export const deleteItem = (store, user, {kind, id}) =>
    storeItem(user, {kind, id, deletedAt: store.getTimestamp()});

const findWriteError = (store, user, stored, write) => {
    const {baseRevision, formatVersion} = write;
    if (stored?.contentJson) {
        if (formatVersion < stored.formatVersion) {
            return 'appOutdated';
        }
        if (baseRevision !== stored.revision) {
            return 'conflict';
        }
    } else if (
        baseRevision !== (stored?.revision ?? null) &&
        // Apps of format version 1 do not support tombstones.
        !(baseRevision === null && formatVersion === 1)
    ) {
        return 'deleted';
    }
    const addedBytes = getSize(write) - getSize(stored);
    return addedBytes > 0 && user.usedBytes + addedBytes > store.quotaBytes
        ? 'quotaExceeded'
        : null;
};

/**
 * Writes an item, or deletes it if `contentJson` is null.
 *
 * @returns {{status: string, item: object|undefined}} The item or tombstone after the write.
 */
export const writeItem = (store, user, write) => {
    const stored = user.items.get(getKey(write));
    const {baseRevision, ...members} = write;
    if (write.formatVersion > FORMAT_VERSION) {
        return {status: 'serverOutdated'};
    }
    const isUnchanged = write.contentJson
        ? write.contentJson === stored?.contentJson &&
          write.formatVersion === stored.formatVersion
        : !stored?.contentJson;
    const writeError =
        !isUnchanged && findWriteError(store, user, stored, write);
    if (isUnchanged || writeError) {
        return {status: writeError || 'saved', item: stored};
    }
    const item = write.contentJson
        ? storeItem(user, {...members, uploadedAt: store.getTimestamp()})
        : deleteItem(store, user, write);
    return {status: 'saved', item};
};
