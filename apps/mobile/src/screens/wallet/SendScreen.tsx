import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    type Consent,
    ETH,
    findAsset,
    formatAddress,
    parseAmount,
    parsePayee,
    type PreparedTransaction,
    spendingOf,
    writeAmount,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, LoadingState, Screen } from "../../components";
import { parseField } from "../../lib/parseField";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import {
    ConnectivityNotice,
    isChainUnreachable,
} from "./parts/ConnectivityNotice";
import { RecipientField } from "./parts/RecipientField";
import { TransactionReview } from "./parts/TransactionReview";
import { UnknownTokenNotice } from "./parts/UnknownTokenNotice";

/** A link that arrives while the form is open starts a new form. */
export function SendScreen(props: ScreenProps<"Send">): ReactNode {
    return <SendForm key={JSON.stringify(props.route.params)} {...props} />;
}

function SendForm({ navigation, route }: ScreenProps<"Send">): ReactNode {
    const account = useAccount();
    const wallet = useWallet();
    const {
        asset: firstAsset = ETH.id,
        contactKey,
        recipient,
        request,
    } = route.params ?? {};
    const contactAddress =
        contactKey === undefined
            ? undefined
            : wallet.payees[contactKey]?.address;
    const [typedRecipient, setTypedRecipient] = useState(
        contactAddress ? formatAddress(contactAddress) : (recipient ?? ""),
    );
    const [chosenAsset, setChosenAsset] = useState(firstAsset);
    const [typedAmount, setTypedAmount] = useState("");
    const [wantsMax, setWantsMax] = useState(false);

    const payee = parseField(typedRecipient, (text) =>
        parsePayee(text, wallet.network),
    );
    const to = payee.value?.address;
    const requested = request ?? payee.value;
    const assetId = requested?.asset ?? chosenAsset;
    const asset = findAsset(wallet, assetId);
    const typed = parseField(typedAmount, (text) =>
        parseAmount(text, asset ?? ETH),
    );
    const amount = requested?.amount
        ? BigInt(requested.amount)
        : wantsMax
          ? "max"
          : typed.value;
    const transfer =
        asset && to && amount && !isChainUnreachable(wallet)
            ? ({ assetId: asset.id, to, amount } as const)
            : undefined;
    const prepared = usePolledQuery(transfer && Object.values(transfer), () => {
        if (!transfer) return undefined;
        const { builder } = account.wallet;
        return transfer.amount === "max"
            ? builder.transferAll(transfer.assetId, transfer.to)
            : builder.transfer(transfer.assetId, transfer.to, transfer.amount);
    });
    const finalAmount =
        requested?.amount ??
        (prepared.value && spendingOf(prepared.value.action, assetId));
    const isTyped = !requested?.amount && !wantsMax;

    async function sign(
        reviewed: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        const inChat =
            contactKey !== undefined &&
            (request !== undefined || to === contactAddress);
        const hash = await (inChat
            ? account.chatPayments.pay(reviewed, consent, {
                  contactKey,
                  requestId: request?.id,
              })
            : account.wallet.send(reviewed, consent));
        navigation.replace("Transaction", { hash });
    }

    return (
        <Screen
            actions={
                contactKey !== undefined &&
                !request && (
                    <Button
                        compact
                        kind="quiet"
                        label="Request instead"
                        onPress={() =>
                            navigation.replace("RequestPayment", { contactKey })
                        }
                    />
                )
            }
            banner={<ConnectivityNotice wallet={wallet} />}
            footer={
                <ConfirmTransaction
                    onSign={sign}
                    prepared={prepared.value}
                    wallet={wallet}
                />
            }
            title="Send"
        >
            <RecipientField
                error={payee.error}
                locked={request !== undefined}
                name={to && wallet.names[to]}
                onChange={setTypedRecipient}
                value={typedRecipient}
            />
            {asset ? (
                <>
                    <AssetPicker
                        holdings={wallet.holdings}
                        locked={requested?.asset !== undefined}
                        onSelect={setChosenAsset}
                        selected={asset}
                    />
                    <AmountField
                        error={
                            (isTyped ? typed.error : undefined) ??
                            prepared.error
                        }
                        hint={
                            wantsMax && !to
                                ? "Enter the recipient first. The fee depends on it."
                                : undefined
                        }
                        locked={requested?.amount !== undefined}
                        onChange={(text) => {
                            setWantsMax(false);
                            setTypedAmount(text);
                        }}
                        onMax={() => setWantsMax(true)}
                        unit={asset.symbol}
                        value={
                            isTyped
                                ? typedAmount
                                : finalAmount
                                  ? writeAmount(finalAmount, asset.decimals)
                                  : ""
                        }
                    />
                </>
            ) : (
                <UnknownTokenNotice contract={assetId} />
            )}
            {prepared.isLoading && <LoadingState label="Working out the fee" />}
            {prepared.value && (
                <TransactionReview prepared={prepared.value} wallet={wallet} />
            )}
        </Screen>
    );
}
