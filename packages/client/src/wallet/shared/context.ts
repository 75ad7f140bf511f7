import type { z } from "zod";

import { type Route, SECOND } from "@ecmw/wire";
import { type Network, readBalances, requestTestFunds } from "@ecmw/wire/chain";

import type { Account } from "../../account.ts";
import type { CallOptions } from "../../core/transport/index.ts";

/** A balance that twice takes longer than this counts as offline. Other questions can be real work for a node. */
const BALANCE_TIMEOUT = 5 * SECOND;
const TIMEOUT = 30 * SECOND;

/** What every part of the wallet works with. */
export interface WalletContext {
    address: string;
    network: Network;
    /** Takes unsigned routes only, so the wallet cannot tie the chat key to its address. */
    ask: <Asked extends Route<"none">>(
        route: Asked,
        body: z.input<Asked["body"]>,
    ) => Promise<z.output<Asked["reply"]>>;
    /** Says that the view is out of date. */
    changed: () => void;
    now: () => number;
}

export function contextOf(
    { clock, config, http, self }: Account,
    changed: () => void,
): WalletContext {
    return {
        address: self.address.toLowerCase(),
        network: config.network,
        // Test funds are the one request that does its work again when it is repeated.
        ask: (route, body) =>
            http.call(route, {
                attempts: route.path === requestTestFunds.path ? 1 : 2,
                body,
                timeoutMs:
                    route.path === readBalances.path
                        ? BALANCE_TIMEOUT
                        : TIMEOUT,
            } as unknown as CallOptions<typeof route>),
        changed,
        now: () => clock.now(),
    };
}
