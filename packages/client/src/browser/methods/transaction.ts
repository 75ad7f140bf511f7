import { getAddress } from "ethers";
import { z } from "zod";

import { addressSchema, type Call, ETH, hexDataSchema } from "@ecmw/wire/chain";

import type { DecodeContext, SummaryRow } from "../decode/summary.ts";

import {
    formatAmount,
    formatBriefly,
    type PreparedTransaction,
    type Wallet,
    WalletError,
} from "../../wallet/index.ts";
import { type PreparedRequest, StaleRequestError } from "../approvals.ts";
import { describeCall } from "../decode/call.ts";
import { invalidParams, parseParams, ProviderError } from "../providerError.ts";
import {
    decodeContextOf,
    type ProviderRequest,
    quantityParam,
    requireConnection,
    requireOwnAddress,
} from "./context.ts";

const absent = z.null("is not supported").optional();
const dataParam = z.union([hexDataSchema, z.literal("")]).nullish();

/** The gas limit and fees that a site suggests are not read: the wallet works out its own. */
const transactionSchema = z.object({
    from: addressSchema.nullish(),
    to: addressSchema.nullish(),
    value: quantityParam.nullish(),
    data: dataParam,
    input: dataParam,
    chainId: quantityParam.nullish(),
    nonce: quantityParam.nullish(),
    authorizationList: absent,
    blobVersionedHashes: absent,
});
const transactionParams = z.tuple([transactionSchema]).rest(z.unknown());

function callOf(given: z.infer<typeof transactionSchema>): Call {
    const [data = "0x", other] = new Set(
        [given.data, given.input].filter(
            (hex): hex is string => !!hex && hex !== "0x",
        ),
    );
    if (other) throw invalidParams("`data` and `input` differ.");
    if (!given.to && data === "0x")
        throw invalidParams(
            "The transaction has neither a recipient nor data.",
        );
    return { to: given.to ?? null, value: String(given.value ?? 0n), data };
}

function balanceRows(
    { transfers }: PreparedTransaction,
    context: DecodeContext,
): SummaryRow[] {
    const label = "Balance change";
    if (!transfers) return [{ label, value: "The node cannot tell" }];
    const changes = new Map<string, bigint>();
    for (const { asset, amount, from, to } of transfers) {
        const sign =
            Number(to === context.address) - Number(from === context.address);
        changes.set(
            asset,
            (changes.get(asset) ?? 0n) + BigInt(sign) * BigInt(amount),
        );
    }
    const lines = [...changes]
        .filter(([, change]) => change !== 0n)
        .map(([id, change]) => {
            const asset = context.findToken(id);
            const size = change < 0n ? -change : change;
            const amount = asset
                ? formatAmount(size, asset)
                : `${String(size)} units of ${getAddress(id)}`;
            return `${change < 0n ? "−" : "+"}${amount}`;
        });
    const note = "Simulated, without the fee or NFTs";
    return [{ label, value: lines.join("\n") || "None", mono: true, note }];
}

async function prepareCall(
    wallet: Wallet,
    call: Call,
    nonce: bigint | null | undefined,
): Promise<PreparedTransaction> {
    const prepared = await wallet.builder.call(call).catch((error: unknown) => {
        if (!(error instanceof WalletError)) throw error;
        throw new ProviderError("transactionRejected", error.message);
    });
    // A site that names an earlier nonce means to replace a payment. Ignoring it would pay twice.
    if (nonce != null && nonce !== BigInt(prepared.nonce))
        throw invalidParams(
            `The site asks for nonce ${String(nonce)}, but the next one is ${prepared.nonce}. To replace a transaction, use Speed up or Cancel in the Wallet tab.`,
        );
    return prepared;
}

function toPreparedRequest(
    wallet: Wallet,
    context: DecodeContext,
    prepared: PreparedTransaction,
    described: PreparedRequest["summary"],
): PreparedRequest {
    const fee = (wei: string): string => formatBriefly(wei, ETH, "up");
    return {
        summary: {
            ...described,
            rows: [
                ...described.rows,
                ...balanceRows(prepared, context),
                {
                    label: "Network fee",
                    value: fee(prepared.fee.expected),
                    note: `At most ${fee(prepared.fee.max)}`,
                    mono: true,
                },
                { label: "Network", value: wallet.network.name },
            ],
            warnings: [
                ...described.warnings,
                ...prepared.warnings.map(({ severe, message }) => ({
                    message,
                    alarming: severe,
                })),
            ],
        },
        needsSecondConfirmation: prepared.warnings.some(({ severe }) => severe),
        execute: (input, signal) =>
            wallet
                .send(prepared, { ...input, signal })
                .catch((error: unknown) => {
                    const isStale =
                        error instanceof WalletError &&
                        ["changed", "would-fail"].includes(error.problem);
                    throw isStale
                        ? new StaleRequestError(error.message)
                        : error;
                }),
    };
}

/** `eth_sendTransaction`. The wallet prepares, simulates, signs and tracks it as it does its own. */
export function sendTransaction(request: ProviderRequest): Promise<unknown> {
    requireConnection(request);
    const context = decodeContextOf(request);
    const [given] = parseParams(transactionParams, request.params);
    requireOwnAddress(request.wallet, given.from ?? context.address);
    if (given.chainId != null && given.chainId !== BigInt(context.chainId))
        throw invalidParams(
            `This transaction is for chain ${String(given.chainId)}, but the wallet is on chain ${context.chainId}.`,
        );
    const call = callOf(given);
    const described = describeCall(call, context);
    return request.approvals.add(
        request.page,
        "transaction",
        described,
        async () =>
            toPreparedRequest(
                request.wallet,
                context,
                await prepareCall(request.wallet, call, given.nonce),
                described,
            ),
    );
}
