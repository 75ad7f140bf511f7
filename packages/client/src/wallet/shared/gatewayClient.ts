import type { z } from "zod";

import { type Route, SECOND } from "@ecmw/wire";
import { readBalances, requestTestFunds } from "@ecmw/wire/chain";

import type { CallOptions, Http } from "../../core/transport/index.ts";

/** Short, so that an outage shows soon. Other calls can be real work for a node. */
const BALANCE_TIMEOUT = 5 * SECOND;
const TIMEOUT = 30 * SECOND;

/** A server's origin, or null for the server that the chats use. */
export type GatewayOrigin = null | string;

export interface GatewayServers {
    /** Where calls go now. */
    currentOrigin: () => GatewayOrigin | Promise<GatewayOrigin>;
    httpOf: (origin: GatewayOrigin) => Pick<Http, "call">;
}

/** The wallet's only way to a server. It takes unsigned routes only, so no call ties the chat key to an address. */
export class GatewayClient {
    readonly #servers: GatewayServers;

    constructor(servers: GatewayServers) {
        this.#servers = servers;
    }

    /** A client that stays with one server, whichever is chosen later. */
    at(origin: GatewayOrigin): GatewayClient {
        return new GatewayClient({
            currentOrigin: () => origin,
            httpOf: () => this.#servers.httpOf(origin),
        });
    }

    /** Tries twice by default, except for the faucet, which would pay twice. */
    async call<Unsigned extends Route<"http">>(
        route: Unsigned,
        body: z.input<Unsigned["body"]>,
        { attempts = route.path === requestTestFunds.path ? 1 : 2 } = {},
    ): Promise<z.output<Unsigned["reply"]>> {
        return this.#servers.httpOf(await this.currentOrigin()).call(route, {
            attempts,
            body,
            timeoutMs:
                route.path === readBalances.path ? BALANCE_TIMEOUT : TIMEOUT,
        } as unknown as CallOptions<Unsigned>);
    }

    async currentOrigin(): Promise<GatewayOrigin> {
        return this.#servers.currentOrigin();
    }
}
