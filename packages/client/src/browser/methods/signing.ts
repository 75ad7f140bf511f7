import { z } from "zod";

import { signWithWallet } from "@ecmw/crypto/identity";
import { addressSchema } from "@ecmw/wire/chain";

import { withdrawnError } from "../approvals.ts";
import { decodeMessage, type Signable } from "../decode/message.ts";
import { decodeTypedData } from "../decode/typedData.ts";
import { parseParams, ProviderError } from "../providerError.ts";
import {
    type Asking,
    decodeContextOf,
    type Method,
    requireConnection,
    requireOwnAddress,
} from "./context.ts";

const messageParams = z.tuple([z.string(), z.string()]).rest(z.unknown());
const typedDataParams = z.tuple([addressSchema, z.unknown()]);

function askToSign(
    { account, page }: Asking,
    kind: "message" | "typedData",
    { digest, summary }: Signable,
): Promise<unknown> {
    return account.browser.approvals.ask(page, kind, summary, () => ({
        summary,
        carryOut: ({ passcode }, withdrawn) =>
            account.vault.withSeed(passcode, ({ walletKey }) => {
                if (withdrawn.aborted) throw withdrawnError();
                return signWithWallet(walletKey, digest).serialized;
            }),
    }));
}

function signMessage(asking: Asking): Promise<unknown> {
    requireConnection(asking);
    const context = decodeContextOf(asking);
    const [first, second] = parseParams(messageParams, asking.params);
    // Some sites put the address first, and wallets have always let them.
    const isSwapped =
        first.toLowerCase() === context.address &&
        !addressSchema.safeParse(second).success;
    const [data, address] = isSwapped ? [second, first] : [first, second];
    requireOwnAddress(asking, address.toLowerCase());
    return askToSign(asking, "message", decodeMessage(data, context));
}

function signTypedData(asking: Asking): Promise<unknown> {
    requireConnection(asking);
    const [address, data] = parseParams(typedDataParams, asking.params);
    requireOwnAddress(asking, address);
    const signable = decodeTypedData(data, decodeContextOf(asking));
    return askToSign(asking, "typedData", signable);
}

export const signingMethods: Record<string, Method> = {
    personal_sign: signMessage,
    // Whatever version 3 can express, version 4 hashes the same way.
    eth_signTypedData_v3: signTypedData,
    eth_signTypedData_v4: signTypedData,
    eth_sign() {
        throw new ProviderError(
            "unsupported",
            "eth_sign is refused, because it signs what nobody can read. Use personal_sign.",
        );
    },
};
