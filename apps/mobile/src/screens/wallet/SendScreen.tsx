import { type ReactNode, useState } from "react";

import { useAccount, useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    type Consent,
    ETH,
    findAsset,
    formatAddress,
    parsePayee,
    type PreparedTransaction,
    prepareTransfer,
    selectWallet,
    sendFrom,
    spendingOf,
    writeAmount,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, LoadingState, Screen } from "../../components";
import { parseField } from "../../lib/parseField";
import { AccountPicker } from "./accounts/AccountPicker";
import { useChatPayee } from "./chat/useChatPayee";
import { useAccountsWatch } from "./hooks/useAccountsWatch";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useTypedAmount } from "./hooks/useTypedAmount";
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
    const { chatPayments, wallets } = useAccount();
    const dispatch = useAppDispatch();
    const selected = useAppSelector(selectWallet);
    const {
        asset: firstAsset = ETH.id,
        contactKey,
        recipient,
        request,
    } = route.params ?? {};
    const contact =
        contactKey === undefined ? undefined : selected.payees[contactKey];
    const [chosenAccount, setChosenAccount] = useState(
        contact?.account ?? selected.address,
    );
    const wallet = selected.views[chosenAccount] ?? selected;
    const from = wallet.address;
    useAccountsWatch([from]);

    const [entered, setEntered] = useState({
        text: contact?.address
            ? formatAddress(contact.address)
            : (recipient ?? ""),
        chosenKey: contactKey,
    });
    const [chosenAsset, setChosenAsset] = useState(firstAsset);
    const [wantsMax, setWantsMax] = useState(false);

    const parsed = parseField(entered.text, (text) =>
        parsePayee(text, wallet.network),
    );
    const to = parsed.value?.address;
    const requested = request ?? parsed.value;
    const assetId = requested?.asset ?? chosenAsset;
    const asset = findAsset(wallet, assetId);
    const typed = useTypedAmount(asset ?? ETH, wallet);
    const amount = requested?.amount
        ? BigInt(requested.amount)
        : wantsMax
          ? "max"
          : typed.amount;
    const transfer =
        asset && to && amount && !isChainUnreachable(wallet)
            ? ({ from, assetId, to, amount } as const)
            : undefined;
    const prepared = usePolledQuery(
        transfer && Object.values(transfer),
        () => transfer && dispatch(prepareTransfer(transfer)),
    );
    const finalAmount =
        amount === "max"
            ? prepared.value && spendingOf(prepared.value.action, assetId)
            : amount;
    const isTyped = !requested?.amount && !wantsMax;
    const { payee, rows } = useChatPayee({
        from,
        to,
        assetId,
        amount: finalAmount,
        chosenKey: entered.chosenKey,
        requestId: request?.id,
    });

    async function sign(
        reviewed: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        const hash = await (payee
            ? chatPayments.pay(reviewed, consent, payee)
            : dispatch(sendFrom(from, reviewed, consent)));
        if (payee && payee.contactKey === contactKey) {
            navigation.goBack();
            return;
        }
        await wallets.select(from);
        navigation.replace("Transaction", { hash });
    }

    return (
        <Screen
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
            <AccountPicker
                label="From"
                onChange={setChosenAccount}
                value={from}
            />
            <RecipientField
                address={to}
                error={parsed.error}
                locked={request !== undefined}
                onChange={(text, chosenKey = contactKey) =>
                    setEntered({ text, chosenKey })
                }
                value={entered.text}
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
                        {...(isTyped
                            ? typed.field
                            : {
                                  unit: asset.symbol,
                                  value: finalAmount
                                      ? writeAmount(finalAmount, asset.decimals)
                                      : "",
                                  hint:
                                      wantsMax && !to
                                          ? "Enter the recipient first. The fee depends on it."
                                          : undefined,
                              })}
                        error={
                            (isTyped ? typed.field.error : undefined) ??
                            prepared.error
                        }
                        locked={requested?.amount !== undefined}
                        onChange={(text) => {
                            setWantsMax(false);
                            typed.field.onChange(text);
                        }}
                        onMax={() => {
                            typed.clear();
                            setWantsMax(true);
                        }}
                    />
                </>
            ) : (
                <UnknownTokenNotice contract={assetId} />
            )}
            {rows}
            {contactKey !== undefined && !amount && (
                <Button
                    kind="secondary"
                    label="Request instead"
                    onPress={() =>
                        navigation.replace("RequestPayment", { contactKey })
                    }
                />
            )}
            {prepared.isLoading && <LoadingState label="Working out the fee" />}
            {prepared.value && (
                <TransactionReview prepared={prepared.value} wallet={wallet} />
            )}
        </Screen>
    );
}
