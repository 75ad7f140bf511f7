import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { checkPayment, paymentKind, selectWallet } from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Notice } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { AmountCard } from "../../wallet/chat/AmountCard";
import { paymentStatus } from "../../wallet/chat/paymentStatus";
import { useClaims } from "../../wallet/chat/useClaims";

function PaymentBody({ message, own }: BodyProps): ReactNode {
    const { wallets } = useAccount();
    const navigation = useAppNavigation();
    const selected = useAppSelector(selectWallet);
    const check = checkPayment(message, selected.claims);
    const { claim } = check;
    useClaims(message, claim ? [claim] : []);
    const wallet = (claim && selected.views[claim.account]) ?? selected;
    // The latest is the one that can be sped up or cancelled.
    const latest =
        check.state === "unseen" ? claim?.progress?.latestHash : undefined;
    const hash =
        claim?.mined?.hash ?? (own ? (latest ?? claim?.hash) : undefined);
    const show = useAsyncCallback(async (shown: string) => {
        await wallets.select(wallet.address);
        navigation.navigate("Transaction", { hash: shown });
    });

    return (
        <AmountCard
            statusIn={(asset) => paymentStatus(check, asset)}
            sum={paymentKind.read(message)}
            title={own ? "Your payment" : "Payment to you"}
            wallet={wallet}
        >
            {hash !== undefined && (
                <Button
                    compact
                    kind="secondary"
                    label="Show transaction"
                    onPress={() => show.run(hash)}
                />
            )}
            <Notice message={show.error} tone="error" />
        </AmountCard>
    );
}

/** A claim is checked against a contact's proven address. A channel has none, so it must never show this card. */
export const paymentView: KindView = {
    name: paymentKind.name,
    directOnly: true,
    message: { Body: PaymentBody, Caption: null },
};
