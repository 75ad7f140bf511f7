import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { Screen, Text } from "../../../components";
import { AccountPicker } from "../accounts/AccountPicker";
import { ConnectivityNotice } from "../parts/ConnectivityNotice";
import { AllowanceList } from "./AllowanceList";

export function AllowancesScreen(): ReactNode {
    const selected = useAppSelector(selectWallet);
    const [address, setAddress] = useState(selected.address);
    const wallet = selected.views[address] ?? selected;
    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            title="Allowances"
        >
            <Text color="secondary">
                A spender can take tokens up to its allowance at any time,
                without asking you.
            </Text>
            <AccountPicker onChange={setAddress} value={address} />
            <AllowanceList key={address} wallet={wallet} />
        </Screen>
    );
}
