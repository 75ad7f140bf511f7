import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { SwitchRow } from "../../../components";
import { AccountPicker } from "../../wallet/accounts/AccountPicker";
import { SHARING_WARNING } from "../../wallet/wording";

interface Props {
    value: boolean;
    onChange: (share: boolean) => void;
}

export function ShareAddressRow(props: Props): ReactNode {
    return (
        <SwitchRow
            icon="wallet-outline"
            subtitle={SHARING_WARNING}
            title="Share my wallet address"
            {...props}
        />
    );
}

interface NewContactProps extends Props {
    /** Undefined until the person chooses one. */
    account: string | undefined;
    onAccountChange: (address: string) => void;
}

/** For someone who is about to become a contact, so that the account is chosen before any address is given. */
export function NewContactAddressRows({
    account,
    onAccountChange,
    ...sharing
}: NewContactProps): ReactNode {
    const [first] = useAppSelector(selectWallet).accounts;
    return (
        <>
            <ShareAddressRow {...sharing} />
            {sharing.value && first && (
                <AccountPicker
                    label="Account for this contact"
                    onChange={onAccountChange}
                    value={account ?? first.address}
                />
            )}
        </>
    );
}
