import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";

import { type Mnemonic, phraseOf } from "@ecmw/crypto/identity";
import {
    channelOf,
    type PairingRequest,
    parsePairingCode,
    requestPairing,
} from "@ecmw/crypto/pairing";

import type { Clock } from "../../core/platform.ts";
import type { AccountSocket } from "../../core/transport/index.ts";
import type { RecoveryPhrase } from "../../core/vault/index.ts";

import { InputError } from "../../core/errors.ts";
import { cleanName } from "../../core/names.ts";
import { PairingChannel, SealedChannel } from "./channel.ts";
import { introductionTurn, seedTurn } from "./turns.ts";

export type GuestState =
    | { step: "connecting" }
    | { step: "compare"; digits: string }
    | { step: "approved" }
    | { step: "failed"; reason: string };

interface Deps {
    clock: Clock;
    deviceName: string;
    socket: AccountSocket;
    primitives: Primitives;
    /** Puts the account on this device, and starts to receive its history. */
    setUp: (
        passcode: string,
        recovery: RecoveryPhrase,
        copySecret: Uint8Array,
    ) => Promise<void>;
}

/** One pairing, on the new device. It starts by itself, and throws at once on a mistyped code. */
export class PairingGuest extends EventEmitter<{ change: [] }> {
    #approval: null | { copySecret: Uint8Array; mnemonic: Mnemonic } = null;
    readonly #deps: Deps;
    #isSettingUp = false;
    readonly #channel: PairingChannel;
    #state: GuestState = { step: "connecting" };

    constructor(codeText: string, deps: Deps) {
        super();
        this.#deps = deps;
        const { clock, socket, primitives } = deps;
        const code = parsePairingCode(primitives, codeText);
        this.#channel = new PairingChannel(
            socket,
            clock,
            channelOf(primitives, code),
        );
        this.#run(requestPairing(primitives, code)).catch((error: unknown) =>
            this.#show({ step: "failed", reason: (error as Error).message }),
        );
    }

    get state(): GuestState {
        return this.#state;
    }

    /** Does nothing once `setUp` has begun. */
    cancel(): void {
        // A device that was refused must not end the pairing of the device that used the code first.
        if (this.#isSettingUp || this.#state.step === "failed") return;
        this.#channel.end("cancelled");
        this.#approval?.mnemonic.entropy.fill(0);
        this.#approval = null;
    }

    /** Puts the approved account on this device. Its history then arrives through `account.historyCopies`. */
    async setUp(passcode: string): Promise<void> {
        if (!this.#approval)
            throw new InputError("The other device has not approved this one.");
        const { copySecret, mnemonic } = this.#approval;
        this.#isSettingUp = true;
        try {
            await this.#deps.setUp(
                passcode,
                { phrase: phraseOf(mnemonic), passphrase: mnemonic.passphrase },
                copySecret,
            );
        } catch (error) {
            this.#isSettingUp = false;
            throw error;
        }
        mnemonic.entropy.fill(0);
        this.#approval = null;
        this.#channel.end("finished");
    }

    async #run(request: PairingRequest): Promise<void> {
        const channel = this.#channel;
        await channel.send(request.hello);
        const session = request.finish(await channel.receive());
        if (!session) throw channel.end("mismatch");
        const sealed = new SealedChannel(channel, session);
        await sealed.send(introductionTurn, {
            deviceName: cleanName(this.#deps.deviceName),
        });
        this.#show({ step: "compare", digits: session.digits });
        const { mnemonic } = await sealed.receive(seedTurn);
        this.#approval = { copySecret: session.copySecret, mnemonic };
        this.#show({ step: "approved" });
    }

    #show(state: GuestState): void {
        this.#state = state;
        this.emit("change");
    }
}
