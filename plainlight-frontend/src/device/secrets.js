import * as SecureStore from 'expo-secure-store';

// Otherwise an iOS backup would restore the session token to another device.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
    removeItem: SecureStore.deleteItemAsync,
};
