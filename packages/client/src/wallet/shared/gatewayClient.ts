import type { z } from "zod";

import { type Route, SECOND } from "@ecmw/wire";
import { readBalances, requestTestFunds } from "@ecmw/wire/chain";

import type { CallOptions, Http } from "../../core/transport/index.ts";

/** Short, so that an outage shows soon. Other calls can be real work for a node. */
const BALANCE_TIMEOUT = 5 * SECOND;
const TIMEOUT = 30 * SECOND;

/** The wallet's only way to the server. It takes unsigned routes only, so no call ties the chat key to an address. */
export class GatewayClient {
    readonly #http: Http;

    constructor(http: Http) {
        this.#http = http;
    }

    /** Tries twice by default, except for the faucet, which would pay twice. */
    call<Unsigned extends Route<"http">>(
        route: Unsigned,
        body: z.input<Unsigned["body"]>,
        { attempts = route.path === requestTestFunds.path ? 1 : 2 } = {},
    ): Promise<z.output<Unsigned["reply"]>> {
        return this.#http.call(route, {
            attempts,
            body,
            timeoutMs:
                route.path === readBalances.path ? BALANCE_TIMEOUT : TIMEOUT,
        } as unknown as CallOptions<Unsigned>);
    }
}
