import { EventEmitter } from "eventemitter3";

import { Doorbell, type DoorbellDeps } from "./doorbell.ts";

const LOOK_EVERY_MS = 100;

/** What hears the server's news: the doorbell, or the unlocked account. */
interface Hearer {
    readonly isCaughtUp: boolean;
    /** Writes down what has been heard, since the app may be suspended. */
    saveHeard(): Promise<void>;
}

type Deps = Omit<DoorbellDeps, "keys"> & { account: () => Hearer | null };

/** Runs the doorbell whenever no account is unlocked, and knows whether there is anything to listen for. */
export class Listening extends EventEmitter<{ change: [] }> {
    readonly #deps: Deps;
    #doorbell: Doorbell | null = null;
    #isOn = false;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
    }

    get isOn(): boolean {
        return this.#isOn;
    }

    set isOn(isOn: boolean) {
        if (isOn === this.#isOn) return;
        this.#isOn = isOn;
        this.emit("change");
    }

    get #hearer(): Hearer | null {
        return this.#deps.account() ?? this.#doorbell;
    }

    /** Resolves once all is heard, the server cannot be reached, or the time is up. */
    async catchUp(withinMs: number): Promise<void> {
        const { clock } = this.#deps.platform;
        const deadline = clock.monotonic() + withinMs;
        while (
            this.#hearer?.isCaughtUp === false &&
            clock.monotonic() < deadline
        )
            await clock.sleep(LOOK_EVERY_MS);
        await this.save();
    }

    /** Call it whenever the stored records may have changed. A keystore that throws leaves the doorbell silent. */
    async load(): Promise<void> {
        await this.stopDoorbell();
        await this.#deps.store.load().catch(() => undefined);
    }

    async save(): Promise<void> {
        await this.#hearer?.saveHeard().catch(this.#deps.onFault);
    }

    setOnline(isOnline: boolean): void {
        this.#doorbell?.setOnline(isOnline);
    }

    startDoorbell(): void {
        const { keys } = this.#deps.store;
        this.#doorbell = keys && new Doorbell({ ...this.#deps, keys });
        this.isOn = keys !== null;
        this.setOnline(true);
    }

    async stopDoorbell(): Promise<void> {
        const doorbell = this.#doorbell;
        this.#doorbell = null;
        doorbell?.stop();
        await doorbell?.saveHeard().catch(this.#deps.onFault);
    }
}
