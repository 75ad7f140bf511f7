import {
    type KeyPair,
    type Primitives,
    sign,
    signAsIdentity,
} from "@ecmw/crypto";
import {
    type AuthFrame,
    readyFrame,
    type Signer,
    SOCKET_LABEL,
} from "@ecmw/wire";

import type { RouteRequest, ServerAddress } from "./caller.ts";

import { LockedError } from "../errors.ts";
import { CarrierSocket, type SocketPlatform } from "./carrierSocket.ts";

export interface SocketCredentials {
    mailbox: Uint8Array;
    transportSecret: Uint8Array;
}

interface AccountKeys {
    /** Signs calls. */
    chat?: KeyPair;
    /** Signs in. */
    device?: SocketCredentials;
}

export function answerChallenge(
    primitives: Primitives,
    { mailbox, transportSecret }: SocketCredentials,
    origin: string,
    challenge: Uint8Array,
): AuthFrame {
    const signature = sign(
        primitives,
        transportSecret,
        SOCKET_LABEL,
        challenge,
    );
    return { type: "auth", origin, mailbox, signature };
}

/** For all that names the account, and nothing that names anyone else. It is ready once the device has signed in, and takes calls before that. */
export class AccountSocket extends CarrierSocket<"account"> {
    /** The challenge that was last answered. */
    #answered: null | Uint8Array = null;
    #keys: AccountKeys;
    #signsIn = true;

    constructor(
        platform: SocketPlatform,
        server: ServerAddress,
        keys: AccountKeys,
    ) {
        super(platform, server, "account");
        this.#keys = keys;
        this.onFrame(readyFrame, () => {
            if (this.#answered === this.challenge) this.becomeReady();
        });
    }

    /** The server closes the socket of a device that it does not know, so that one must enrol before it signs in. */
    setSignsIn(signsIn: boolean): void {
        this.#signsIn = signsIn;
        this.onChallenge();
    }

    override stop(): void {
        super.stop();
        this.#keys = {};
    }

    protected onChallenge(): void {
        const { challenge, origin } = this;
        const { device } = this.#keys;
        if (
            !this.#signsIn ||
            !device ||
            !challenge ||
            challenge === this.#answered
        )
            return;
        this.#answered = challenge;
        this.write(
            answerChallenge(
                this.platform.primitives,
                device,
                origin,
                challenge,
            ),
        );
    }

    protected sign(
        _: RouteRequest,
        label: string,
        transcript: Uint8Array,
    ): Omit<Signer, "origin"> {
        const { chat } = this.#keys;
        if (!chat) throw new LockedError();
        return {
            key: chat.publicKey,
            signature: signAsIdentity(
                this.platform.primitives,
                chat.secret,
                label,
                transcript,
            ),
        };
    }
}
