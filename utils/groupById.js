/** Maps each `id` to the list of the `items` that have it. */
export function groupById(items) {
    const itemsById = {};
    for (const item of items) {
        itemsById[item.id] ??= [];
        itemsById[item.id].push(item);
    }
    return itemsById;
}
