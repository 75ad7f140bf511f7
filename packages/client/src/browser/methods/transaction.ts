import { z } from "zod";

import {
    addressSchema,
    type Call,
    ETH,
    type Grant,
    hexDataSchema,
} from "@ecmw/wire/chain";

import {
    describeChanges,
    formatBriefly,
    type PreparedTransaction,
    type Wallet,
    WalletError,
} from "../../wallet/index.ts";
import { type PreparedRequest, StaleRequestError } from "../approvals.ts";
import { describeCall } from "../decode/call.ts";
import {
    type DecodeContext,
    describeAllowances,
    type Summary,
    type SummaryRow,
} from "../decode/summary.ts";
import { invalidParams, parseParams, ProviderError } from "../providerError.ts";
import {
    decodeContextOf,
    type ProviderRequest,
    quantityParam,
    requireConnection,
    requireOwnAddress,
    withWalletWarnings,
} from "./context.ts";

const absent = z.null("is not supported").optional();
const dataParam = z.union([hexDataSchema, z.literal("")]).nullish();

/** The fees that a site suggests are not read, and its gas limit is only the least that the wallet gives. */
const transactionSchema = z.object({
    from: addressSchema.nullish(),
    to: addressSchema.nullish(),
    value: quantityParam.nullish(),
    data: dataParam,
    input: dataParam,
    gas: quantityParam.nullish(),
    gasLimit: quantityParam.nullish(),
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

/** Allowances that only the simulation shows, because the call does not name them. */
function describeGrants(
    { action, grants = [] }: PreparedTransaction,
    context: DecodeContext,
): Pick<Summary, "rows" | "warnings">[] {
    const isNamed = ({ amount, asset, spender }: Grant): boolean =>
        "spender" in action &&
        action.spender === spender &&
        (action.type === "approve-all"
            ? action.collection === asset
            : action.asset === asset &&
              (action.isIncrease ?? action.amount === amount));
    return grants
        .filter((grant) => !isNamed(grant))
        .map(({ amount, asset, spender }) =>
            describeAllowances(
                spender,
                [{ token: asset, amount: BigInt(amount) }],
                context,
            ),
        );
}

function feeRow(
    { fee }: PreparedTransaction,
    context: DecodeContext,
): SummaryRow {
    const worth = context.worthOf(fee.expected, ETH);
    const most = formatBriefly(fee.max, ETH, "up");
    return {
        label: "Network fee",
        value: formatBriefly(fee.expected, ETH, "up"),
        note:
            worth === undefined
                ? `At most ${most}`
                : `${worth} · at most ${most}`,
        mono: true,
    };
}

async function prepareCall(
    wallet: Wallet,
    call: Call,
    { gas, gasLimit, nonce }: z.infer<typeof transactionSchema>,
): Promise<PreparedTransaction> {
    const prepared = await wallet.builder
        .call(call, gas ?? gasLimit ?? 0n)
        .catch((error: unknown) => {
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

/** A review that is out of date is shown again. A refusal by the network is the site's answer. */
function toRequestError(error: unknown): unknown {
    if (!(error instanceof WalletError)) return error;
    if (error.problem === "refused")
        return new ProviderError("transactionRejected", error.message);
    return error.needsNewReview ? new StaleRequestError(error.message) : error;
}

function toPreparedRequest(
    wallet: Wallet,
    context: DecodeContext,
    prepared: PreparedTransaction,
    described: PreparedRequest["summary"],
): PreparedRequest {
    const granted = describeGrants(prepared, context);
    const summary = {
        ...described,
        rows: [
            ...described.rows,
            {
                label: "Balance change",
                value: describeChanges(prepared, wallet.state),
                note: prepared.transfers
                    ? "Simulated, without the fee"
                    : undefined,
                mono: prepared.transfers !== null,
            },
            ...granted.flatMap(({ rows }) => rows),
            feeRow(prepared, context),
            { label: "Network", value: wallet.network.name },
        ],
        warnings: [
            ...described.warnings,
            ...(granted.length > 0
                ? [
                      {
                          message:
                              "This call also lets someone else take your tokens later.",
                      },
                  ]
                : []),
            ...granted.flatMap(({ warnings }) => warnings),
        ],
    };
    return {
        ...withWalletWarnings(summary, prepared.warnings),
        execute: (input, signal) =>
            wallet
                .send(
                    prepared,
                    { ...input, signal },
                    {
                        onStore(tx) {
                            wallet.siteGrants.addTransaction(
                                tx,
                                context.origin,
                                prepared,
                            );
                        },
                    },
                )
                .catch((error: unknown) => {
                    throw toRequestError(error);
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
    return request.approvals.add(
        request.page,
        "transaction",
        describeCall(call, context),
        async () =>
            toPreparedRequest(
                request.wallet,
                context,
                await prepareCall(request.wallet, call, given),
                // Again, now that the prices have been read.
                describeCall(call, context),
            ),
    );
}
