import AsyncStorage from "@react-native-async-storage/async-storage";

import type { BiometricSlot, Keystore } from "@ecmw/store";

const entry = (name: string): string => `ecmw.keystore.${name}`;

/** A browser has no keystore: only the passcode guards this, which is why the web build keeps to test networks. */
export const keystore: Keystore = {
    delete: (name) => AsyncStorage.removeItem(entry(name)),
    get: (name) => AsyncStorage.getItem(entry(name)),
    set: (name, value) => AsyncStorage.setItem(entry(name), value),
};

export const backgroundKeystore: Keystore = { ...keystore };

export const biometrics: BiometricSlot = {
    delete: () => Promise.resolve(),
    isAvailable: () => Promise.resolve(false),
    read: () => Promise.resolve(null),
    write: () =>
        Promise.reject(new Error("A browser has no biometric unlock.")),
};
