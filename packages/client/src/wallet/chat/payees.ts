import { toHex } from "@ecmw/crypto";

import type { Wallets } from "../wallets.ts";

import { type Contacts, relationOf } from "../../contacts/index.ts";
import { formatAddress } from "../input/address.ts";

const UNNAMED = "Unnamed contact";

export interface ContactPayee {
    name: string;
    /** The address that they have proved, if they share one. */
    address: null | string;
    /** The address of this person's account that was chosen for them. */
    account: string;
    knowsMine: boolean;
}

/** A chat key stands in for a missing name, and anyone can call themselves 0x5aAe…. Beside money, both read as an address. */
function nameOf(contacts: Contacts, chatKey: string): string {
    const name = contacts.nameOf(chatKey);
    return /0x[\da-f]{4}/i.test(name.normalize("NFKC")) ? UNNAMED : name;
}

/** An account as a profile gives it. Null if another device added it and it has not synced yet. */
export function provedAccount(
    wallets: Wallets,
    address = wallets.first.address,
): null | { address: string; proof: string } {
    return wallets.find(address)
        ? {
              address: formatAddress(address),
              proof: toHex(wallets.addressProofOf(address)),
          }
        : null;
}

/** Accepted contacts, by chat key. */
export function payeesOf(
    contacts: Contacts,
    firstAccount: string,
): Record<string, ContactPayee> {
    return Object.fromEntries(
        contacts
            .all()
            .filter((contact) => relationOf(contact) === "accepted")
            .map(({ account, publicKey, shareAddress }) => [
                publicKey,
                {
                    name: nameOf(contacts, publicKey),
                    address:
                        contacts.profile(publicKey)?.address?.toLowerCase() ??
                        null,
                    account: account ?? firstAccount,
                    knowsMine: shareAddress,
                },
            ]),
    );
}
