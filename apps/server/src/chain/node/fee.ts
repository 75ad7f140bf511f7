import { z } from "zod";

import type { Fee } from "@ecmw/wire/chain";

import { DAY } from "@ecmw/wire";

import type { Rpc } from "./rpc.ts";

import { headerSchema } from "./blocks.ts";
import { hexBigint, resultOf } from "./rpc.ts";

const RECENT_BLOCKS = "0xa";
/** Also the most that one simulation may cost the node. */
const GAS_CEILING = 60_000_000n;

/** Only blocks from the Amsterdam fork on have an access list (EIP-7928). */
const forkedHeadSchema = z.object({
    blockAccessListHash: z.string(),
    gasLimit: hexBigint,
});

/** The part of `eth_config` (EIP-7910) that announces a fork. The time is in seconds. */
const nextForkSchema = z.object({
    next: z.object({ activationTime: z.number() }),
});

/** A node may return fewer blocks than asked for, and `reward` is optional. */
const feeHistorySchema = z.object({
    baseFeePerGas: z.array(hexBigint),
    reward: z.array(z.array(hexBigint)).nullish(),
});

/** Undefined before the fork, when the protocol's own cap holds. */
export function maxGasAt(head: unknown): string | undefined {
    const { gasLimit } = forkedHeadSchema.safeParse(head).data ?? {};
    if (gasLimit === undefined) return undefined;
    return String(gasLimit < GAS_CEILING ? gasLimit : GAS_CEILING);
}

function gasRulesOf(
    head: unknown,
    config: unknown,
): Pick<Fee, "isForkNear" | "maxGas"> {
    const maxGas = maxGasAt(head);
    if (maxGas !== undefined) return { maxGas };
    const next = nextForkSchema.safeParse(config).data?.next;
    return next &&
        next.activationTime * 1000 - resultOf(headerSchema, head).time < DAY
        ? { isForkNear: true }
        : {};
}

/** The median tip of recent blocks, or the node's own suggestion if they were empty or are gone. */
export async function readFee(rpc: Rpc): Promise<Fee> {
    const [history, suggestedTip, head, config] = await rpc.batch([
        ["eth_feeHistory", RECENT_BLOCKS, "latest", [50]],
        ["eth_maxPriorityFeePerGas"],
        ["eth_getBlockByNumber", "latest", false],
        ["eth_config"],
    ]);
    const recent = feeHistorySchema.safeParse(history).data;
    const tips = (recent?.reward ?? [])
        .flat()
        .filter((tip) => tip > 0n)
        .sort((a, b) => Number(a - b));
    // With only a few blocks, a single high bidder would set everyone's tip.
    const medianTip =
        tips.length >= 5 ? tips[Math.floor(tips.length / 2)] : undefined;
    return {
        baseFee: String(
            recent?.baseFeePerGas.at(-1) ||
                resultOf(headerSchema, head).baseFee,
        ),
        tip: String(medianTip ?? resultOf(hexBigint, suggestedTip)),
        ...gasRulesOf(head, config),
    };
}
