import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

export function WalletServerRow(): ReactNode {
    const navigation = useAppNavigation();
    const { isSeparate, url } = useAppSelector(
        (state) => selectWallet(state).server,
    );
    return (
        <Row
            icon="wallet-outline"
            onPress={() => navigation.navigate("WalletServer")}
            subtitle={isSeparate ? new URL(url).host : "The same as for chats"}
            title="Wallet server"
        />
    );
}
