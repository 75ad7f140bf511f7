import { LRUCache } from "lru-cache";

import { toHex } from "@ecmw/crypto";
import { recognise } from "@ecmw/crypto/session";
import { listenFrame, messageFrame, RELAY_WINDOW } from "@ecmw/wire/relay";

import type { TransportPlatform } from "../platform.ts";
import type { PushGateway } from "./gateway.ts";

import { Socket, type SocketCredentials } from "../transport/index.ts";

/** All that a locked app keeps: it can recognise an accepted contact's mail, and open none. */
export interface DoorbellKeys extends SocketCredentials {
    tagKeys: Uint8Array[];
}

/** Listens while the app is locked. It confirms nothing, so all the mail stays on the server. */
export function startDoorbell(
    platform: TransportPlatform,
    serverUrl: string,
    gateway: PushGateway,
    keys: DoorbellKeys,
): Socket {
    const socket = new Socket(platform, { url: serverUrl }, { device: keys });
    const heard = new LRUCache<string, true>({ max: 8 * RELAY_WINDOW });
    socket.onFrame(messageFrame, ({ fromKey, handshake, id }) => {
        if (handshake || heard.has(id)) return;
        heard.set(id, true);
        if (
            keys.tagKeys.some(
                (tagKey) =>
                    recognise(platform.primitives, tagKey, fromKey) === "loud",
            )
        )
            gateway.notify(toHex(keys.mailbox));
    });
    socket.on("ready", () => socket.send(listenFrame, {}));
    socket.check();
    return socket;
}
