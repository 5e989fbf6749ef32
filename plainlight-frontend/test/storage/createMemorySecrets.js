/** Returns the `secrets` adapter on the map `items`. */
export function createMemorySecrets(items = new Map()) {
    return {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
        removeItem: async (key) => items.delete(key),
    };
}
