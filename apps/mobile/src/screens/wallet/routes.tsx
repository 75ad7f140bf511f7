import type { TabRoutes } from "../../navigation/types";

import { EmptyState, Screen } from "../../components";

export interface WalletParams {
    Send: { recipient?: string; contactKey?: string } | undefined;
}

export const walletRoutes: TabRoutes<WalletParams> = {
    Tab: () => (
        <Screen title="Wallet">
            <EmptyState icon="wallet-outline" message="No assets yet." />
        </Screen>
    ),
    screens: { Send: () => <Screen title="Send">{null}</Screen> },
};
