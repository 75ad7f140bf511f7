import type { Message } from "@ecmw/client/conversations";
import type {
    AllowanceKey,
    Consent,
    PreparedTransaction,
    Wallet,
} from "@ecmw/client/wallet";

import { type Account, InputError } from "@ecmw/client";

import { command } from "../shared/command.ts";

/** Runs in the background, where a lock ends it without an error. */
export const recordPaymentClaim = command(({ account }, message: Message) =>
    account.tasks.run(() => account.chatPayments.recordClaim(message)),
);

function walletOf({ wallets }: Account, address: string): Wallet {
    const wallet = wallets.find(address);
    if (!wallet) throw new InputError("That is not one of your accounts.");
    return wallet;
}

/** Keeps these accounts up to date, whichever is selected. Returns an unsubscribe function. */
export const watchAccounts = command(({ account }, addresses: string[]) => {
    const stops = addresses.map((address) =>
        account.wallets.find(address)?.watch(),
    );
    return () => stops.forEach((stop) => stop?.());
});

export const prepareTransfer = command(
    (
        { account },
        {
            amount,
            assetId,
            from,
            to,
        }: {
            from: string;
            assetId: string;
            to: string;
            amount: "max" | bigint;
        },
    ) => {
        const { builder } = walletOf(account, from);
        return amount === "max"
            ? builder.transferAll(assetId, to)
            : builder.transfer(assetId, to, amount);
    },
);

export const sendFrom = command(
    (
        { account },
        from: string,
        prepared: PreparedTransaction,
        consent: Consent,
    ) => walletOf(account, from).send(prepared, consent),
);

export const refreshAllowances = command(({ account }, address: string) =>
    walletOf(account, address).allowances.refresh(),
);

export const loadOlderAllowances = command(({ account }, address: string) =>
    walletOf(account, address).allowances.loadOlder(),
);

export const prepareRevocation = command(
    ({ account }, address: string, key: AllowanceKey) =>
        walletOf(account, address).allowances.prepareRevocation(key),
);
