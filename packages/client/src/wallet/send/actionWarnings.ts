import {
    ETH,
    NATIVE_ASSET,
    type Simulation,
    totalOf,
    type Transfer,
} from "@ecmw/wire/chain";

import type { SendState } from "./sendState.ts";

import {
    type CallAction,
    type Payment,
    paymentsIn,
} from "../calldata/action.ts";
import { formatAddress } from "../input/address.ts";
import { formatAmount } from "../input/amount.ts";
import { repeatWarnings } from "./repeats.ts";
import {
    lookalikeWarnings,
    recipientWarnings,
    type Warning,
} from "./warnings.ts";

interface Simulated {
    recipientKind: Simulation["recipientKind"];
    transfers: null | Transfer[];
}

/** Who gains from a signature: a spender, or the recipient of an asset. */
export type Beneficiary = Pick<Payment, "asset" | "to"> | { spender: string };

type AddressFacts = Pick<
    SendState,
    "address" | "assets" | "knownAddresses" | "network"
>;

function destinationWarnings(
    { asset, to }: Pick<Payment, "asset" | "to">,
    recipientKind: Simulation["recipientKind"],
    { address, assets, knownAddresses, network }: AddressFacts,
): Warning[] {
    // The wallet's own list of tokens overrides what the server says about an address.
    const isToken =
        assets.has(to) || to === asset || to === network.swap?.wrappedEth;
    const warnings = recipientWarnings(
        to,
        isToken ? "token" : recipientKind,
        knownAddresses,
    );
    if (to === network.onRampAddress) {
        warnings.push({
            kind: "on-ramp",
            severe: true,
            message:
                "This is the card service's address. It pays nothing for what arrives without an order, so use Sell.",
        });
    }
    if (to === address)
        warnings.push({
            kind: "own-address",
            severe: false,
            message:
                "This is your own address. Only the fee will leave your wallet.",
        });
    return warnings;
}

function shortfallWarnings(
    payment: Payment,
    transfers: null | Transfer[],
    { assets }: SendState,
): Warning[] {
    const asset = assets.get(payment.asset);
    if (!asset || !transfers || asset.id === NATIVE_ASSET) return [];
    const arrives = totalOf(
        transfers.filter(
            (moved) => moved.asset === asset.id && moved.to === payment.to,
        ),
    );
    if (arrives >= BigInt(payment.amount)) return [];
    const message = `This token keeps a share. The recipient gets ${formatAmount(arrives, asset)}.`;
    return [{ kind: "shortfall", severe: false, message }];
}

function strayEthWarnings(action: CallAction): Warning[] {
    if (!("strayEth" in action)) return [];
    const { amount, to } = action.strayEth;
    const message = `This also sends ${formatAmount(amount, ETH)}, which a call to a token does not need, to:\n${formatAddress(to)}`;
    return [{ kind: "stray-eth", severe: true, message }];
}

function partyWarnings(
    action: CallAction,
    nonce: number,
    { recipientKind, transfers }: Simulated,
    state: SendState,
): Warning[] {
    const [payment] = paymentsIn(action);
    // An address without code ignores the data, so a call to it is a plain payment.
    const isPayment =
        action.type === "transfer" ||
        (action.type === "call" && recipientKind === "account");
    if (payment && isPayment)
        return [
            ...destinationWarnings(payment, recipientKind, state),
            ...shortfallWarnings(payment, transfers, state),
            ...repeatWarnings(payment, nonce, state),
        ];
    if (action.type === "transfer-from" && action.to !== state.address)
        return destinationWarnings(action, recipientKind, state);

    const isGrant =
        (action.type === "approve" && action.amount !== "0") ||
        (action.type === "approve-all" && action.isApproved);
    if (isGrant) return lookalikeWarnings(action.spender, state.knownAddresses);
    return action.type === "call"
        ? lookalikeWarnings(action.to, state.knownAddresses)
        : [];
}

/** What the phone alone can tell, for a signature that moves tokens without a transaction to simulate. */
export function beneficiaryWarnings(
    beneficiary: Beneficiary,
    facts: AddressFacts,
): Warning[] {
    return "spender" in beneficiary
        ? lookalikeWarnings(beneficiary.spender, facts.knownAddresses)
        : destinationWarnings(beneficiary, "account", facts).filter(
              ({ severe }) => severe,
          );
}

/** Warns about whoever gains from the action, however its call is spelt. */
export function actionWarnings(
    action: CallAction,
    nonce: number,
    simulated: Simulated,
    state: SendState,
): Warning[] {
    return [
        ...partyWarnings(action, nonce, simulated, state),
        ...strayEthWarnings(action),
    ];
}
