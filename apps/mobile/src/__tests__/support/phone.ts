import Sqlite from "better-sqlite3";

/** The phone behind the mocked native modules. Each test gets a new one; it outlives a restart of the app. */
export const phone = newPhone();

export function resetPhone() {
    phone.database.close();
    Object.assign(phone, newPhone());
}

function newPhone() {
    return {
        database: new Sqlite(":memory:"),
        /** By key: `{ value, options }`, with the options that it was written under. */
        keychain: new Map(),
        /** What the system's prompt does: "accepts", "cancels", "changed" (a new finger), or "none" enrolled. */
        biometric: "none",
        cameraAllowed: true,
        /** The modules of the QR code that the camera sees, or null if its pictures cannot be read. */
        cameraView: null,
        /** Decoded pictures that the app has not freed. */
        bitmaps: new Set(),
        /** Files that native modules wrote and the app has not deleted. */
        cachedFiles: new Set(),
        notificationsAllowed: true,
        notifications: [],
        /** The phone is offline. These are the hosts that the app tried. */
        contactedHosts: new Set(),
        appStateListeners: new Set(),
        clipboard: "",
        screenshotGuards: new Set(),
        /** What the app told the WebView's native side, as `[name, ...arguments]`. */
        webViewCalls: [],
        hiddenInAppSwitcher: false,
    };
}
