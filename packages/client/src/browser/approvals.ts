import { EventEmitter } from "eventemitter3";

import type { Clock } from "../core/platform.ts";
import type { Summary } from "./decode/summary.ts";

import { InputError, OfflineError } from "../core/errors.ts";
import { isTransient, type Job, type Tasks } from "../core/tasks/index.ts";
import { ProviderError, toProviderError } from "./providerError.ts";

type RequestKind =
    "connect" | "message" | "token" | "transaction" | "typedData";

/** One document in the top frame. Its origin comes from the platform, never from the page. */
export interface SitePage {
    readonly origin: string;
}

/** A request that waits for the user's approval. It is never stored. */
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
    /** It came right after a rejection, so the site may be keeping the user from leaving. */
    isRepeated: boolean;
}

interface ApprovalInput {
    /** Empty for a request that needs none. */
    passcode: string;
    despiteWarnings?: boolean | undefined;
    /** The address to connect, for a request to connect. */
    account?: string | undefined;
}

export interface PreparedRequest {
    summary: Summary;
    needsSecondConfirmation?: boolean;
    /** Returns the site's result. It checks `signal` just before the step that cannot be undone. */
    execute: (input: ApprovalInput, signal: AbortSignal) => Promise<unknown>;
}

/** Thrown by `execute` when the summary is out of date, so the request is prepared and shown again. */
export class StaleRequestError extends Error {}

export function withdrawnError(): InputError {
    return new InputError("The site no longer asks for this.");
}

function rejectedError(): ProviderError {
    return new ProviderError("rejected", "User rejected the request.");
}

function withAlarm(summary: Summary, message: string): Summary {
    return {
        ...summary,
        warnings: [...summary.warnings, { message, alarming: true }],
    };
}

interface PendingApproval {
    request: SiteRequest;
    page: SitePage;
    prepare: () => PreparedRequest | Promise<PreparedRequest>;
    prepared?: PreparedRequest | undefined;
    /** What the site is told if the user closes the request. */
    refusal: ProviderError;
    /** It is blocked only because the network is out of reach. */
    isOffline?: boolean;
    /** The last summary, without the warning that blocks it or says why it changed. */
    summary: Summary;
    isExecuting: boolean;
    abort: AbortController;
    resolve: (result: unknown) => void;
    reject: (error: unknown) => void;
}

const CONNECTION_LOST =
    "The connection was lost. Nothing was sent; check it again.";
const REPEAT_WINDOW_MS = 3000;
const KINDS_THAT_SIGN: RequestKind[] = ["message", "transaction", "typedData"];

/** The requests that wait for the user: at most one for each origin and kind. */
export class Approvals extends EventEmitter<{ change: [] }> {
    readonly #pending = new Map<number, PendingApproval>();
    #lastId = 0;
    #lastRejectedAt = -Infinity;
    readonly #clock: Clock;
    readonly #retry: Job;

    constructor(clock: Clock, tasks: Tasks) {
        super();
        this.#clock = clock;
        this.#retry = tasks.job(async () => {
            for (const pending of this.#pending.values())
                if (pending.isOffline) await this.#tryToPrepare(pending);
        });
    }

    get waiting(): SiteRequest[] {
        return [...this.#pending.values()].map(({ request }) => request);
    }

    /** After a wrong passcode this throws, and the request goes on waiting. */
    async approve(
        { id, revision }: Pick<SiteRequest, "id" | "revision">,
        input: ApprovalInput,
    ): Promise<void> {
        const pending = this.#pending.get(id);
        if (!pending?.prepared || pending.request.revision !== revision)
            throw withdrawnError();
        if (pending.isExecuting) return;
        pending.isExecuting = true;
        try {
            pending.resolve(
                await pending.prepared.execute(input, pending.abort.signal),
            );
            this.#remove(pending);
        } catch (error) {
            if (!this.#pending.has(id)) pending.reject(pending.refusal);
            else if (error instanceof StaleRequestError)
                void this.#prepare(pending, error.message);
            else if (error instanceof ProviderError) {
                // The site has its answer at once, and the sheet stays to say why.
                pending.reject(error);
                this.#block(pending, error);
            } else if (error instanceof OfflineError)
                void this.#prepare(pending, CONNECTION_LOST);
            throw error;
        } finally {
            pending.isExecuting = false;
        }
    }

    /** Shows `summary` at once, and then the summary from `prepare`. Resolves with the site's result. */
    add(
        page: SitePage,
        kind: RequestKind,
        summary: Summary,
        prepare: PendingApproval["prepare"],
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
                needsPasscode: KINDS_THAT_SIGN.includes(kind),
                needsSecondConfirmation: false,
                isRepeated:
                    this.#clock.monotonic() - this.#lastRejectedAt <
                    REPEAT_WINDOW_MS,
            };
            const pending = {
                request,
                page,
                prepare,
                refusal: rejectedError(),
                summary,
                isExecuting: false,
                abort: new AbortController(),
                resolve,
                reject,
            };
            this.#pending.set(request.id, pending);
            void this.#prepare(pending);
        });
    }

    /** Withdraws a page's requests. One that can no longer be undone still returns its result. */
    cancel(page: SitePage, refusal: ProviderError): void {
        for (const pending of this.#pending.values()) {
            if (pending.page !== page) continue;
            pending.refusal = refusal;
            this.#refuse(pending);
        }
    }

    reject(id: number): void {
        const pending = this.#pending.get(id);
        if (!pending) return;
        this.#lastRejectedAt = this.#clock.monotonic();
        this.#refuse(pending);
    }

    async #prepare(
        pending: PendingApproval,
        staleReason?: string,
    ): Promise<void> {
        pending.prepared = undefined;
        this.#revise(pending, { state: "preparing" });
        await this.#tryToPrepare(pending, staleReason).catch(this.#retry.wake);
    }

    /** Throws if the network is out of reach, for the caller to try again. */
    async #tryToPrepare(
        pending: PendingApproval,
        staleReason?: string,
    ): Promise<void> {
        try {
            pending.prepared = await pending.prepare();
            const { summary, needsSecondConfirmation = false } =
                pending.prepared;
            pending.summary = summary;
            pending.refusal = rejectedError();
            pending.isOffline = false;
            this.#revise(pending, {
                state: "ready",
                summary: staleReason
                    ? withAlarm(summary, staleReason)
                    : summary,
                needsSecondConfirmation,
            });
        } catch (error) {
            this.#block(pending, error);
            if (pending.isOffline) throw error;
        }
    }

    #block(pending: PendingApproval, error: unknown): void {
        pending.prepared = undefined;
        pending.refusal = toProviderError(error);
        pending.isOffline = isTransient(error);
        const problem = error instanceof Error ? error.message : String(error);
        this.#revise(pending, {
            state: "blocked",
            summary: withAlarm(pending.summary, problem),
        });
    }

    #refuse(pending: PendingApproval): void {
        // A site that is told "rejected" may pay again, so a request that is executing settles itself.
        if (!pending.isExecuting) pending.reject(pending.refusal);
        pending.abort.abort();
        this.#remove(pending);
    }

    #remove({ request }: PendingApproval): void {
        if (this.#pending.delete(request.id)) this.emit("change");
    }

    #revise(pending: PendingApproval, change: Partial<SiteRequest>): void {
        const revision = pending.request.revision + 1;
        pending.request = { ...pending.request, ...change, revision };
        if (this.#pending.has(pending.request.id)) this.emit("change");
    }
}
