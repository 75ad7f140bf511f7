import { verifyMessage } from "ethers";
import { z } from "zod";

import { addressSchema } from "@ecmw/wire/chain";

import { requireAcknowledged } from "../../wallet/index.ts";
import { withdrawnError } from "../approvals.ts";
import {
    decodeMessage,
    messageBytes,
    type Signable,
} from "../decode/message.ts";
import { decodeTypedData } from "../decode/typedData.ts";
import { invalidParams, parseParams, ProviderError } from "../providerError.ts";
import {
    decodeContextOf,
    type ProviderMethod,
    type ProviderRequest,
    requireConnection,
    requireOwnAddress,
    withWalletWarnings,
} from "./context.ts";

const messageParams = z.tuple([z.string(), z.string()]).rest(z.unknown());
const typedDataParams = z.tuple([addressSchema, z.unknown()]);

function requestSignature(
    {
        approvals,
        page,
        wallet,
    }: Pick<ProviderRequest, "approvals" | "page" | "wallet">,
    kind: "message" | "typedData",
    { beneficiary, digest, grantees = [], refusal, summary }: Signable,
): Promise<unknown> {
    return approvals.add(page, kind, summary, () => {
        // The sheet still opens, so that the person learns what the site tried.
        if (refusal) throw invalidParams(refusal);
        const warnings = beneficiary ? wallet.warningsAbout(beneficiary) : [];
        return {
            ...withWalletWarnings(summary, warnings),
            async execute({ despiteWarnings, passcode }, signal) {
                requireAcknowledged(warnings, despiteWarnings);
                const signature = await wallet.signer.signDigest(
                    digest,
                    passcode,
                    () => {
                        if (signal.aborted) throw withdrawnError();
                    },
                );
                await wallet.siteGrants.addPermit(page.origin, grantees);
                return signature.serialized;
            },
        };
    });
}

/** It uses no key, so it needs no connection. */
function recoverSigner({ params }: ProviderRequest): string {
    const [data, signature] = parseParams(messageParams, params);
    const bytes = messageBytes(data);
    try {
        return verifyMessage(bytes, signature).toLowerCase();
    } catch {
        throw invalidParams("The signature is not valid.");
    }
}

function signMessage(request: ProviderRequest): Promise<unknown> {
    requireConnection(request);
    const context = decodeContextOf(request);
    const [first, second] = parseParams(messageParams, request.params);
    // Some sites put the address first, and wallets have always let them.
    const isSwapped =
        first.toLowerCase() === context.address &&
        !addressSchema.safeParse(second).success;
    const [data, address] = isSwapped ? [second, first] : [first, second];
    requireOwnAddress(request.wallet, address.toLowerCase());
    return requestSignature(request, "message", decodeMessage(data, context));
}

function signTypedData(request: ProviderRequest): Promise<unknown> {
    requireConnection(request);
    const [address, data] = parseParams(typedDataParams, request.params);
    requireOwnAddress(request.wallet, address);
    const signable = decodeTypedData(data, decodeContextOf(request));
    return requestSignature(request, "typedData", signable);
}

export const signingMethods: Record<string, ProviderMethod> = {
    personal_ecRecover: recoverSigner,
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
