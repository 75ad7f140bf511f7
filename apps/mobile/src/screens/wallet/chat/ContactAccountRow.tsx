import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { Notice } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { AccountPicker } from "../accounts/AccountPicker";

interface Props {
    contactKey: string;
}

/** Chooses the account that a contact is given, pays into and is paid from. */
export function ContactAccountRow({ contactKey }: Props): ReactNode {
    const { chatPayments } = useAccount();
    const contact = useAppSelector(selectWallet).payees[contactKey];
    const choose = useAsyncCallback((address: string) =>
        chatPayments.setAccount(contactKey, address),
    );
    return (
        contact && (
            <>
                <AccountPicker
                    label="Account for this contact"
                    onChange={choose.run}
                    value={contact.account}
                />
                <Notice message={choose.error} tone="error" />
            </>
        )
    );
}
