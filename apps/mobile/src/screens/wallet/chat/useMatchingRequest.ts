import { useState } from "react";

import type { Message } from "@ecmw/store/chats";

import { useAccount, useAppSelector } from "@ecmw/store";
import { checkPaymentRequest, selectWallet } from "@ecmw/store/wallet";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

/** The contact's oldest request on which exactly this amount is due. */
export function useMatchingRequest(
    contactKey: string | undefined,
    assetId: string,
    amount: bigint | undefined,
): Message | undefined {
    const { chatPayments } = useAccount();
    const { claims, network } = useAppSelector(selectWallet);
    const [requests, setRequests] = useState<Message[]>([]);
    useDebouncedEffect(
        contactKey && amount ? [contactKey, amount] : undefined,
        0,
        (signal) => {
            if (contactKey)
                chatPayments.openRequests(contactKey).then(
                    (found) => signal.aborted || setRequests(found.reverse()),
                    // The app has locked, and this screen goes with it.
                    () => undefined,
                );
            return undefined;
        },
    );
    return requests.find((message) => {
        const check = checkPaymentRequest(message, claims);
        return (
            message.conversationId === contactKey &&
            check?.request.chainId === network.chainId &&
            check.request.asset === assetId &&
            check.due === amount
        );
    });
}
