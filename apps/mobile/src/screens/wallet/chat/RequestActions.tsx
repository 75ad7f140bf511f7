import { type ReactNode, useState } from "react";

import type { Message } from "@ecmw/store/chats";
import type { Closing, RequestCheck } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { Button, ConfirmDialog } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

const CLOSINGS: Record<
    Closing,
    { label: string; title: string; message: string }
> = {
    declined: {
        label: "Decline",
        title: "Decline this request?",
        message:
            "They see that you declined it, and you can no longer pay it from here.",
    },
    settled: {
        label: "Mark as settled",
        title: "Mark this request as settled?",
        message:
            "For one that you were paid for in another way. You both see it as settled, and it can no longer be paid.",
    },
    withdrawn: {
        label: "Withdraw",
        title: "Withdraw this request?",
        message:
            "It can no longer be paid. A payment that is already under way still arrives.",
    },
};

interface Props {
    message: Message;
    own: boolean;
    check: RequestCheck;
    /** The contact shares an address. */
    canPay: boolean;
}

function closingsFor({ due, state }: RequestCheck, own: boolean): Closing[] {
    if (!own) return due > 0n ? ["declined"] : [];
    if (state === "declined") return ["settled"];
    return due > 0n || state === "unseen" ? ["settled", "withdrawn"] : [];
}

export function RequestActions({
    message,
    own,
    check,
    canPay,
}: Props): ReactNode {
    const { chatPayments } = useAccount();
    const navigation = useAppNavigation();
    const [question, setQuestion] = useState<Closing>();
    const { due, received, request } = check;

    return (
        <>
            {!own && canPay && due > 0n && (
                <Button
                    compact
                    label={received > 0n ? "Pay the rest" : "Pay"}
                    onPress={() =>
                        navigation.navigate("Send", {
                            contactKey: message.conversationId,
                            request: {
                                id: message.id,
                                asset: request.asset,
                                amount: String(due),
                            },
                        })
                    }
                />
            )}
            {closingsFor(check, own).map((closing) => (
                <Button
                    compact
                    key={closing}
                    kind="secondary"
                    label={CLOSINGS[closing].label}
                    onPress={() => setQuestion(closing)}
                />
            ))}
            {question && (
                <ConfirmDialog
                    confirmLabel="Confirm"
                    message={CLOSINGS[question].message}
                    onClose={() => setQuestion(undefined)}
                    onConfirm={() =>
                        chatPayments.closeRequest(message, question)
                    }
                    title={CLOSINGS[question].title}
                    visible
                />
            )}
        </>
    );
}
