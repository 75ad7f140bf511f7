import type { Rejection } from "@ecmw/wire/chain";

import { NodeUnavailable, type Rpc, RpcError } from "./rpc.ts";

/** The specification has codes for these, but geth returns -32000 for all of them, so the message is matched. */
const BROADCAST_ERRORS: [RegExp, null | Rejection][] = [
    [/already ?(known|imported)|known transaction|with same hash/i, null],
    [/nonce too low|old ?nonce/i, "nonce-used"],
    [
        /underpriced|below minimum|price too low|less than block base fee|fee ?too ?low|pool is full|out of capacity|could not replace/i,
        "fee-too-low",
    ],
    [/insufficient ?funds|enough funds/i, "insufficient-funds"],
    // An account that delegates under EIP-7702 may have only one transaction waiting.
    [/delegated account|delegation nonce gap/i, "one-at-a-time"],
];

export async function broadcast(
    rpc: Rpc,
    signed: string,
): Promise<null | Rejection> {
    const [response] = await rpc.batch([["eth_sendRawTransaction", signed]]);
    if (!(response instanceof RpcError)) return null;
    const known = BROADCAST_ERRORS.find(([words]) =>
        words.test(response.message),
    );
    if (known) return known[1];
    if (response.isNodeFailure || response.message.includes("is syncing"))
        throw new NodeUnavailable("The node gave no verdict.");
    return "other";
}
