// What lies under expo/fetch and WebSocket. Expo's own JavaScript, axios and the app's link all run.
import { phone } from "./phone";

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
    get status() {
        return this.reply.status;
    }
    get statusText() {
        return "";
    }
    get _rawHeaders() {
        return Object.entries(this.reply.headers ?? {});
    }
    async arrayBuffer() {
        return Uint8Array.from(this.reply.body ?? []).buffer;
    }
}

class NativeRequest extends SharedObject {
    constructor(response) {
        super();
        this.response = response;
    }
    /** Both systems follow a redirect unless told not to, and have no timeout of their own. */
    async start(url, init, body) {
        phone.contactedHosts.add(new URL(url).host);
        const reply = await Promise.race([
            phone.server({ url, ...init, body }),
            new Promise((_, reject) => (this.reject = reject)),
        ]);
        if (reply.headers?.location && init.redirect === "follow")
            return this.start(reply.headers.location, init, body);
        this.response.reply = reply;
    }
    cancel() {
        this.reject(new Error("Fetch request has been canceled"));
    }
}

export const fetchModule = { NativeRequest, NativeResponse };

export class OfflineWebSocket {
    constructor(url) {
        phone.contactedHosts.add(new URL(url).host);
        setTimeout(() => this.onclose({ code: 1006 }));
    }
    close() {}
    send() {}
}
