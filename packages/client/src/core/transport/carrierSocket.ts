import {
    CALL_LABEL,
    callTranscript,
    type Carrier,
    challengeFrame,
    type DeviceFrame,
    fitsOnePart,
    type Frame,
    frameBatchSchema,
    type FrameSchema,
    FrameWriter,
    HOUR,
    moreFrame,
    partFrame,
    registerOnce,
    replyFrame,
    routeName,
    SECOND,
    type Signer,
    type SocketCarrier,
    SocketClose,
    socketTranscript,
    socketUrl,
    tryDecode,
} from "@ecmw/wire";

import type { LinkSocket, TransportPlatform } from "../platform.ts";

import { LockedError, OfflineError } from "../errors.ts";
import { backoff, Wakeups } from "../tasks/index.ts";
import {
    Caller,
    type RouteOutcome,
    type RouteRequest,
    type ServerAddress,
} from "./caller.ts";
import { PendingCalls } from "./pendingCalls.ts";

const PING_EVERY = 15 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
/** Short enough that a queued message leaves within 10 s of the network's return. */
const LONGEST_PAUSE = 5 * SECOND;
/** After these, trying again at once would not help, so no call cuts the pause short. */
const PAUSE_AFTER: Partial<Record<number, number>> = {
    // Only a server that is rolled back would answer otherwise.
    [SocketClose.appTooOld]: HOUR,
    // Two copies of one device would knock each other off without a pause.
    [SocketClose.replaced]: LONGEST_PAUSE,
};

/** Without `wakeups`, a socket behaves as if the app were always in front. */
export type SocketPlatform = TransportPlatform & { wakeups?: Wakeups };

interface Connection {
    calls: PendingCalls;
    /** What signatures on it cover. Null until the server has spoken. */
    challenge: null | Uint8Array;
    /** Calls that wait for the challenge, or for the connection to fail. */
    onOpened: (() => void)[];
    socket: LinkSocket;
    writer: FrameWriter;
}

/**
 * A socket that carries calls and frames. After `check` it notices a dead connection and reconnects until it is stopped.
 * Before that, a call opens it, and it closes again when idle.
 */
export abstract class CarrierSocket<By extends SocketCarrier> extends Caller<
    By,
    { close: [code: number]; ready: [] }
> {
    /** The server's, as signatures name it. */
    readonly origin: string;
    #cancelTimer: (() => void) | undefined;
    readonly #carrier: By;
    #connection: Connection | null = null;
    #failures = 0;
    readonly #handlers = new Map<string, (frame: Frame) => void>();
    #hasFailedToConnect = false;
    #isKeptOpen = false;
    #isPaused = false;
    #isPinging = false;
    #isTooOld = false;
    #lastCallId = 0;
    #ready = false;
    #stopped = false;
    readonly #wakeups: Wakeups;

    constructor(platform: SocketPlatform, server: ServerAddress, carrier: By) {
        super(platform, server);
        this.#carrier = carrier;
        this.#wakeups = platform.wakeups ?? new Wakeups(platform.clock);
        this.origin = new URL(server.url).origin;
        this.onFrame(challengeFrame, ({ nonce }) => {
            const connection = this.#connection;
            if (connection?.challenge !== null) return;
            connection.challenge = socketTranscript(this.origin, nonce);
            this.#isTooOld = false;
            this.#rest();
            this.onChallenge();
            for (const resume of connection.onOpened.splice(0)) resume();
        });
        this.onFrame(replyFrame, (frame) =>
            this.#connection?.calls.onReply(frame),
        );
        this.onFrame(partFrame, (frame) =>
            this.#connection?.calls.onPart(frame),
        );
        this.onFrame(moreFrame, (frame) =>
            this.#connection?.calls.onMore(frame),
        );
    }

    /** What a signature must cover to count on this connection. Null while there is none. */
    get challenge(): null | Uint8Array {
        return this.#connection?.challenge ?? null;
    }

    get isReady(): boolean {
        return this.#ready;
    }

    /** Whether the server's last word was that this app is too old. */
    get isTooOld(): boolean {
        return this.#isTooOld;
    }

    /** Connects now if the socket is down, and otherwise makes sure that it is alive. */
    check(): void {
        this.#isKeptOpen = true;
        if (!this.#connection) this.#connect();
        else if (this.challenge) this.#ping();
    }

    /** Gives up the current connection, for when the system says that the network has gone. */
    drop(code = 0): void {
        if (!this.#connection) return;
        const { calls, onOpened, socket } = this.#connection;
        this.#connection = null;
        this.#hasFailedToConnect = !this.#ready;
        this.#isPinging = this.#ready = false;
        socket.close();
        this.#isTooOld ||= code === SocketClose.appTooOld;
        this.#isPaused = this.#isKeptOpen && code in PAUSE_AFTER;
        this.#cancelTimer?.();
        if (this.#isKeptOpen) this.#reconnectAfter(PAUSE_AFTER[code]);
        this.emit("close", code);
        calls.fail();
        for (const resume of onOpened) resume();
    }

    /** Whether its reader has all that the server holds now, or the server cannot be reached. Call `check` first. */
    hasBrought(reader: undefined | { isCaughtUp: boolean }): boolean {
        if (!this.#connection) return this.#hasFailedToConnect;
        return this.#ready && !this.#isPinging && reader?.isCaughtUp === true;
    }

    /** One handler for each type. A frame that does not fit the schema is ignored. */
    onFrame<Parsed extends Frame>(
        schema: FrameSchema<Parsed>,
        handle: (frame: Parsed) => void,
    ): void {
        registerOnce(this.#handlers, schema.shape.type.value, (frame) => {
            const parsed = schema.safeParse(frame);
            if (parsed.success) handle(parsed.data);
        });
    }

    override outage(): OfflineError {
        return new OfflineError(
            this.platform.link.hasNetwork(),
            this.#isTooOld,
        );
    }

    /** The frame is dropped unless the socket is ready. Whoever needs an answer sends again on "ready". */
    send<Sent extends Frame>(
        schema: DeviceFrame<Sent, By>,
        fields: NoInfer<Omit<Sent, "type">>,
    ): void {
        if (this.#ready)
            this.write({ type: schema.shape.type.value, ...fields });
    }

    stop(): void {
        this.#stopped = true;
        this.#isKeptOpen = false;
        this.removeAllListeners();
        this.#connection?.writer.flush();
        this.drop();
        this.#cancelTimer?.();
    }

    protected becomeReady(): void {
        if (this.#ready || !this.challenge) return;
        this.#ready = true;
        this.#failures = 0;
        this.emit("ready");
    }

    protected carries(carrier: Carrier): boolean {
        return carrier === this.#carrier;
    }

    protected async exchange(request: RouteRequest): Promise<RouteOutcome> {
        if (!this.#connection && !this.#isPaused) this.#connect();
        const connection = this.#connection;
        if (connection?.challenge === null)
            await new Promise<void>((resume) =>
                connection.onOpened.push(resume),
            );
        const outcome =
            connection?.challenge && connection === this.#connection
                ? await this.#startCall(
                      connection.calls,
                      connection.challenge,
                      request,
                  )
                : "unreachable";
        if (typeof outcome === "string" && this.#stopped)
            throw new LockedError();
        // A ping was sent meanwhile, and nothing has come since.
        if (
            outcome === "slow" &&
            this.#isPinging &&
            !fitsOnePart(request.body?.length ?? 0)
        )
            this.drop();
        return outcome;
    }

    protected abstract onChallenge(): void;

    /** Returns the signing key's public half and its signature. */
    protected abstract sign(
        request: RouteRequest,
        label: string,
        transcript: Uint8Array,
    ): Omit<Signer, "origin">;

    // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- it lets a frame's own fields through
    protected write<Sent extends Frame>(frame: Sent): void {
        this.#connection?.writer.push(frame);
    }

    #connect(): void {
        if (this.#stopped) return;
        this.#isPaused = false;
        const { clock, link } = this.platform;
        const isCurrent = (): boolean => this.#connection?.socket === socket;
        const socket = link.openSocket(
            socketUrl(this.serverUrl, this.#carrier),
            {
                close: (code) => {
                    if (isCurrent()) this.drop(code);
                },
                message: (bytes) => {
                    if (this.#isPinging && isCurrent()) {
                        this.#isPinging = false;
                        // The deadline would wake the phone a second time.
                        if (!this.#wakeups.isInFront) this.#rest();
                    }
                    for (const frame of tryDecode(frameBatchSchema, bytes) ??
                        []) {
                        if (isCurrent())
                            this.#handlers.get(frame.type)?.(frame);
                    }
                },
            },
        );
        const writer = new FrameWriter((message) => {
            if (isCurrent()) socket.send(message);
        });
        const calls = new PendingCalls(clock, (frame) => writer.push(frame));
        this.#connection = {
            calls,
            challenge: null,
            onOpened: [],
            socket,
            writer,
        };
        this.#setTimer(ANSWER_WITHIN, () => this.drop());
    }

    #ping(): void {
        this.#isPinging = true;
        this.write({ type: "ping" });
        this.#setTimer(ANSWER_WITHIN, () =>
            this.#isPinging && !this.#connection?.calls.isTransferring
                ? this.drop()
                : this.#rest(),
        );
    }

    #reconnectAfter(pause: number | undefined): void {
        const retries = pause === undefined ? this.#failures++ : Infinity;
        this.#cancelTimer = this.#wakeups.after(
            pause ?? backoff(this.platform.primitives, retries, LONGEST_PAUSE),
            () => this.#connect(),
            retries,
        );
    }

    #rest(): void {
        const lastCallId = this.#lastCallId;
        this.#cancelTimer?.();
        this.#cancelTimer = this.#wakeups.after(PING_EVERY, () => {
            const isInUse =
                lastCallId !== this.#lastCallId || this.#connection?.calls.size;
            if (isInUse) this.#ping();
            else if (!this.#isKeptOpen) this.drop();
            else if (this.#wakeups.isCheckedBySystem) this.#rest();
            else this.#ping();
        });
    }

    #setTimer(milliseconds: number, run: () => void): void {
        this.#cancelTimer?.();
        this.#cancelTimer = this.platform.clock.after(milliseconds, run);
    }

    #startCall(
        calls: PendingCalls,
        challenge: Uint8Array,
        request: RouteRequest,
    ): Promise<RouteOutcome> {
        const { body = new Uint8Array(), params, route, timeoutMs } = request;
        const head = {
            id: ++this.#lastCallId,
            params,
            route: routeName(route),
        };
        const signer =
            route.auth === "none"
                ? null
                : {
                      origin: this.origin,
                      ...this.sign(
                          request,
                          CALL_LABEL,
                          callTranscript({
                              ...head,
                              bodyHash: this.platform.primitives.sha256(body),
                              challenge,
                          }),
                      ),
                  };
        return calls.start({ ...head, signer }, body, timeoutMs);
    }
}
