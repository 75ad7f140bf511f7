import type { Socket } from "node:net";

import { subscribe } from "node:diagnostics_channel";
import { setImmediate, setTimeout } from "node:timers/promises";

/** What Node calls the kinds of pending work that always end soon. */
const SHORT_WORK = /^(Immediate|FSReq|GetAddrInfo)/;
/** After this many turns of the event loop, the wait is for another process. */
const TURNS_BEFORE_SLEEPING = 20;

/** One end of a TCP connection. */
interface End {
    /** Undefined while it is not accepted, and if it is in another process. */
    other?: End;
    socket: Socket;
}

const ends = new Set<End>();
const fetches = new Set<object>();
const databaseChecks = new Set<() => Promise<boolean>>();
let isWatching = false;

function track(socket: Socket): void {
    const end: End = { socket };
    ends.add(end);
    socket.once("close", () => ends.delete(end));
    const pair = (): void => {
        for (const other of ends)
            if (
                other.socket.localPort === socket.remotePort &&
                other.socket.remotePort === socket.localPort
            )
                [end.other, other.other] = [other, end];
    };
    if (socket.remotePort === undefined) socket.once("connect", pair);
    else pair();
}

function isExpectingInput({ other, socket }: End): boolean {
    if (socket.destroyed) return true;
    // Its owner has stopped reading on purpose.
    if (socket.readableLength > 0) return false;
    if (!other) return socket.bytesRead === 0;
    const isClosing = other.socket.destroyed || other.socket.writableEnded;
    return isClosing || socket.bytesRead < other.socket.bytesWritten;
}

function isProcessBusy(): boolean {
    return (
        fetches.size > 0 ||
        [...ends].some(isExpectingInput) ||
        process.getActiveResourcesInfo().some((kind) => SHORT_WORK.test(kind))
    );
}

async function isBusy(): Promise<boolean> {
    if (isProcessBusy()) return true;
    if (databaseChecks.size === 0) return false;
    const idle = await Promise.all([...databaseChecks].map((check) => check()));
    await setImmediate();
    return idle.includes(false) || isProcessBusy();
}

/** Starts to follow this process's connections, and its calls to the chain's node. */
export function watchTraffic(): void {
    if (isWatching) return;
    isWatching = true;
    for (const name of ["net.client.socket", "net.server.socket"])
        subscribe(name, (event) => track((event as { socket: Socket }).socket));
    const requestOf = (event: unknown): { upgrade: null | string } =>
        (event as { request: { upgrade: null | string } }).request;
    subscribe("undici:request:create", (event) => {
        if (!requestOf(event).upgrade) fetches.add(requestOf(event));
    });
    for (const name of ["undici:request:trailers", "undici:request:error"])
        subscribe(name, (event) => fetches.delete(requestOf(event)));
}

/** Counts a server's work in PostgreSQL as in flight, until the result is disposed of. */
export function watchDatabase(isIdle: () => Promise<boolean>): Disposable {
    databaseChecks.add(isIdle);
    return { [Symbol.dispose]: () => void databaseChecks.delete(isIdle) };
}

/**
 * Resolves once every byte that was sent has been read and acted on, however long that takes.
 * A request that waits on a timer, or on a promise that the test holds, is not in flight.
 */
export async function nothingInFlight(): Promise<void> {
    let turns = 0;
    do {
        if (turns++ > TURNS_BEFORE_SLEEPING) await setTimeout(1);
        await setImmediate();
    } while (await isBusy());
}
