import { FunctionFragment } from "ethers";

import { SECOND } from "@ecmw/wire";
import {
    type AllowanceKey,
    type AllowanceLimit,
    type AllowancesQuery,
    PERMIT2_ADDRESS,
} from "@ecmw/wire/chain";

import { readHead } from "./blocks.ts";
import { getter, wordsOf } from "./contracts.ts";
import { type Rpc, type RpcCall, RpcError, unlessTooLarge } from "./rpc.ts";

const PERMIT2_ALLOWANCE = FunctionFragment.from(
    "allowance(address owner, address token, address spender)",
);
/** Some nodes also give this code for a revert. */
const INTERNAL_ERROR = -32603;

function callFor(
    owner: string,
    { asset, kind, spender }: AllowanceKey,
): RpcCall {
    if (kind === "permit2")
        return getter(PERMIT2_ADDRESS, PERMIT2_ALLOWANCE, [
            owner,
            asset,
            spender,
        ]);
    const name = kind === "token" ? "allowance" : "isApprovedForAll";
    return getter(asset, name, [owner, spender]);
}

/** A busy node must not pass for a contract that has no such allowance. */
function answerOf(response: unknown): bigint[] {
    if (
        response instanceof RpcError &&
        response.isNodeFailure &&
        response.code !== INTERNAL_ERROR
    )
        throw response;
    return wordsOf(response).slice(0, 2);
}

/** One contract's huge answer must not hide the others, so the calls are halved until it stands alone. */
async function answersTo(rpc: Rpc, calls: RpcCall[]): Promise<bigint[][]> {
    const responses = await rpc.batch(calls).catch(unlessTooLarge);
    if (responses) return responses.map(answerOf);
    if (calls.length === 1) return [[]];
    const half = Math.ceil(calls.length / 2);
    return [
        ...(await answersTo(rpc, calls.slice(0, half))),
        ...(await answersTo(rpc, calls.slice(half))),
    ];
}

/** Asks each contract what the spender may take now. */
export async function readAllowances(
    rpc: Rpc,
    { address, keys }: AllowancesQuery,
): Promise<(AllowanceLimit | null)[]> {
    const { time } = await readHead(rpc);
    const answers = await answersTo(
        rpc,
        keys.map((key) => callFor(address, key)),
    );
    return keys.map(({ kind }, index) => {
        const [amount, expiry] = answers[index] ?? [];
        if (amount === undefined) return null;
        if (kind !== "permit2") return { amount: String(amount) };
        const expiration = Number(expiry);
        return expiration * SECOND >= time
            ? { amount: String(amount), expiration }
            : { amount: "0" };
    });
}
