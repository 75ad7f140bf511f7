import { type ReactNode, useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type Consent,
    ETH,
    findAsset,
    formatAddress,
    parseAmount,
    parsePayee,
    type PreparedTransaction,
    prepareTransfer,
    sendTransaction,
    spendingOf,
    writeAmount,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, LoadingState, Screen } from "../../components";
import { readField } from "../../lib/readField";
import { useLiveAnswer } from "./hooks/useLiveAnswer";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import { ConnectivityNotice, isCutOff } from "./parts/ConnectivityNotice";
import { RecipientField } from "./parts/RecipientField";
import { TransactionReview } from "./parts/TransactionReview";
import { UnknownTokenNotice } from "./parts/UnknownTokenNotice";

/** A link that arrives while the form is open starts a new form. */
export function SendScreen(props: ScreenProps<"Send">): ReactNode {
    return <SendForm key={JSON.stringify(props.route.params)} {...props} />;
}

function SendForm({ navigation, route }: ScreenProps<"Send">): ReactNode {
    const dispatch = useAppDispatch();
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

    const payee = readField(typedRecipient, (text) =>
        parsePayee(text, wallet.network),
    );
    const to = payee.value?.address;
    const asked = request ?? payee.value;
    const assetId = asked?.asset ?? chosenAsset;
    const asset = findAsset(wallet, assetId);
    const typed = readField(typedAmount, (text) =>
        parseAmount(text, asset ?? ETH),
    );
    const amount = asked?.amount
        ? BigInt(asked.amount)
        : wantsMax
          ? "max"
          : typed.value;
    const question =
        asset && to && amount && !isCutOff(wallet)
            ? ([asset.id, to, amount] as const)
            : undefined;
    const prepared = useLiveAnswer(
        question,
        () => question && dispatch(prepareTransfer(...question)),
    );
    const settled =
        asked?.amount ??
        (prepared.value && spendingOf(prepared.value.action, assetId));
    const isTyped = !asked?.amount && !wantsMax;

    async function sign(
        shown: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        const inChat =
            contactKey !== undefined &&
            (request !== undefined || to === contactAddress);
        const hash = await dispatch(
            sendTransaction(
                shown,
                consent,
                inChat ? { contactKey, requestId: request?.id } : undefined,
            ),
        );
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
                        locked={asked?.asset !== undefined}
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
                        locked={asked?.amount !== undefined}
                        onChange={(text) => {
                            setWantsMax(false);
                            setTypedAmount(text);
                        }}
                        onMax={() => setWantsMax(true)}
                        unit={asset.symbol}
                        value={
                            isTyped
                                ? typedAmount
                                : settled
                                  ? writeAmount(settled, asset.decimals)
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
