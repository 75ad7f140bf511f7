import { InputError } from "./errors.ts";

const LOCAL_HOST =
    /^(localhost|\[::1\]|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;
const NOT_AN_ADDRESS =
    "That is not a server address. One looks like https://chat.example.org.";

function parseUrl(text: string): URL {
    if (/\s/.test(text)) throw new InputError(NOT_AN_ADDRESS);
    try {
        return new URL(text);
    } catch {
        throw new InputError(NOT_AN_ADDRESS);
    }
}

/** The origin of a server's address as typed. Only a server on the local network may go without TLS. */
export function cleanServerUrl(typed: string): string {
    const text = typed.trim().toLowerCase();
    const hasScheme = text.includes("://");
    const url = parseUrl(hasScheme ? text : `https://${text}`);
    const isLocal = LOCAL_HOST.test(url.hostname);
    if (!/^https?:$/.test(url.protocol) || url.username || url.password)
        throw new InputError(NOT_AN_ADDRESS);
    if (url.pathname !== "/" || url.search || url.hash)
        throw new InputError(
            `A server address ends at its name or port, as ${url.origin} does.`,
        );
    if (url.protocol === "http:" && !isLocal)
        throw new InputError(
            "A server on the internet needs https://. Anyone on the way can read and change plain http.",
        );
    return !hasScheme && isLocal
        ? parseUrl(`http://${text}`).origin
        : url.origin;
}
