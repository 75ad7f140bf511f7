import { z } from "zod";

import type { ProviderMethod, ProviderRequest } from "./context.ts";

import { parseParams } from "../providerError.ts";

const ACCOUNTS = "eth_accounts";
const permissionParams = z.tuple([z.object({ [ACCOUNTS]: z.object({}) })]);

function accounts({ connections, page }: ProviderRequest): string[] {
    return connections.accountsOf(page.origin);
}

/** In EIP-2255's shape. */
function permissions({ connections, page }: ProviderRequest): object[] {
    const granted = connections.find(page.origin);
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

async function connect({
    approvals,
    connections,
    page,
    wallet,
}: ProviderRequest): Promise<void> {
    if (connections.find(page.origin)) return;
    const summary = {
        title: "Connect wallet",
        rows: [
            {
                label: "It will see",
                value: "This account's address, and so its balances and history",
            },
            {
                label: "It can ask you to",
                value: "Sign messages and send transactions, each with your passcode",
            },
            { label: "Network", value: wallet.network.name },
        ],
        warnings: [],
    };
    await approvals.add(page, "connect", summary, () => ({
        summary,
        execute: ({ account }) => connections.grant(page.origin, account),
    }));
}

export const accountMethods: Record<string, ProviderMethod> = {
    eth_accounts: accounts,
    eth_coinbase: (request) => accounts(request)[0] ?? null,
    wallet_getPermissions: permissions,
    async eth_requestAccounts(request) {
        await connect(request);
        return accounts(request);
    },
    async wallet_requestPermissions(request) {
        parseParams(permissionParams, request.params);
        await connect(request);
        return permissions(request);
    },
    async wallet_revokePermissions({ connections, page, params }) {
        parseParams(permissionParams, params);

        if (connections.find(page.origin))
            await connections.revoke(page.origin);
        return null;
    },
};
