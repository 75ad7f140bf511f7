import { dataSlice, id } from "ethers";

import { type AllowanceKey, type Grant, MAX_UINT256 } from "@ecmw/wire/chain";

import type { Rpc } from "./rpc.ts";
import type { Log } from "./transfers.ts";

import { getter, wordsOf } from "./contracts.ts";

const APPROVAL = id("Approval(address,address,uint256)");
const APPROVAL_FOR_ALL = id("ApprovalForAll(address,address,bool)");
const PERMIT2_TOPICS = [
    id("Approval(address,address,address,uint160,uint48)"),
    id("Permit(address,address,address,uint160,uint48,uint48)"),
];
/** In all of these logs the owner is the first indexed argument. */
export const GRANT_TOPICS = [APPROVAL, APPROVAL_FOR_ALL, ...PERMIT2_TOPICS];
/** A contract can log any number of approvals. Those past this many are taken as raised. */
const MAX_CHECKED = 20;

interface LoggedGrant extends Grant {
    kind: "nft" | AllowanceKey["kind"];
}

export function grantIn(
    { address, data, topics }: Log,
    owner: string,
): LoggedGrant | null {
    const [topic = "", ...indexed] = topics;
    const [holder, second, third] = indexed.map((word) => dataSlice(word, 12));
    const [word] = wordsOf(data);
    if (holder !== owner || !second || BigInt(second) === 0n) return null;
    const grant = { asset: address, spender: second };
    // ERC-721 indexes the NFT's number.
    if (topic === APPROVAL && indexed[2])
        return { ...grant, amount: String(BigInt(indexed[2])), kind: "nft" };
    if (word === undefined) return null;
    if (topic === APPROVAL)
        return { ...grant, amount: String(word), kind: "token" };
    if (word === 0n) return null;
    if (topic === APPROVAL_FOR_ALL)
        return { ...grant, amount: String(MAX_UINT256), kind: "collection" };
    return PERMIT2_TOPICS.includes(topic) && third
        ? {
              asset: second,
              spender: third,
              amount: String(word),
              kind: "permit2",
          }
        : null;
}

/** The allowances that a simulated call leaves higher. Many tokens also log one that it has only used up. */
export async function grantsInLogs(
    rpc: Rpc,
    owner: string,
    logs: Log[],
): Promise<Grant[]> {
    const lastByPair = new Map(
        logs
            .flatMap((log) => grantIn(log, owner) ?? [])
            .map((grant) => [grant.asset + grant.spender, grant]),
    );
    const grants = [...lastByPair.values()];
    const checked = grants
        .filter(({ kind }) => kind === "token")
        .slice(0, MAX_CHECKED);
    const before = await rpc.batch(
        checked.map(({ asset, spender }) =>
            getter(asset, "allowance", [owner, spender]),
        ),
    );
    const notRaised = checked.filter(
        ({ amount }, index) =>
            BigInt(amount) <= (wordsOf(before[index])[0] ?? 0n),
    );
    return grants
        .filter((grant) => !notRaised.includes(grant))
        .map(({ amount, asset, spender }) => ({ asset, spender, amount }));
}
