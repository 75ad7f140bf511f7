import { WebSocket } from "ws";

import {
    answerChallenge,
    type SocketCredentials,
} from "@ecmw/client/core/transport";
import {
    challengeFrame,
    decode,
    encode,
    frameBatchSchema,
    type SocketCarrier,
    socketTranscript,
    socketUrl,
} from "@ecmw/wire";

import type { AnyFrame } from "../link.ts";

import { nodePrimitives } from "../primitives.ts";
import { until } from "../time/until.ts";

/** A socket with no manners of its own: it sends what a test gives it, and can stop reading. */
export class BareSocket implements Disposable {
    closeCode: number | undefined;
    /** Received and not yet taken. */
    frames: AnyFrame[] = [];
    readonly raw: WebSocket;
    readonly origin: string;
    #nonce: Uint8Array | undefined;

    constructor(serverUrl: string, carrier: SocketCarrier = "account") {
        this.origin = new URL(serverUrl).origin;
        this.raw = new WebSocket(socketUrl(serverUrl, carrier))
            .on("close", (code) => (this.closeCode = code))
            .on("error", () => undefined)
            .on("message", (data: Buffer) =>
                this.frames.push(...decode(frameBatchSchema, data)),
            );
    }

    static async anonymous(serverUrl: string): Promise<BareSocket> {
        const socket = new BareSocket(serverUrl, "anonymous");
        await socket.challenge();
        return socket;
    }

    static async signIn(
        serverUrl: string,
        device: SocketCredentials,
    ): Promise<BareSocket> {
        const socket = new BareSocket(serverUrl);
        await socket.send(await socket.authFrame(device));
        if ((await socket.take("ready")).length === 0)
            throw new Error(`Signing in ended with ${socket.closeCode}.`);
        return socket;
    }

    /** Sends a frame that has an id, and gives the server's answer to it. */
    async ask(frame: AnyFrame): Promise<AnyFrame | undefined> {
        const isAnswer = ({ id, type }: AnyFrame): boolean =>
            id === frame["id"] && type !== "message" && type !== "deliver";
        await this.send(frame);
        await until(() => this.frames.some(isAnswer) || this.closeCode);
        const answer = this.frames.find(isAnswer);
        this.frames = this.frames.filter((other) => other !== answer);
        return answer;
    }

    async authFrame(device: SocketCredentials): Promise<AnyFrame> {
        return answerChallenge(
            nodePrimitives,
            device,
            this.origin,
            await this.challenge(),
        );
    }

    /** What a signature must cover to count on this socket, at the server of this origin. */
    async challenge(origin = this.origin): Promise<Uint8Array> {
        this.#nonce ??= challengeFrame.parse(
            (await this.take("challenge"))[0],
        ).nonce;
        return socketTranscript(origin, this.#nonce);
    }

    closed(): Promise<number> {
        return until(() => this.closeCode);
    }

    send(...frames: unknown[]): Promise<void> {
        return this.write(encode(frames));
    }

    [Symbol.dispose](): void {
        this.raw.terminate();
    }

    /** Waits for at least this many frames of a type, or for the socket to close. */
    async take(type: string, count = 1): Promise<AnyFrame[]> {
        const ofType = (): AnyFrame[] =>
            this.frames.filter((frame) => frame.type === type);
        await until(() => ofType().length >= count || this.closeCode);
        const taken = ofType();
        this.frames = this.frames.filter((frame) => frame.type !== type);
        return taken;
    }

    /** Resolves once the bytes have left, or cannot. Without `fin`, the message stays unfinished. */
    write(bytes: Uint8Array, { fin = true } = {}): Promise<void> {
        return new Promise((resolve) =>
            this.raw.send(bytes, { fin }, () => resolve()),
        );
    }
}
