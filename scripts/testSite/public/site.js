// An ordinary dapp: it finds a wallet by EIP-6963 and speaks only EIP-1193.
const STRANGER = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const APPROVE = "0x095ea7b3";
const SWAP_EXACT_ETH_FOR_TOKENS = "0x7ff36ab5";

const show = (id, text) => (document.getElementById(id).textContent = text);
const showAccount = ([account]) => show("account", account ?? "Not connected");
const hex = (number) => `0x${number.toString(16)}`;
const words = (...values) =>
    values
        .map((value) => BigInt(value).toString(16).padStart(64, "0"))
        .join("");
const inAnHour = () => Math.floor(Date.now() / 1000) + 3600;
const loadNetwork = async () => (await fetch("network.json")).json();

let wallet;
const ask = (method, ...params) => wallet.request({ method, params });
const connect = async () => (await ask("eth_requestAccounts"))[0];
const transact = (from, call) => ask("eth_sendTransaction", { from, ...call });

async function signIn(domain) {
    const account = await connect();
    const lines = [
        `${domain} wants you to sign in with your Ethereum account:`,
        account,
        "",
        "Sign in to the test site.",
        "",
        `URI: ${location.protocol}//${domain}`,
        "Version: 1",
        `Chain ID: ${Number(await ask("eth_chainId"))}`,
        `Nonce: ${crypto.randomUUID().slice(0, 8)}`,
        `Issued At: ${new Date().toISOString()}`,
    ];
    return ask("personal_sign", lines.join("\n"), account);
}

const actions = {
    connect,
    disconnect: () => ask("wallet_revokePermissions", { eth_accounts: {} }),
    message: async () =>
        ask("personal_sign", "Hello from the test site", await connect()),
    signIn: () => signIn(location.host),
    foreignSignIn: () => signIn("bank.example"),
    async permit() {
        const owner = await connect();
        const { chainId, tokens } = await loadNetwork();
        const typedData = {
            types: {
                Permit: [
                    { name: "owner", type: "address" },
                    { name: "spender", type: "address" },
                    { name: "value", type: "uint256" },
                    { name: "nonce", type: "uint256" },
                    { name: "deadline", type: "uint256" },
                ],
            },
            primaryType: "Permit",
            domain: {
                name: tokens[0].name,
                version: "1",
                chainId,
                verifyingContract: tokens[0].contract,
            },
            message: {
                owner,
                spender: STRANGER,
                value: String(2n ** 256n - 1n),
                nonce: 0,
                deadline: inAnHour(),
            },
        };
        return ask("eth_signTypedData_v4", owner, JSON.stringify(typedData));
    },
    send: async () =>
        transact(await connect(), { to: STRANGER, value: hex(10n ** 15n) }),
    async swap() {
        const owner = await connect();
        const { swap, tokens } = await loadNetwork();
        const path = words(2, swap.wrappedEth, tokens[0].contract);
        return transact(owner, {
            to: swap.router,
            value: hex(10n ** 16n),
            data: `${SWAP_EXACT_ETH_FOR_TOKENS}${words(1, 128, owner, inAnHour())}${path}`,
        });
    },
    async approve() {
        const [token] = (await loadNetwork()).tokens;
        return transact(await connect(), {
            to: token.contract,
            data: APPROVE + words(STRANGER, 25 * 10 ** token.decimals),
        });
    },
    async watch() {
        const { swap } = await loadNetwork();
        return wallet.request({
            method: "wallet_watchAsset",
            params: { type: "ERC20", options: { address: swap.wrappedEth } },
        });
    },
};

for (const [id, action] of Object.entries(actions)) {
    document.getElementById(id).addEventListener("click", async () => {
        if (!wallet) return show("result", "Open this site in the app.");
        show("result", "Waiting for the wallet…");
        try {
            show("result", String((await action()) ?? "Done"));
        } catch (error) {
            show("result", `Error ${error.code}: ${error.message}`);
        }
    });
}

addEventListener("eip6963:announceProvider", ({ detail }) => {
    if (wallet) return;
    wallet = detail.provider;
    wallet.on("accountsChanged", showAccount);
    ask("eth_accounts").then(showAccount);
});
dispatchEvent(new Event("eip6963:requestProvider"));

// Shows whether the browser kept this site's data since it was last closed.
localStorage.visits = Number(localStorage.visits ?? 0) + 1;
show("visits", localStorage.visits);
