// Stand-ins for native modules, written from their source.
import { useEffect, useImperativeHandle } from "react";

import { writeCopy } from "./files";
import { phone } from "./phone";

export const sqlite = {
    openDatabaseAsync: async () => ({
        closeAsync: async () => undefined,
        execAsync: async (sql) => void phone.database.exec(sql),
        async prepareAsync(sql) {
            const statement = phone.database.prepare(sql);
            return {
                finalizeAsync: async () => undefined,
                async executeAsync(parameters) {
                    const rows = statement.reader
                        ? statement.all(parameters)
                        : [];
                    if (!statement.reader) statement.run(parameters);
                    const outcome = phone.database
                        .prepare(
                            "select changes() as changes, last_insert_rowid() as lastInsertRowId",
                        )
                        .get();
                    return {
                        ...outcome,
                        getAllAsync: async () => rows.map(withPlainBytes),
                    };
                },
            };
        },
    }),
};

/** expo-sqlite returns a blob as a Uint8Array, where better-sqlite3 returns a Buffer. */
function withPlainBytes(row) {
    return Object.fromEntries(
        Object.entries(row).map(([name, value]) => [
            name,
            Buffer.isBuffer(value) ? new Uint8Array(value) : value,
        ]),
    );
}

function authenticate() {
    if (phone.biometric === "cancels")
        throw new Error("User canceled the operation.");
    if (phone.biometric === "none")
        throw new Error("No biometrics are currently enrolled");
}

export const secureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "when unlocked, this device only",

    async getItemAsync(key, options) {
        const item = phone.keychain.get(key);
        if (!item || item.options.keychainService !== options.keychainService)
            return null;
        if (!item.options.requireAuthentication) return item.value;
        if (phone.biometric === "changed") return null;
        authenticate();
        return item.value;
    },
    async setItemAsync(key, value, options) {
        if (!/^[\w.-]+$/.test(key))
            throw new Error("Invalid key provided to SecureStore.");
        if (options.requireAuthentication) authenticate();
        // On Android only with the patch, without which the value would last until the process ends.
        if (phone.isDiskFull)
            throw new Error("Could not write the item to disk");
        phone.keychain.set(key, { options, value });
    },
    async deleteItemAsync(key, options) {
        if (
            phone.keychain.get(key)?.options.keychainService ===
            options.keychainService
        )
            phone.keychain.delete(key);
    },
};

export const localAuthentication = {
    SecurityLevel: {
        NONE: 0,
        SECRET: 1,
        BIOMETRIC_WEAK: 2,
        BIOMETRIC_STRONG: 3,
    },
    getEnrolledLevelAsync: async () => (phone.biometric === "none" ? 1 : 3),
};

export const camera = {
    useCameraPermissions: () => [{ granted: phone.cameraAllowed }],
    CameraView({ ref, onCameraReady }) {
        useImperativeHandle(
            ref,
            () => ({
                takePictureAsync: async () => ({
                    uri: writeCopy("cache/Camera"),
                }),
            }),
            [],
        );
        useEffect(() => void onCameraReady(), [onCameraReady]);
        return null;
    },
};

export const clipboard = {
    __esModule: true,
    getStringAsync: async () => phone.clipboard,
    async setStringAsync(text) {
        phone.clipboard = text;
        return true;
    },
};

export const screenCapture = {
    enableAppSwitcherProtectionAsync: async () =>
        void (phone.hiddenInAppSwitcher = true),
    preventScreenCaptureAsync: async (key) =>
        void phone.screenshotGuards.add(key),
    usePreventScreenCapture(key) {
        useEffect(() => {
            phone.screenshotGuards.add(key);
            return () => void phone.screenshotGuards.delete(key);
        }, [key]);
    },
};
