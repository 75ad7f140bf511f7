import { MAX_UINT256, NATIVE_ASSET } from "@ecmw/wire/chain";

import { WalletError } from "../shared/errors.ts";
import {
    formatAddress,
    type NamedChain,
    parseAddress,
    withoutWrapping,
} from "./address.ts";
import { nameOfChain } from "./chains.ts";

/** What a recipient field holds. A bare address names neither asset nor amount. */
interface Payee {
    address: string;
    asset?: string | undefined;
    /** In the asset's smallest unit. */
    amount?: string | undefined;
}

const MAX_LINK_LENGTH = 1000;
const LINK =
    /^ethereum:(?:\/\/)?(?:pay-)?([^@/?]*)(?:@([^/?]*))?(?:\/([^?]*))?(?:\?(.*))?$/i;
const NUMBER = /^\+?(\d+)(?:\.(\d+))?(?:e\+?(\d{1,2}))?$/i;

function refuse(message: string): never {
    throw new WalletError("link", message);
}

/** EIP-681 writes amounts in the smallest unit, and allows 2.5e6 for 2500000. */
function parseUnitCount(text: string | undefined): string | undefined {
    if (text === undefined) return undefined;
    const [, whole, fraction = "", exponent = "0"] = NUMBER.exec(text) ?? [];
    const places = Number(exponent);
    if (whole === undefined || /[1-9]/.test(fraction.slice(places))) {
        refuse(
            "The amount in this payment request is not a whole number of the asset's smallest unit.",
        );
    }
    const amount = BigInt(
        whole + fraction.slice(0, places).padEnd(places, "0"),
    );
    if (amount > MAX_UINT256)
        refuse("The amount in this payment request is too large.");
    return amount === 0n ? undefined : String(amount);
}

function parseParameters(query: string): Map<string, string> {
    const pairs = query
        .split("&")
        .filter(Boolean)
        .map((pair) => pair.split("="));
    const parameters = new Map(
        pairs.map(([name = "", ...value]) => [
            name,
            value.join("=").replace(/%2b/gi, "+"),
        ]),
    );
    if (parameters.size !== pairs.length)
        refuse("This payment request gives one of its values twice.");
    return parameters;
}

/** Reads an address, or an EIP-681 payment request. Gas settings in a request are ignored. */
export function parsePayee(typed: string, network: NamedChain): Payee {
    if (typed.length > MAX_LINK_LENGTH)
        refuse("That is too long for an address or a payment request.");
    const [, target, chain, method = "", query = ""] =
        LINK.exec(withoutWrapping(typed)) ?? [];
    if (target === undefined) return { address: parseAddress(typed, network) };

    if (chain !== undefined && !/^(\d+|0x[0-9a-f]+)$/i.test(chain))
        refuse("This payment request names no valid network.");
    if (chain !== undefined && BigInt(chain) !== BigInt(network.chainId)) {
        refuse(
            `This payment request is for ${nameOfChain(BigInt(chain))}, and this wallet is on ${network.name}.`,
        );
    }
    const parameters = parseParameters(query);
    const wei = parseUnitCount(parameters.get("value"));
    if (
        method === "" &&
        !parameters.has("address") &&
        !parameters.has("uint256") &&
        !parameters.has("data")
    ) {
        return {
            address: parseAddress(target),
            ...(wei !== undefined && { asset: NATIVE_ASSET, amount: wei }),
        };
    }
    if (method !== "transfer" || wei !== undefined)
        refuse("This link asks for a contract call, not a payment.");
    const recipient =
        parameters.get("address") ??
        refuse("This token request names no recipient.");
    return {
        address: parseAddress(recipient),
        asset: parseAddress(target),
        amount: parseUnitCount(parameters.get("uint256")),
    };
}

export function formatPaymentLink(
    { address, amount, asset = NATIVE_ASSET }: Payee,
    chainId: number,
): string {
    const recipient = formatAddress(address);
    if (asset === NATIVE_ASSET)
        return `ethereum:${recipient}@${chainId}${amount ? `?value=${amount}` : ""}`;
    return `ethereum:${formatAddress(asset)}@${chainId}/transfer?address=${recipient}${amount ? `&uint256=${amount}` : ""}`;
}
