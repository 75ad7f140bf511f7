import type { ClientRequest } from "node:http";

import { AsyncLocalStorage } from "node:async_hooks";
import { subscribe, unsubscribe } from "node:diagnostics_channel";

const auditsOwn = new AsyncLocalStorage<true>();

/** Node's own reports, so a request counts even if it goes around the client's transport. */
const HOST_BY_CHANNEL: Record<string, (message: unknown) => string> = {
    "http.client.request.created": (message) =>
        String(
            (message as { request: ClientRequest }).request.getHeader("host"),
        ),
    // fetch and WebSocket.
    "undici:request:create": (message) =>
        new URL((message as { request: { origin: string } }).request.origin)
            .host,
};

/** For the audit's own requests. Every other one in this process counts as the app's. */
export function unwatched<Result>(work: () => Result): Result {
    return auditsOwn.run(true, work);
}

export function watchHosts(asked: Set<string>): Disposable {
    const watching = new DisposableStack();
    for (const [channel, hostOf] of Object.entries(HOST_BY_CHANNEL)) {
        const note = (message: unknown): void => {
            if (!auditsOwn.getStore()) asked.add(hostOf(message));
        };
        subscribe(channel, note);
        watching.defer(() => unsubscribe(channel, note));
    }
    return watching;
}
