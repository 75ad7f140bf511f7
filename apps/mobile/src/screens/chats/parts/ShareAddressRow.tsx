import type { ReactNode } from "react";

import { SwitchRow } from "../../../components";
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
