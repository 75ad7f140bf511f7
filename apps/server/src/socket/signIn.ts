import { EventEmitter } from "eventemitter3";

import type { ListenFrame } from "@ecmw/wire/relay";

import { toHex, verify } from "@ecmw/crypto";
import {
    type AuthFrame,
    isRefusal,
    LISTEN_KEY_LABEL,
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

    /**
     * Returns the device that the frame proves, and does not sign it in. With a listen key, that key must have signed
     * in the place of the device's own. A socket has one try, and is closed if that fails.
     */
    async identify(
        connection: Connection,
        { mailbox, origin, signature }: Omit<AuthFrame, "type">,
        delegate?: Pick<ListenFrame, "certificate" | "listenKey">,
    ): Promise<DeviceIdentity | null> {
        const refuse = (code: number): null => {
            connection.close(code);
            return null;
        };
        if (connection.carrier !== "account")
            return refuse(SocketClose.wrongCarrier);
        if (this.#triedOn.has(connection))
            return refuse(SocketClose.unauthorized);
        this.#triedOn.add(connection);
        let challenge;
        try {
            challenge = connection.challengeFor(origin);
        } catch (error) {
            if (!isRefusal(error, "wrong_server")) throw error;
            return refuse(SocketClose.wrongServer);
        }
        const device = await this.#findDevice(mailbox);
        if (!device) return refuse(SocketClose.unknownDevice);
        const { transportKey } = device;
        const isProven =
            verify(
                primitives,
                delegate?.listenKey ?? transportKey,
                SOCKET_LABEL,
                challenge,
                signature,
            ) &&
            (!delegate ||
                verify(
                    primitives,
                    transportKey,
                    LISTEN_KEY_LABEL,
                    delegate.listenKey,
                    delegate.certificate,
                ));
        if (!isProven) return refuse(SocketClose.unauthorized);
        return connection.isOpen ? device : null;
    }

    async signIn(connection: Connection, frame: AuthFrame): Promise<void> {
        const device = await this.identify(connection, frame);
        if (device) this.#add(connection, device);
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
