import type { WalletParams } from "../../navigation/params";
import type { TabRoutes } from "../../navigation/types";

import { AccountsScreen } from "./accounts/AccountsScreen";
import { SavedAddressesScreen } from "./addressBook/SavedAddressesScreen";
import { AddTokenScreen } from "./AddTokenScreen";
import { AllowancesScreen } from "./allowances/AllowancesScreen";
import { RevokeScreen } from "./allowances/RevokeScreen";
import { SiteAllowancesScreen } from "./allowances/SiteAllowancesScreen";
import { BuyScreen } from "./BuyScreen";
import { HistoryScreen } from "./HistoryScreen";
import { OrderScreen } from "./OrderScreen";
import { ReceiveScreen } from "./ReceiveScreen";
import { ReplaceScreen } from "./ReplaceScreen";
import { RequestPaymentScreen } from "./RequestPaymentScreen";
import { SellScreen } from "./SellScreen";
import { SendScreen } from "./SendScreen";
import { WalletServerScreen } from "./server/WalletServerScreen";
import { SwapScreen } from "./SwapScreen";
import { TransactionScreen } from "./TransactionScreen";
import { WalletScreen } from "./WalletScreen";

export const walletRoutes: TabRoutes<WalletParams> = {
    Tab: WalletScreen,
    screens: {
        Accounts: AccountsScreen,
        AddToken: AddTokenScreen,
        Allowances: AllowancesScreen,
        Buy: BuyScreen,
        History: HistoryScreen,
        Order: OrderScreen,
        Receive: ReceiveScreen,
        Replace: ReplaceScreen,
        RequestPayment: RequestPaymentScreen,
        Revoke: RevokeScreen,
        SavedAddresses: SavedAddressesScreen,
        Sell: SellScreen,
        Send: SendScreen,
        SiteAllowances: SiteAllowancesScreen,
        Swap: SwapScreen,
        Transaction: TransactionScreen,
        WalletServer: WalletServerScreen,
    },
    resolveLink: (url) =>
        /^ethereum:/i.test(url)
            ? { name: "Send", params: { recipient: url } }
            : undefined,
};
