import { z } from "zod";

import type { Asking, Method } from "./context.ts";

import { parseParams } from "../providerError.ts";

const ACCOUNTS = "eth_accounts";
const permissionParams = z.tuple([z.object({ [ACCOUNTS]: z.object({}) })]);

function accounts({ account, page }: Asking): string[] {
    return account.browser.connections.accountsOf(page.origin);
}

/** In EIP-2255's shape. */
function permissions({ account, page }: Asking): object[] {
    const granted = account.browser.connections.find(page.origin);
    if (!granted) return [];
    return [
        {
            invoker: page.origin,
            parentCapability: ACCOUNTS,
            caveats: [
                { type: "restrictReturnedAccounts", value: [granted.address] },
            ],
            date: granted.grantedAt,
        },
    ];
}

async function connect({ account, page }: Asking): Promise<void> {
    const { approvals, connections } = account.browser;
    if (connections.find(page.origin)) return;
    const summary = {
        title: "Connect wallet",
        rows: [
            {
                label: "It will see",
                value: account.self.address,
                mono: true,
                note: "Your wallet address, and so its balances and history",
            },
            {
                label: "It can ask you to",
                value: "Sign messages and send transactions, each with your passcode",
            },
            { label: "Network", value: account.config.network.name },
        ],
        warnings: [],
    };
    await approvals.ask(page, "connect", summary, () => ({
        summary,
        carryOut: () => connections.grant(page.origin),
    }));
}

export const accountMethods: Record<string, Method> = {
    eth_accounts: accounts,
    eth_coinbase: (asking) => accounts(asking)[0] ?? null,
    wallet_getPermissions: permissions,
    async eth_requestAccounts(asking) {
        await connect(asking);
        return accounts(asking);
    },
    async wallet_requestPermissions(asking) {
        parseParams(permissionParams, asking.params);
        await connect(asking);
        return permissions(asking);
    },
    async wallet_revokePermissions({ account, page, params }) {
        parseParams(permissionParams, params);
        const { connections } = account.browser;
        if (connections.find(page.origin))
            await connections.revoke(page.origin);
        return null;
    },
};
