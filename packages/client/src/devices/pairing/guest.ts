import { EventEmitter } from "eventemitter3";

import { phraseOf } from "@ecmw/crypto/identity";
import {
    channelOf,
    type PairingRequest,
    parsePairingCode,
    requestPairing,
} from "@ecmw/crypto/pairing";

import type { Client } from "../../client.ts";

import { cleanName } from "../../contacts/index.ts";
import { InputError } from "../../core/errors.ts";
import { Line, SealedLine } from "./line.ts";
import { introductionTurn, seedTurn } from "./turns.ts";

export type GuestState =
    | { step: "connecting" }
    | { step: "compare"; digits: string }
    | { step: "approved" }
    | { step: "failed"; reason: string };

/** One pairing, on the new device. It starts by itself, and throws at once on a mistyped code. */
export class PairingGuest extends EventEmitter<{ change: [] }> {
    #approval: null | { entropy: Uint8Array; sealed: SealedLine } = null;
    readonly #client: Client;
    #isSettingUp = false;
    readonly #line: Line;
    #state: GuestState = { step: "connecting" };

    constructor(client: Client, codeText: string) {
        super();
        this.#client = client;
        const { clock, primitives } = client.platform;
        const code = parsePairingCode(primitives, codeText);
        this.#line = new Line(client.http, clock, channelOf(primitives, code));
        this.#run(requestPairing(primitives, code)).catch((error: unknown) =>
            this.#show({ step: "failed", reason: (error as Error).message }),
        );
    }

    get state(): GuestState {
        return this.#state;
    }

    /** Does nothing once `setUp` has begun. */
    cancel(): void {
        // A device that was refused has no say over the pairing of the one that came first.
        if (this.#isSettingUp || this.#state.step === "failed") return;
        this.#line.end("cancelled");
        this.#approval?.entropy.fill(0);
        this.#approval = null;
    }

    /** Puts the approved account on this device. Its history then arrives through `account.devices`. */
    async setUp(passcode: string): Promise<void> {
        if (!this.#approval)
            throw new InputError("The other device has not approved this one.");
        const { entropy, sealed } = this.#approval;
        this.#isSettingUp = true;
        try {
            await this.#client.setUp({ passcode, phrase: phraseOf(entropy) });
        } catch (error) {
            this.#isSettingUp = false;
            throw error;
        }
        entropy.fill(0);
        this.#approval = null;
        this.#client.account?.devices.takeHistory(sealed);
    }

    async #run(request: PairingRequest): Promise<void> {
        const line = this.#line;
        await line.send(request.hello);
        const session = request.finish(await line.receive());
        if (!session) throw line.end("mismatch");
        const sealed = new SealedLine(line, session);
        await sealed.send(introductionTurn, {
            deviceName: cleanName(this.#client.platform.deviceName),
        });
        this.#show({ step: "compare", digits: session.digits });
        const { entropy } = await sealed.receive(seedTurn);
        this.#approval = { entropy, sealed };
        this.#show({ step: "approved" });
    }

    #show(state: GuestState): void {
        this.#state = state;
        this.emit("change");
    }
}
