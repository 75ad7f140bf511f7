/** What this release's app states. It is the same on every install, so it names nobody. Raise it when the wire changes. */
export const PROTOCOL_VERSION = 2;
/** The oldest that this release's server serves. Raise it when an older app would no longer work. */
const OLDEST_PROTOCOL_VERSION = 2;
/** A header of each request, and a query parameter of the socket, on which a browser can set no header. */
export const PROTOCOL_FIELD = "ecmw-protocol";

export const APP_TOO_OLD = {
    code: "app_too_old",
    message: "This app is too old for the server. Update the app.",
} as const;

/** Release 0.1.0 states no version. */
export function isTooOld(stated: unknown): boolean {
    return !(Number(stated) >= OLDEST_PROTOCOL_VERSION);
}
