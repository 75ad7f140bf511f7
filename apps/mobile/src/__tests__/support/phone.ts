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
        /** Files that native modules wrote and the app has not deleted, by URI. */
        cachedFiles: new Map(),
        /** The person's own files, by URI. */
        documents: new Map(),
        isDiskFull: false,
        /** Closes the open picker with the person's choice. */
        picker: null,
        /** The size at which each picture was held in memory. */
        decodedSizes: [],
        /** What went to the share sheet. */
        shared: [],
        isKeyboardUp: false,
        /** The link that started the app. */
        launchLink: null,
        notificationsAllowed: true,
        notifications: [],
        /** Answers a request with `{ status, headers, body }`. At first the phone is offline. */
        server: () => Promise.reject(new Error("Unable to resolve host")),
        /** The hosts that the app tried. */
        contactedHosts: new Set(),
        appStateListeners: new Set(),
        clipboard: "",
        screenshotGuards: new Set(),
        /** What the app told the WebView's native side, as `[name, ...arguments]`. */
        webViewCalls: [],
        hiddenInAppSwitcher: false,
    };
}
