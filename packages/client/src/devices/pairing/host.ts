import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";
import type { Mnemonic } from "@ecmw/crypto/identity";

import {
    channelOf,
    formatPairingCode,
    offerPairing,
    type PairingOffer,
    type PairingSession,
} from "@ecmw/crypto/pairing";
import { isRefusal } from "@ecmw/wire";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import { openPairing, PAIRING_CODE_LIFETIME } from "@ecmw/wire/pairing";

import type { Clock } from "../../core/platform.ts";
import type { AccountSocket } from "../../core/transport/index.ts";
import type { Vault } from "../../core/vault/index.ts";
import type { Enrolment } from "../../identity/index.ts";
import type { HistoryCopies, HistoryCopy } from "../copy/copies.ts";

import { InputError } from "../../core/errors.ts";
import { cleanName } from "../../core/names.ts";
import { PairingChannel, SealedChannel } from "./channel.ts";
import { introductionTurn, seedTurn } from "./turns.ts";

export type HostState =
    | { step: "opening" }
    /** `expiresAt` is on the monotonic clock. */
    | { step: "code"; code: string; expiresAt: number }
    | { step: "compare"; deviceName: string; digits: string }
    | { step: "approved"; deviceName: string }
    | { step: "history"; copy: HistoryCopy }
    | { step: "done"; deviceName: string }
    /** `approved`: the new device may hold the account, though not all of the history. */
    | { step: "failed"; approved: boolean; reason: string };

const NAMELESS = "New device";

interface Deps {
    clock: Clock;
    enrolment: Enrolment;
    historyCopies: HistoryCopies;
    /** It has no keys, and so outlasts a lock. */
    pairingSocket: AccountSocket;
    socket: AccountSocket;
    primitives: Primitives;
    vault: Pick<Vault, "withSeed">;
}

/** One pairing, on the device that has the account. It starts by itself. */
export class PairingHost extends EventEmitter<{ change: [] }> {
    #copyId: null | string = null;
    readonly #deps: Deps;
    /** Set at approval, and wiped once sent. */
    #mnemonic: Mnemonic | null = null;
    readonly #channel: PairingChannel;
    #session: null | PairingSession = null;
    #state: HostState = { step: "opening" };

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const offer = offerPairing(deps.primitives);
        const name = channelOf(deps.primitives, offer.code);
        this.#channel = new PairingChannel(
            deps.pairingSocket,
            deps.clock,
            name,
        );
        this.#run(offer, name)
            .catch((error: unknown) => {
                this.#channel.end("cancelled");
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

    /** Once the new device is set up, this follows the copy of the history, whose changes `HistoryCopies` announces. */
    get state(): HostState {
        const copy = this.#copy();
        if (!copy && this.#state.step === "approved")
            return {
                step: "failed",
                approved: true,
                reason: "The copy was stopped.",
            };
        if (!copy || copy.step === "offered") return this.#state;
        return copy.step === "done"
            ? { step: "done", deviceName: copy.deviceName ?? NAMELESS }
            : { step: "history", copy };
    }

    /** Call it once the person has seen the same digits on both screens. Nothing is sent before. */
    async approve(passcode: string): Promise<void> {
        const { historyCopies, vault } = this.#deps;
        await vault.withSeed(passcode, async ({ mnemonic }) => {
            const [session, state] = [this.#session, this.#state];
            if (!session || state.step !== "compare")
                throw new InputError("No device is waiting for approval.");
            const { deviceName } = state;
            // Stored before the phrase leaves, so that no lock or restart comes between the two.
            const id = await historyCopies.begin(
                "out",
                session.copySecret,
                deviceName,
            );
            if (this.#state.step === "failed") return historyCopies.stop(id);
            this.#copyId = id;
            this.#mnemonic ??= {
                ...mnemonic,
                entropy: Uint8Array.from(mnemonic.entropy),
            };
            this.#show({ step: "approved", deviceName });
        });
    }

    /** An approved pairing goes on, also while the app is locked. */
    cancel(): void {
        if (!this.isApproved) this.#channel.end("cancelled");
    }

    #copy(): HistoryCopy | undefined {
        return this.#deps.historyCopies.all.find(
            ({ id }) => id === this.#copyId,
        );
    }

    async #exchangeKeys(
        offer: PairingOffer,
        name: string,
    ): Promise<PairingSession> {
        const { clock, socket, primitives } = this.#deps;
        const channel = this.#channel;
        const expiresAt = clock.monotonic() + PAIRING_CODE_LIFETIME;
        await socket.call(openPairing, { body: { channel: name } });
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
        return answer.session;
    }

    async #run(offer: PairingOffer, name: string): Promise<void> {
        const channel = this.#channel;
        const session = (this.#session = await this.#exchangeKeys(offer, name));
        const sealed = new SealedChannel(channel, session);
        const deviceName =
            cleanName((await sealed.receive(introductionTurn)).deviceName) ||
            NAMELESS;
        this.#show({ step: "compare", deviceName, digits: session.digits });

        try {
            await this.#handOver(sealed);
        } catch (error) {
            if (isRefusal(error, "pairing_finished")) return;
            // After any other failure the new device may hold the phrase, and still ask for the history.
            const isOff = ["pairing_cancelled", "pairing_full"].some((code) =>
                isRefusal(error, code),
            );
            if (isOff && this.#copyId)
                await this.#deps.historyCopies.stop(this.#copyId);
            throw error;
        }
    }

    /** Sends the phrase once the person has approved, and listens for a cancellation until the new device is set up. */
    async #handOver(sealed: SealedChannel): Promise<void> {
        const channel = this.#channel;
        const mnemonic = await channel.waitFor(() => this.#mnemonic);
        if (this.#deps.enrolment.devices.length >= MAX_DEVICES) {
            mnemonic.entropy.fill(0);
            this.#mnemonic = null;
            throw channel.end("full");
        }
        await sealed.send(seedTurn, { mnemonic });
        mnemonic.entropy.fill(0);
        await channel.waitFor(() => this.#copy()?.step !== "offered" || null);
    }

    #show(state: HostState): void {
        this.#state = state;
        this.emit("change");
    }
}
