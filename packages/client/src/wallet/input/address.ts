import { getAddress, isAddress } from "ethers";

import type { Network } from "@ecmw/wire/chain";

import { withoutInvisibles } from "@ecmw/crypto";

import { WalletError } from "../shared/errors.ts";
import { chainIdOfPrefix, nameOfChain } from "./chains.ts";

export type NamedChain = Pick<Network, "chainId" | "name">;

const WRAPPING = /^[\s"'`“”„‘’«»「<([]+|[\s"'`“”‘’«»」>)\].,;]+$/g;

function refuse(message: string): never {
    throw new WalletError("address", message);
}

/** Without the quotes, brackets and invisible characters that come along from a mail or a spreadsheet. */
export function withoutWrapping(pasted: string): string {
    return withoutInvisibles(pasted).replace(WRAPPING, "");
}

/** `eth:` is always taken, since test networks stand in for mainnet. */
function withoutChainPrefix(text: string, network?: NamedChain): string {
    const [, prefix, address] =
        /^([\w-]{1,20}(?::\d+)?):(0x.*)$/i.exec(text) ?? [];
    if (prefix === undefined || address === undefined) return text;
    const chainId = chainIdOfPrefix(prefix);
    if (chainId === undefined)
        refuse(`"${prefix}:" names a network that this wallet does not know.`);
    if (chainId !== 1 && chainId !== network?.chainId)
        refuse(
            `This address is for ${nameOfChain(chainId)}, and this wallet is on ${network?.name ?? "another network"}.`,
        );
    return address;
}

/** Returns the address in lower case, the form in which the wallet stores and compares it. */
export function parseAddress(typed: string, network?: NamedChain): string {
    // Addresses are often written in groups, or wrapped over two lines.
    const joined = withoutWrapping(
        typed.slice(0, 500).normalize("NFKC"),
    ).replace(/\s/g, "");
    const text = withoutChainPrefix(joined, network);
    if (text === "") refuse("Enter an address.");
    if (/^0x04[0-9a-f]{128}$/i.test(text))
        refuse(
            "That is a chat key, not a wallet address. Open the chat and use Send asset.",
        );
    if (/^[\w-]+(\.[\w-]+)*\.eth$/i.test(text))
        refuse(
            "Names are not looked up. Enter the address, which starts with 0x.",
        );
    if (!/^0x/i.test(text)) refuse("An address starts with 0x.");

    const digits = text.slice(2);
    const stray = /[^0-9a-f]/iu.exec(digits)?.[0];
    if (stray !== undefined)
        refuse(
            `An address has only 0–9 and a–f after 0x, and this has "${stray}".`,
        );
    if (digits.length !== 40)
        refuse(
            `An address has 40 characters after 0x, and this has ${digits.length}.`,
        );
    if (!isAddress(`0x${digits}`))
        refuse(
            "This address fails its checksum, so it probably has a typo. Copy it again.",
        );
    return `0x${digits.toLowerCase()}`;
}

/** With its EIP-55 checksum. */
export function formatAddress(address: string): string {
    return getAddress(address);
}
