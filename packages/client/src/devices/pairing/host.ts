import { EventEmitter } from "eventemitter3";

import {
    channelOf,
    formatPairingCode,
    offerPairing,
    type PairingOffer,
} from "@ecmw/crypto/pairing";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import { openPairing, PAIRING_CODE_LIFETIME } from "@ecmw/wire/pairing";

import type { Account } from "../../account.ts";

import { cleanName } from "../../contacts/index.ts";
import { InputError } from "../../core/errors.ts";
import { countHistory, type Progress, sendHistory } from "./historyTransfer.ts";
import { Line, SealedLine } from "./line.ts";
import { enrolledTurn, introductionTurn, seedTurn } from "./turns.ts";

export type HostState =
    | { step: "opening" }
    /** `expiresAt` is on the monotonic clock. */
    | { step: "code"; code: string; expiresAt: number }
    | { step: "compare"; deviceName: string; digits: string }
    | { step: "approved"; deviceName: string }
    | ({ step: "history"; deviceName: string } & Progress)
    | { step: "done"; deviceName: string }
    /** `approved`: the new device may hold the account, though not all of the history. */
    | { step: "failed"; approved: boolean; reason: string };

/** One pairing, on the device that has the account. It starts by itself. */
export class PairingHost extends EventEmitter<{
    change: [];
    paired: [deviceId: string];
}> {
    readonly #account: Account;
    /** Set at approval, and wiped once sent. */
    #entropy: null | Uint8Array = null;
    readonly #line: Line;
    #state: HostState = { step: "opening" };

    constructor(account: Account) {
        super();
        this.#account = account;
        const offer = offerPairing(account.primitives);
        const channel = channelOf(account.primitives, offer.code);
        this.#line = new Line(account.http, account.clock, channel);
        this.#run(offer, channel)
            .catch((error: unknown) => {
                this.cancel();
                const { message } = error as Error;
                this.#show({
                    step: "failed",
                    approved: this.isApproved,
                    reason: message,
                });
            })
            .finally(() => this.#entropy?.fill(0));
    }

    get isApproved(): boolean {
        return this.#entropy !== null;
    }

    get state(): HostState {
        return this.#state;
    }

    /** Call it once the person has seen the same digits on both screens. Nothing is sent before. */
    async approve(passcode: string): Promise<void> {
        await this.#account.vault.withSeed(passcode, ({ entropy }) => {
            const state = this.#state;
            if (state.step !== "compare")
                throw new InputError("No device is waiting for approval.");
            this.#entropy = Uint8Array.from(entropy);
            this.#show({ step: "approved", deviceName: state.deviceName });
        });
    }

    cancel(): void {
        this.#line.end("cancelled");
    }

    async #meet(
        offer: PairingOffer,
        channel: string,
    ): Promise<{ digits: string; sealed: SealedLine }> {
        const { clock, http, primitives } = this.#account;
        const line = this.#line;
        const expiresAt = clock.monotonic() + PAIRING_CODE_LIFETIME;
        await http.call(openPairing, { body: { channel } });
        this.#show({
            step: "code",
            code: formatPairingCode(primitives, offer.code),
            expiresAt,
        });
        const answer = offer.answer(
            await line.receive(expiresAt - clock.monotonic(), "expired"),
        );
        if (!answer) throw line.end("mismatch");
        await line.send(answer.reveal);
        return {
            digits: answer.session.digits,
            sealed: new SealedLine(line, answer.session),
        };
    }

    async #run(offer: PairingOffer, channel: string): Promise<void> {
        const { directory, enrolment, self, sync } = this.#account;
        const line = this.#line;
        const { digits, sealed } = await this.#meet(offer, channel);
        const deviceName =
            cleanName((await sealed.receive(introductionTurn)).deviceName) ||
            "New device";
        this.#show({ step: "compare", deviceName, digits });

        const entropy = await line.waitFor(() => this.#entropy);
        if (enrolment.devices.length >= MAX_DEVICES) {
            entropy.fill(0);
            this.#entropy = null;
            throw line.end("full");
        }
        await sealed.send(seedTurn, { entropy });
        entropy.fill(0);

        // Counted while the other person chooses a passcode.
        const total = await countHistory(this.#account);
        const { deviceId } = await sealed.receive(enrolledTurn);
        // From here on our own messages go to the new device too, so the copy leaves no gap.
        await line.patiently(() => directory.fetch(self.chatKey));
        this.emit("paired", deviceId);
        await line.patiently(() => sync.now());
        await sendHistory(this.#account, sealed, total, (progress) =>
            this.#show({ step: "history", deviceName, ...progress }),
        );
        line.end("finished");
        this.#show({ step: "done", deviceName });
    }

    #show(state: HostState): void {
        this.#state = state;
        this.emit("change");
    }
}
