import { setTimeout as sleep } from "node:timers/promises";

import type { Link, LinkSocket } from "@ecmw/client";

import { networkLink } from "@ecmw/client/core/transport";
import { systemClock } from "@ecmw/wire";

import type { TimeSource } from "./clock.ts";

import { scheduler } from "./scheduler.ts";

/** How time passes for a phone, and the network that goes with it. */
export interface Timing {
    network: Link;
    source: TimeSource;
}

let channels = 0;
const realRequests = new Set<Promise<unknown>>();

/** The real network, without the timeout on real time that a slow machine could run into. */
const patientLink: Link = {
    ...networkLink,
    request: (request) => networkLink.request({ ...request, timeoutMs: 0 }),
};

/** The real network, one request, reply or socket message at a time, so that their order is the same in every run. */
const orderedLink: Link = {
    ...networkLink,
    openSocket(url, events) {
        const channel = channels++;
        let socket: LinkSocket | undefined;
        scheduler.enqueue(() => {
            socket = networkLink.openSocket(url, {
                close: (code) =>
                    scheduler.arrive(channel, () => events.close(code)),
                message: (bytes) =>
                    scheduler.arrive(channel, () => events.message(bytes)),
            });
        });
        return {
            close: () => scheduler.enqueue(() => socket?.close()),
            send: (bytes) => scheduler.enqueue(() => socket?.send(bytes)),
        };
    },

    async request(request) {
        const channel = channels++;
        await new Promise<void>((resolve) => scheduler.enqueue(resolve));
        const reply = await patientLink.request(request);
        await new Promise<void>((resolve) =>
            scheduler.arrive(channel, resolve),
        );
        return reply;
    },
};

/** A test that runs on this goes the same way every time. */
export const TEST_TIME: Timing = { network: orderedLink, source: scheduler };

/** For PostgreSQL, where requests must overlap so that two servers really race. */
export const TEST_TIME_UNORDERED: Timing = {
    network: patientLink,
    source: scheduler,
};

/** For measuring, and for a server in another process. */
export const REAL_TIME: Timing = {
    network: {
        ...networkLink,
        request(request) {
            const reply = networkLink.request(request);
            realRequests.add(reply);
            return reply.finally(() => realRequests.delete(reply));
        },
    },
    source: {
        ...systemClock,
        async idle() {
            do {
                await Promise.allSettled(realRequests);
                await sleep(1);
            } while (realRequests.size > 0);
        },
    },
};
