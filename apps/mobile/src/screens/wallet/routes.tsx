import type { TabRoutes } from "../../navigation/types";

import { AddTokenScreen } from "./AddTokenScreen";
import { BuyScreen } from "./BuyScreen";
import { HistoryScreen } from "./HistoryScreen";
import { OrderScreen } from "./OrderScreen";
import { ReceiveScreen } from "./ReceiveScreen";
import { ReplaceScreen } from "./ReplaceScreen";
import { RequestPaymentScreen } from "./RequestPaymentScreen";
import { SellScreen } from "./SellScreen";
import { SendScreen } from "./SendScreen";
import { SwapScreen } from "./SwapScreen";
import { TransactionScreen } from "./TransactionScreen";
import { WalletScreen } from "./WalletScreen";

export interface WalletParams {
    AddToken: undefined | { contract: string };
    Buy: undefined;
    History: undefined;
    Order: { id: string };
    Receive: undefined;
    Replace: { hash: string; way: "cancel" | "speed-up" };
    RequestPayment: { contactKey: string };
    Sell: undefined;
    Send:
        | undefined
        | {
              /** An address or an EIP-681 request. */
              recipient?: string;
              asset?: string;
              /** The payment then shows in this contact's chat. */
              contactKey?: string;
              /** A request from that chat, which fixes the asset and the amount. */
              request?: { id: string; asset: string; amount: string };
          };
    Swap: undefined;
    Transaction: { hash: string };
}

export const walletRoutes: TabRoutes<WalletParams> = {
    Tab: WalletScreen,
    screens: {
        AddToken: AddTokenScreen,
        Buy: BuyScreen,
        History: HistoryScreen,
        Order: OrderScreen,
        Receive: ReceiveScreen,
        Replace: ReplaceScreen,
        RequestPayment: RequestPaymentScreen,
        Sell: SellScreen,
        Send: SendScreen,
        Swap: SwapScreen,
        Transaction: TransactionScreen,
    },
    resolveLink: (url) =>
        /^ethereum:/i.test(url)
            ? { name: "Send", params: { recipient: url } }
            : undefined,
};
