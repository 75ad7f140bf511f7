import { type ReactNode, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    notePayment,
    paymentKind,
    selectWallet,
    verdictOnPayment,
} from "@ecmw/store/wallet";

import type { BodyProps } from "./types";

import { Button, Text } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useWalletWatch } from "../hooks/useWallet";
import { SumCard } from "./SumCard";
import { verdictStatus } from "./verdictStatus";

export function PaymentBody({ message, own }: BodyProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const wallet = useAppSelector(selectWallet);
    const verdict = verdictOnPayment(message, wallet.claims);
    const { detail, ...status } = verdictStatus(verdict);
    const hash =
        verdict.claim?.mined?.hash ?? (own ? verdict.claim?.hash : undefined);
    // A stranger must not be able to make the app show the server its address.
    const isFromContact = message.conversationId in wallet.payees;
    useWalletWatch(
        isFromContact &&
            (verdict.state === "unseen" || verdict.state === "confirming"),
    );
    // The app may have locked between saving the message and saving its claim.
    useEffect(() => dispatch(notePayment(message)), [dispatch, message]);

    return (
        <SumCard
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
        </SumCard>
    );
}
