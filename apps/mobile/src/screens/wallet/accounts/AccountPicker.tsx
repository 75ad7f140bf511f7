import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { ChoiceSheet, Icon, Row, singleTap } from "../../../components";
import { describeAccount } from "./describeAccount";

interface Props {
    /** What the account is chosen for. */
    label?: string | undefined;
    /** The chosen account's address. */
    value: string;
    onChange: (address: string) => void;
}

/** Shows nothing while there is only one account. */
export function AccountPicker({
    label = "Account",
    value,
    onChange,
}: Props): ReactNode {
    const { accounts, currency } = useAppSelector(selectWallet);
    const [isOpen, setIsOpen] = useState(false);
    const chosen = accounts.find(
        ({ address }) => address === value.toLowerCase(),
    );
    if (accounts.length < 2) return null;
    return (
        <>
            <Row
                icon="wallet-outline"
                onPress={singleTap(() => setIsOpen(true))}
                subtitle={chosen?.name}
                title={label}
                trailing={<Icon color="muted" name="chevron-down" size={16} />}
            />
            <ChoiceSheet
                choices={accounts.map((account) => ({
                    value: account.address,
                    title: account.name,
                    subtitle: describeAccount(account, currency),
                }))}
                onClose={singleTap(() => setIsOpen(false))}
                onSelect={onChange}
                selected={chosen?.address}
                title="Choose an account"
                visible={isOpen}
            />
        </>
    );
}
