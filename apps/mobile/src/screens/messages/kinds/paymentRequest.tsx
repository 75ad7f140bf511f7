import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import {
    checkPaymentRequest,
    paymentRequestKind,
    selectWallet,
} from "@ecmw/store/wallet";

import type { BodyProps, KindView } from "../kindView";

import { Text } from "../../../components";
import { AmountCard } from "../../wallet/chat/AmountCard";
import { requestStatus } from "../../wallet/chat/paymentStatus";
import { RequestActions } from "../../wallet/chat/RequestActions";
import { useClaims } from "../../wallet/chat/useClaims";

function PaymentRequestBody({ message, own }: BodyProps): ReactNode {
    const selected = useAppSelector(selectWallet);
    const check = checkPaymentRequest(message, selected.claims);
    const contact = selected.payees[message.conversationId];
    useClaims(message, check?.payments ?? []);
    if (!check)
        return <Text color="secondary">This request cannot be read.</Text>;

    return (
        <AmountCard
            statusIn={(asset) => requestStatus(check, !own, asset)}
            sum={check.request}
            title={own ? "Your request" : "Payment request"}
            wallet={(contact && selected.views[contact.account]) ?? selected}
        >
            {/* The list reuses its rows, and an open question must not pass to another request. */}
            {contact && (
                <RequestActions
                    canPay={contact.address !== null}
                    check={check}
                    key={message.id}
                    message={message}
                    own={own}
                />
            )}
            {!own && check.due > 0n && !contact?.address && (
                <Text color="secondary" variant="caption">
                    Only a contact who shares an address with you can be paid.
                </Text>
            )}
        </AmountCard>
    );
}

export const paymentRequestView: KindView = {
    name: paymentRequestKind.name,
    directOnly: true,
    message: { Body: PaymentRequestBody, Caption: null },
};
