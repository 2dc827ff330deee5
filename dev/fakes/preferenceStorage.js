export function createFakePreferenceStorage() {
    const items = new Map();

    return {
        getItem: async key => items.get(key) ?? null,
        async setItem(key, value) {
            items.set(key, value);
        },
        async removeItem(key) {
            items.delete(key);
        }
    };
}
