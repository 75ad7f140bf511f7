// A dapp on RainbowKit, which lists only the wallets named here on a phone.
import {
    ConnectButton,
    connectorsForWallets,
    RainbowKitProvider,
} from "@rainbow-me/rainbowkit";
import { metaMaskWallet } from "@rainbow-me/rainbowkit/wallets";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createElement } from "react";
import { createRoot } from "react-dom/client";
import { custom } from "viem";
import { anvil } from "viem/chains";
import { createConfig, useAccount, useSignMessage, WagmiProvider } from "wagmi";

const config = createConfig({
    chains: [anvil],
    connectors: connectorsForWallets(
        [{ groupName: "Wallets", wallets: [metaMaskWallet] }],
        { appName: "Test", projectId: "unused" },
    ),
    transports: { [anvil.id]: custom(window.ethereum) },
});

function Page() {
    const { address } = useAccount();
    const { data, signMessage } = useSignMessage();
    return createElement(
        "main",
        null,
        createElement(ConnectButton),
        createElement("p", { id: "account" }, address),
        createElement(
            "button",
            { onClick: () => signMessage({ message: "Hello" }) },
            "Sign",
        ),
        createElement("p", { id: "signature" }, data),
    );
}

createRoot(document.body.appendChild(document.createElement("div"))).render(
    createElement(
        WagmiProvider,
        { config },
        createElement(
            QueryClientProvider,
            { client: new QueryClient() },
            createElement(RainbowKitProvider, null, createElement(Page)),
        ),
    ),
);
