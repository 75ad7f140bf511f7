import { type ReactNode, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    checkPayment,
    paymentKind,
    recordPaymentClaim,
    selectWallet,
} from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Text } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { AmountCard } from "../../wallet/chat/AmountCard";
import { paymentStatus } from "../../wallet/chat/paymentStatus";
import { useWalletWatch } from "../../wallet/hooks/useWallet";

function PaymentBody({ message, own }: BodyProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const wallet = useAppSelector(selectWallet);
    const check = checkPayment(message, wallet.claims);
    const { detail, ...status } = paymentStatus(check);
    const hash =
        check.claim?.mined?.hash ?? (own ? check.claim?.hash : undefined);
    // A stranger must not be able to make the app show the server its address.
    const isFromContact = message.conversationId in wallet.payees;
    useWalletWatch(
        isFromContact &&
            (check.state === "unseen" || check.state === "confirming"),
    );
    // The app may have locked between saving the message and saving its claim.
    useEffect(() => dispatch(recordPaymentClaim(message)), [dispatch, message]);

    return (
        <AmountCard
            status={status}
            sum={paymentKind.read(message)}
            title={own ? "Your payment" : "Payment to you"}
            wallet={wallet}
        >
            {detail !== undefined && (
                <Text color="secondary" variant="caption">
                    {detail}
                </Text>
            )}
            {hash !== undefined && (
                <Button
                    compact
                    kind="secondary"
                    label="Show transaction"
                    onPress={() => navigation.navigate("Transaction", { hash })}
                />
            )}
        </AmountCard>
    );
}

/** A claim is checked against a contact's proven address. A channel has none, so it must never show this card. */
export const paymentView: KindView = {
    name: paymentKind.name,
    directOnly: true,
    message: { Body: PaymentBody, Caption: null },
};
