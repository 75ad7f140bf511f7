import { EventEmitter } from "eventemitter3";

import { toHex, verify } from "@ecmw/crypto";
import {
    type AuthFrame,
    isRefusal,
    SOCKET_LABEL,
    SocketClose,
} from "@ecmw/wire";

import type {
    Connection,
    DeviceConnection,
    DeviceIdentity,
} from "./connection.ts";

import { primitives } from "../primitives.ts";

export type DeviceFinder = (
    mailbox: Uint8Array,
) => Promise<(DeviceIdentity & { transportKey: Uint8Array }) | undefined>;

/** The devices that are signed in to this process. A device has one socket, its latest. */
export class SignedInDevices extends EventEmitter<{
    close: [DeviceConnection];
    drain: [DeviceConnection];
    open: [DeviceConnection];
}> {
    readonly #byAccount = new Map<string, DeviceConnection[]>();
    readonly #byMailbox = new Map<string, DeviceConnection>();
    readonly #findDevice: DeviceFinder;
    readonly #triedOn = new WeakSet<Connection>();

    constructor(findDevice: DeviceFinder) {
        super();
        this.#findDevice = findDevice;
    }

    has(connection: Connection): connection is DeviceConnection {
        const { mailboxId = "" } = connection as Partial<DeviceConnection>;
        return this.#byMailbox.get(mailboxId) === connection;
    }

    ofAccount(account: Uint8Array): readonly DeviceConnection[] {
        return this.#byAccount.get(toHex(account)) ?? [];
    }

    remove(connection: Connection): void {
        if (!this.has(connection)) return;
        this.#byMailbox.delete(connection.mailboxId);
        const others = this.ofAccount(connection.account).filter(
            (other) => other !== connection,
        );
        if (others.length > 0)
            this.#byAccount.set(connection.accountId, others);
        else this.#byAccount.delete(connection.accountId);
        this.emit("close", connection);
    }

    /** A socket has one try, and is closed if that fails. */
    async signIn(
        connection: Connection,
        { mailbox, origin, signature }: AuthFrame,
    ): Promise<void> {
        if (this.#triedOn.has(connection))
            return connection.close(SocketClose.unauthorized);
        this.#triedOn.add(connection);
        let challenge;
        try {
            challenge = connection.challengeFor(origin);
        } catch (error) {
            if (!isRefusal(error, "wrong_server")) throw error;
            return connection.close(SocketClose.wrongServer);
        }
        const device = await this.#findDevice(mailbox);
        if (!device) return connection.close(SocketClose.unknownDevice);
        if (
            !verify(
                primitives,
                device.transportKey,
                SOCKET_LABEL,
                challenge,
                signature,
            )
        )
            return connection.close(SocketClose.unauthorized);
        if (connection.isOpen) this.#add(connection, device);
    }

    #add(socket: Connection, { account, mailbox }: DeviceIdentity): void {
        const connection = Object.assign(socket, {
            account,
            accountId: toHex(account),
            mailbox,
            mailboxId: toHex(mailbox),
        });
        const previous = this.#byMailbox.get(connection.mailboxId);
        if (previous) {
            previous.close(SocketClose.replaced);
            this.remove(previous);
        }
        this.#byMailbox.set(connection.mailboxId, connection);
        this.#byAccount.set(connection.accountId, [
            ...this.ofAccount(account),
            connection,
        ]);
        connection.send({ type: "ready" });
        this.emit("open", connection);
    }
}
