import type { ListenFrame, MailCursor } from "@ecmw/wire/relay";

import { type KeyPair, sign } from "@ecmw/crypto";
import { readyFrame, SOCKET_LABEL } from "@ecmw/wire";

import type { ServerAddress } from "./caller.ts";

import { LockedError } from "../errors.ts";
import { CarrierSocket, type SocketPlatform } from "./carrierSocket.ts";

interface Listener {
    /** Read anew for each connection. */
    after: () => MailCursor | null;
    listenKey: KeyPair & { certificate: Uint8Array };
    mailbox: Uint8Array;
}

/** The account's socket of a locked app. It is told which mail waits, and is never signed in. */
export class ListeningSocket extends CarrierSocket<"account"> {
    readonly #listener: Listener;

    constructor(
        platform: SocketPlatform,
        server: ServerAddress,
        listener: Listener,
    ) {
        super(platform, server, "account");
        this.#listener = listener;
        this.onFrame(readyFrame, () => this.becomeReady());
    }

    protected onChallenge(): void {
        const { after, listenKey, mailbox } = this.#listener;
        const { challenge, origin, platform } = this;
        if (!challenge) return;
        this.write<ListenFrame>({
            type: "listen",
            after: after(),
            certificate: listenKey.certificate,
            listenKey: listenKey.publicKey,
            mailbox,
            origin,
            signature: sign(
                platform.primitives,
                listenKey.secret,
                SOCKET_LABEL,
                challenge,
            ),
        });
    }

    protected sign(): never {
        throw new LockedError();
    }
}
