import { useEffect } from "react";

import type { Message } from "@ecmw/store/chats";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    type CheckedClaim,
    recordPaymentClaim,
    selectWallet,
} from "@ecmw/store/wallet";

import { useAccountsWatch } from "../hooks/useAccountsWatch";

/** Follows the claims that a bubble shows on the chain, until they are final. */
export function useClaims(message: Message, claims: CheckedClaim[]): void {
    const dispatch = useAppDispatch();
    const { payees } = useAppSelector(selectWallet);
    // A stranger must not be able to make the app show the server its address.
    const open =
        message.conversationId in payees
            ? claims.filter(({ isFinal }) => !isFinal)
            : [];
    useAccountsWatch(open.map(({ account }) => account));
    // The app may have locked between copying the message from elsewhere and saving its claims.
    useEffect(() => dispatch(recordPaymentClaim(message)), [dispatch, message]);
}
