import { getAddress, isAddress } from "ethers";

import { withoutInvisibles } from "@ecmw/crypto";

import { WalletError } from "../shared/errors.ts";

function refuse(message: string): never {
    throw new WalletError("address", message);
}

/** Returns the address in lower case, the form in which the wallet stores and compares it. */
export function parseAddress(typed: string): string {
    // Addresses are often written in groups, or wrapped over two lines.
    const text = withoutInvisibles(typed.slice(0, 500)).replace(/\s/g, "");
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
