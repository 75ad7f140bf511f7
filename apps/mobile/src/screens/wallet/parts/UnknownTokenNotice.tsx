import type { ReactNode } from "react";

import { formatAddress } from "@ecmw/store/wallet";

import { Button, Notice } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

interface Props {
    contract: string;
}

export function UnknownTokenNotice({ contract }: Props): ReactNode {
    const navigation = useAppNavigation();
    return (
        <>
            <Notice
                message={`This is in a token that your wallet does not have. Anyone can make a token, so check its contract:\n${formatAddress(contract)}`}
                tone="warning"
            />
            <Button
                compact
                kind="secondary"
                label="Add token"
                onPress={() =>
                    navigation.navigate("AddToken", {
                        contract: formatAddress(contract),
                    })
                }
            />
        </>
    );
}
