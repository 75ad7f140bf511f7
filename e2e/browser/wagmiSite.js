// A dapp on wagmi, which finds the wallet by EIP-6963 alone. The test calls these from the page.
import {
    connect,
    createConfig,
    disconnect,
    getConnection,
    sendTransaction,
    signMessage,
    signTypedData,
    switchChain,
    waitForTransactionReceipt,
} from "@wagmi/core";
import { custom } from "viem";
import { anvil, mainnet } from "viem/chains";

const throughWallet = custom(window.ethereum);
const config = createConfig({
    chains: [anvil, mainnet],
    pollingInterval: 100,
    transports: { [anvil.id]: throughWallet, [mainnet.id]: throughWallet },
});

window.dapp = {
    wallets: () => config.connectors.map(({ id, name }) => ({ id, name })),
    status: () => getConnection(config).status,
    connect: () => connect(config, { connector: config.connectors[0] }),
    disconnect: () => disconnect(config),
    signMessage: (message) => signMessage(config, { message }),
    signTypedData: (typedData) => signTypedData(config, typedData),
    switchChain: (chainId) => switchChain(config, { chainId }),
    async send(call) {
        const hash = await sendTransaction(config, call);
        return (await waitForTransactionReceipt(config, { hash })).status;
    },
};
