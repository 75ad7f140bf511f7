import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import {
    checkPaymentRequest,
    paymentRequestKind,
    selectWallet,
} from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Button, Text } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { AmountCard } from "../../wallet/chat/AmountCard";
import { paymentStatus } from "../../wallet/chat/paymentStatus";
import { useWalletWatch } from "../../wallet/hooks/useWallet";

function PaymentRequestBody({ message, own }: BodyProps): ReactNode {
    const navigation = useAppNavigation();
    const wallet = useAppSelector(selectWallet);
    const sum = paymentRequestKind.read(message);
    const check = checkPaymentRequest(message, wallet.claims);
    const contactKey = message.conversationId;
    useWalletWatch(check !== undefined && check.state !== "paid");

    return (
        <AmountCard
            status={
                check
                    ? paymentStatus(check)
                    : { label: "Unpaid", color: "muted" }
            }
            sum={sum}
            title={own ? "Your request" : "Payment request"}
            wallet={wallet}
        >
            {sum &&
                !own &&
                !check &&
                (wallet.payees[contactKey]?.address ? (
                    <Button
                        compact
                        label="Pay"
                        onPress={() =>
                            navigation.navigate("Send", {
                                contactKey,
                                request: {
                                    id: message.id,
                                    asset: sum.asset,
                                    amount: sum.amount,
                                },
                            })
                        }
                    />
                ) : (
                    <Text color="secondary" variant="caption">
                        Only a contact who shares an address with you can be
                        paid.
                    </Text>
                ))}
        </AmountCard>
    );
}

export const paymentRequestView: KindView = {
    name: paymentRequestKind.name,
    directOnly: true,
    message: { Body: PaymentRequestBody, Caption: null },
};
