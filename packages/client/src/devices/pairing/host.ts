import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";
import type { Mnemonic } from "@ecmw/crypto/identity";

import {
    channelOf,
    formatPairingCode,
    offerPairing,
    type PairingOffer,
} from "@ecmw/crypto/pairing";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import { openPairing, PAIRING_CODE_LIFETIME } from "@ecmw/wire/pairing";

import type { Clock } from "../../core/platform.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Http } from "../../core/transport/index.ts";
import type { Vault } from "../../core/vault/index.ts";
import type { Directory, Enrolment } from "../../identity/index.ts";
import type { HistoryTransfer } from "./historyTransfer.ts";

import { InputError } from "../../core/errors.ts";
import { cleanName } from "../../core/names.ts";
import { PairingChannel, SealedChannel } from "./channel.ts";
import { type TransferProgress } from "./historyTransfer.ts";
import { enrolledTurn, introductionTurn, seedTurn } from "./turns.ts";

export type HostState =
    | { step: "opening" }
    /** `expiresAt` is on the monotonic clock. */
    | { step: "code"; code: string; expiresAt: number }
    | { step: "compare"; deviceName: string; digits: string }
    | { step: "approved"; deviceName: string }
    | ({ step: "history"; deviceName: string } & TransferProgress)
    | { step: "done"; deviceName: string }
    /** `approved`: the new device may hold the account, though not all of the history. */
    | { step: "failed"; approved: boolean; reason: string };

interface Deps {
    clock: Clock;
    directory: Directory;
    enrolment: Enrolment;
    historyTransfer: HistoryTransfer;
    http: Http;
    ownKey: string;
    primitives: Primitives;
    sync: Sync;
    vault: Pick<Vault, "withSeed">;
}

/** One pairing, on the device that has the account. It starts by itself. */
export class PairingHost extends EventEmitter<{
    change: [];
    paired: [deviceId: string];
}> {
    readonly #deps: Deps;
    /** Set at approval, and wiped once sent. */
    #mnemonic: Mnemonic | null = null;
    readonly #channel: PairingChannel;
    #state: HostState = { step: "opening" };

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const offer = offerPairing(deps.primitives);
        const name = channelOf(deps.primitives, offer.code);
        this.#channel = new PairingChannel(deps.http, deps.clock, name);
        this.#run(offer, name)
            .catch((error: unknown) => {
                this.cancel();
                const { message } = error as Error;
                this.#show({
                    step: "failed",
                    approved: this.isApproved,
                    reason: message,
                });
            })
            .finally(() => this.#mnemonic?.entropy.fill(0));
    }

    get isApproved(): boolean {
        return this.#mnemonic !== null;
    }

    get state(): HostState {
        return this.#state;
    }

    /** Call it once the person has seen the same digits on both screens. Nothing is sent before. */
    async approve(passcode: string): Promise<void> {
        await this.#deps.vault.withSeed(passcode, ({ mnemonic }) => {
            const state = this.#state;
            if (state.step !== "compare")
                throw new InputError("No device is waiting for approval.");
            this.#mnemonic = {
                ...mnemonic,
                entropy: Uint8Array.from(mnemonic.entropy),
            };
            this.#show({ step: "approved", deviceName: state.deviceName });
        });
    }

    cancel(): void {
        this.#channel.end("cancelled");
    }

    async #exchangeKeys(
        offer: PairingOffer,
        name: string,
    ): Promise<{ digits: string; sealed: SealedChannel }> {
        const { clock, http, primitives } = this.#deps;
        const channel = this.#channel;
        const expiresAt = clock.monotonic() + PAIRING_CODE_LIFETIME;
        await http.call(openPairing, { body: { channel: name } });
        this.#show({
            step: "code",
            code: formatPairingCode(primitives, offer.code),
            expiresAt,
        });
        const answer = offer.answer(
            await channel.receive(expiresAt - clock.monotonic(), "expired"),
        );
        if (!answer) throw channel.end("mismatch");
        await channel.send(answer.reveal);
        return {
            digits: answer.session.digits,
            sealed: new SealedChannel(channel, answer.session),
        };
    }

    async #run(offer: PairingOffer, name: string): Promise<void> {
        const { directory, enrolment, historyTransfer, ownKey, sync } =
            this.#deps;
        const channel = this.#channel;
        const { digits, sealed } = await this.#exchangeKeys(offer, name);
        const deviceName =
            cleanName((await sealed.receive(introductionTurn)).deviceName) ||
            "New device";
        this.#show({ step: "compare", deviceName, digits });

        const mnemonic = await channel.waitFor(() => this.#mnemonic);
        if (enrolment.devices.length >= MAX_DEVICES) {
            mnemonic.entropy.fill(0);
            this.#mnemonic = null;
            throw channel.end("full");
        }
        await sealed.send(seedTurn, { mnemonic });
        mnemonic.entropy.fill(0);

        // Counted while the other person chooses a passcode.
        const total = await historyTransfer.count();
        const { deviceId } = await sealed.receive(enrolledTurn);
        // From here on our own messages go to the new device too, so the copy leaves no gap.
        await channel.withRetries(() => directory.fetch(ownKey));
        this.emit("paired", deviceId);
        await channel.withRetries(() => sync.now());
        await historyTransfer.send(sealed, total, (progress) =>
            this.#show({ step: "history", deviceName, ...progress }),
        );
        channel.end("finished");
        this.#show({ step: "done", deviceName });
    }

    #show(state: HostState): void {
        this.#state = state;
        this.emit("change");
    }
}
