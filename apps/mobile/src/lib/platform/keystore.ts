import {
    getEnrolledLevelAsync,
    SecurityLevel,
} from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";

import type { BiometricSlot, Keystore } from "@ecmw/store";

/** Kept out of backups, and never moved to another phone. */
const ON_THIS_DEVICE = {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    keychainService: "ecmw",
};

const BIOMETRIC_ENTRY = "unlock";
/** A separate keychain service, since one that also holds unguarded items cannot require authentication. */
const BEHIND_BIOMETRIC = {
    ...ON_THIS_DEVICE,
    authenticationPrompt: "Unlock ECMW",
    keychainService: "ecmw.biometric",
    requireAuthentication: true,
};

function throwUnconfirmed(cause: unknown): never {
    throw new Error("Your fingerprint or face was not confirmed.", { cause });
}

/** Android reports a failed write only with patches/expo-secure-store. */
function throwUnsaved(cause: unknown): never {
    throw new Error(
        "This phone could not save to its keystore. Free some storage and try again.",
        { cause },
    );
}

function keystoreWith(options: SecureStore.SecureStoreOptions): Keystore {
    return {
        delete: (name) => SecureStore.deleteItemAsync(name, options),
        get: (name) => SecureStore.getItemAsync(name, options),
        set: (name, value) =>
            SecureStore.setItemAsync(name, value, options).catch(throwUnsaved),
    };
}

export const keystore = keystoreWith(ON_THIS_DEVICE);

export const backgroundKeystore = keystoreWith({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    keychainService: "ecmw.background",
});

export const biometrics: BiometricSlot = {
    delete: () =>
        SecureStore.deleteItemAsync(BIOMETRIC_ENTRY, BEHIND_BIOMETRIC),
    // A weak biometric, such as some Android face unlocks, cannot guard a key.
    isAvailable: async () =>
        (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
    read: () =>
        SecureStore.getItemAsync(BIOMETRIC_ENTRY, BEHIND_BIOMETRIC).catch(
            throwUnconfirmed,
        ),
    write: (value) =>
        SecureStore.setItemAsync(
            BIOMETRIC_ENTRY,
            value,
            BEHIND_BIOMETRIC,
        ).catch(throwUnconfirmed),
};
