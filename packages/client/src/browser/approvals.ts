import { EventEmitter } from "eventemitter3";

import type { Clock } from "../core/platform.ts";
import type { Summary } from "./decode/summary.ts";

import { InputError } from "../core/errors.ts";
import { ProviderError, toProviderError } from "./providerError.ts";

export type RequestKind =
    "connect" | "message" | "token" | "transaction" | "typedData";

/** One document in the top frame. Its origin is the platform's word, never the page's. */
export interface Page {
    readonly origin: string;
}

/** A question for the user. It is never stored. */
export interface SiteRequest {
    id: number;
    /** Rises when the summary changes. An approval names the revision that was on screen. */
    revision: number;
    origin: string;
    kind: RequestKind;
    summary: Summary;
    /** A blocked request can only be rejected, and its last warning says why. */
    state: "blocked" | "preparing" | "ready";
    needsPasscode: boolean;
    needsSecondConfirmation: boolean;
    /** It came on the heels of a rejection, so the site may be keeping the user from leaving. */
    isRepeated: boolean;
}

export interface ApprovalInput {
    /** Empty for a request that needs none. */
    passcode: string;
    despiteWarnings?: boolean | undefined;
}

export interface Offer {
    summary: Summary;
    needsSecondConfirmation?: boolean;
    /** Gives the site's result. It checks `withdrawn` just before the step that cannot be undone. */
    carryOut: (
        answer: ApprovalInput,
        withdrawn: AbortSignal,
    ) => Promise<unknown>;
}

/** Thrown by `carryOut` when the offer no longer holds, and has to be prepared and shown again. */
export class StaleOfferError extends Error {}

export function withdrawnError(): InputError {
    return new InputError("The site no longer asks for this.");
}

interface Entry {
    request: SiteRequest;
    page: Page;
    prepare: () => Offer | Promise<Offer>;
    offer?: Offer | undefined;
    /** What the site is told if the user closes the request. */
    refusal: ProviderError;
    isWorking: boolean;
    withdrawal: AbortController;
    resolve: (result: unknown) => void;
    reject: (error: unknown) => void;
}

const PESTERING_MS = 3000;
const SIGNED: RequestKind[] = ["message", "transaction", "typedData"];

/** The requests that wait for the user: at most one for each origin and kind. */
export class Approvals extends EventEmitter<{ change: [] }> {
    readonly #entries = new Map<number, Entry>();
    #lastId = 0;
    #lastRejectedAt = -Infinity;
    readonly #clock: Clock;

    constructor(clock: Clock) {
        super();
        this.#clock = clock;
    }

    get waiting(): SiteRequest[] {
        return [...this.#entries.values()].map(({ request }) => request);
    }

    /** After a wrong passcode this throws, and the request goes on waiting. */
    async approve(
        { id, revision }: Pick<SiteRequest, "id" | "revision">,
        answer: ApprovalInput,
    ): Promise<void> {
        const entry = this.#entries.get(id);
        if (!entry?.offer || entry.request.revision !== revision)
            throw withdrawnError();
        if (entry.isWorking) return;
        entry.isWorking = true;
        try {
            entry.resolve(
                await entry.offer.carryOut(answer, entry.withdrawal.signal),
            );
            this.#remove(entry);
        } catch (error) {
            if (!this.#entries.has(id)) entry.reject(entry.refusal);
            else if (error instanceof StaleOfferError)
                void this.#prepare(entry, error.message);
            throw error;
        } finally {
            entry.isWorking = false;
        }
    }

    /** Shows `summary` at once, and what `prepare` gives when that is ready. */
    ask(
        page: Page,
        kind: RequestKind,
        summary: Summary,
        prepare: Entry["prepare"],
    ): Promise<unknown> {
        const { origin } = page;
        if (this.waiting.some((it) => it.origin === origin && it.kind === kind))
            throw new ProviderError(
                "alreadyPending",
                "A request of this type is already waiting for the user.",
            );
        return new Promise((resolve, reject) => {
            const request: SiteRequest = {
                id: ++this.#lastId,
                revision: 0,
                origin,
                kind,
                summary,
                state: "preparing",
                needsPasscode: SIGNED.includes(kind),
                needsSecondConfirmation: false,
                isRepeated:
                    this.#clock.monotonic() - this.#lastRejectedAt <
                    PESTERING_MS,
            };
            const refusal = new ProviderError(
                "rejected",
                "User rejected the request.",
            );
            const entry = {
                request,
                page,
                prepare,
                refusal,
                isWorking: false,
                withdrawal: new AbortController(),
                resolve,
                reject,
            };
            this.#entries.set(request.id, entry);
            void this.#prepare(entry);
        });
    }

    /** Withdraws a page's requests. One that is past the point of no return still gives its result. */
    cancel(page: Page, refusal: ProviderError): void {
        for (const entry of this.#entries.values()) {
            if (entry.page !== page) continue;
            entry.refusal = refusal;
            this.#refuse(entry);
        }
    }

    reject(id: number): void {
        const entry = this.#entries.get(id);
        if (!entry) return;
        this.#lastRejectedAt = this.#clock.monotonic();
        this.#refuse(entry);
    }

    async #prepare(entry: Entry, whyAgain?: string): Promise<void> {
        const warn = (summary: Summary, message: string): Summary => ({
            ...summary,
            warnings: [...summary.warnings, { message, alarming: true }],
        });
        entry.offer = undefined;
        this.#revise(entry, { state: "preparing" });
        try {
            entry.offer = await entry.prepare();
            const { summary, needsSecondConfirmation = false } = entry.offer;
            this.#revise(entry, {
                state: "ready",
                summary: whyAgain ? warn(summary, whyAgain) : summary,
                needsSecondConfirmation,
            });
        } catch (error) {
            entry.refusal = toProviderError(error);
            const problem =
                error instanceof Error ? error.message : String(error);
            this.#revise(entry, {
                state: "blocked",
                summary: warn(entry.request.summary, problem),
            });
        }
    }

    #refuse(entry: Entry): void {
        // A site that is told "rejected" may pay again, so work under way gives the answer itself.
        if (!entry.isWorking) entry.reject(entry.refusal);
        entry.withdrawal.abort();
        this.#remove(entry);
    }

    #remove({ request }: Entry): void {
        if (this.#entries.delete(request.id)) this.emit("change");
    }

    #revise(entry: Entry, change: Partial<SiteRequest>): void {
        const revision = entry.request.revision + 1;
        entry.request = { ...entry.request, ...change, revision };
        if (this.#entries.has(entry.request.id)) this.emit("change");
    }
}
