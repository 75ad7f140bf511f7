import { z } from "zod";

import type { Fee } from "@ecmw/wire/chain";

import type { Rpc } from "./rpc.ts";

import { headerSchema } from "./blocks.ts";
import { hexBigint, resultOf } from "./rpc.ts";

const RECENT_BLOCKS = "0xa";

/** A node may return fewer blocks than asked for, and `reward` is optional. */
const feeHistorySchema = z.object({
    baseFeePerGas: z.array(hexBigint),
    reward: z.array(z.array(hexBigint)).nullish(),
});

/** The median tip of recent blocks, or the node's own suggestion if they were empty or are gone. */
export async function readFee(rpc: Rpc): Promise<Fee> {
    const [history, suggestedTip, head] = await rpc.batch([
        ["eth_feeHistory", RECENT_BLOCKS, "latest", [50]],
        ["eth_maxPriorityFeePerGas"],
        ["eth_getBlockByNumber", "latest", false],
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
    };
}
