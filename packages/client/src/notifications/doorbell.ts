import { toHex } from "@ecmw/crypto";

import type {
    DoorbellKeys,
    DoorbellStore,
    PushGateway,
} from "../core/push/index.ts";

import { Tasks } from "../core/tasks/index.ts";
import {
    AnonymousSocket,
    ListeningSocket,
    type SocketPlatform,
} from "../core/transport/index.ts";
import { MailListener } from "./mailListener.ts";
import { PostListener } from "./postListener.ts";

export interface DoorbellDeps {
    gateway: PushGateway;
    keys: DoorbellKeys;
    onFault: (error: unknown) => void;
    platform: SocketPlatform;
    serverUrl: string;
    store: DoorbellStore;
}

/** Rings while the app is locked. The mailbox and the communities never share a socket. */
export class Doorbell {
    readonly #listeners: { isCaughtUp: boolean }[] = [];
    readonly #sockets: (AnonymousSocket | ListeningSocket)[] = [];
    readonly #store: DoorbellStore;
    readonly #tasks: Tasks;

    constructor({
        gateway,
        keys,
        onFault,
        platform,
        serverUrl,
        store,
    }: DoorbellDeps) {
        const { clock, primitives, wakeups } = platform;
        const { communities, contacts } = keys;
        const { heard } = store;
        this.#store = store;
        const tasks = (this.#tasks = new Tasks(
            clock,
            primitives,
            onFault,
            wakeups,
        ));
        const token = toHex(keys.mailbox);
        gateway.register(token);
        const save = tasks.job(() => store.saveHeard());
        const ring = (target?: string): void => {
            gateway.notify(token, target);
            save.wake();
        };
        const shared = { clock, heard, primitives, ring, tasks };
        const server = { url: serverUrl };
        if (contacts.length > 0) {
            const socket = new ListeningSocket(platform, server, {
                ...keys,
                after: () => heard.mail.after,
            });
            this.#sockets.push(socket);
            this.#listeners.push(
                new MailListener({ ...shared, contacts, socket }),
            );
        }
        if (communities.length > 0) {
            const socket = new AnonymousSocket(platform, server);
            this.#sockets.push(socket);
            this.#listeners.push(
                new PostListener({ ...shared, communities, socket }),
            );
        }
    }

    /** Whether all that the server has now was heard, as far as the server can be reached. */
    get isCaughtUp(): boolean {
        return this.#sockets.every((socket, index) =>
            socket.hasBrought(this.#listeners[index]),
        );
    }

    saveHeard(): Promise<void> {
        return this.#store.saveHeard();
    }

    setOnline(isOnline: boolean): void {
        for (const socket of this.#sockets)
            if (isOnline) socket.check();
            else socket.drop();
    }

    stop(): void {
        this.#tasks.stop();
        for (const socket of this.#sockets) socket.stop();
    }
}
