import { z } from "zod";

import { addressSchema } from "@ecmw/wire/chain";

import type { Sync } from "../../core/sync/index.ts";
import type { Wallets } from "../wallets.ts";

import { type Database, defineCollection } from "../../core/database/index.ts";
import { InputError } from "../../core/errors.ts";
import { parseName } from "../../core/names.ts";
import { parseAddress } from "../input/address.ts";

const MAX_SAVED_ADDRESSES = 200;

const savedAddressSchema = z.object({
    address: addressSchema,
    name: z.string(),
});
export type SavedAddress = z.infer<typeof savedAddressSchema>;

const savedAddresses = defineCollection({
    name: "savedAddresses",
    schema: savedAddressSchema,
    resident: true,
    key: ({ address }) => address,
});

interface Deps {
    db: Database;
    sync: Sync;
    wallets: Wallets;
}

/** Addresses that the person has named. They sync, and every account knows them for its lookalike warning. */
export class AddressBook {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        const { db, sync, wallets } = deps;
        this.#deps = deps;
        sync.register(savedAddresses);
        wallets.onEach((wallet) => {
            wallet.registerNames(() =>
                Object.fromEntries(
                    this.all.map(({ address, name }) => [address, name]),
                ),
            );
            db.watch(savedAddresses, () => wallet.invalidateView());
        });
    }

    /** By name. The wallets' "change" event covers this list too. */
    get all(): SavedAddress[] {
        return this.#deps.db
            .all(savedAddresses)
            .sort((a, b) => a.name.localeCompare(b.name));
    }

    remove(address: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            tx.delete(savedAddresses, address),
        );
    }

    /** Takes both as typed. Saving an address again renames it. */
    async save(typedAddress: string, typedName: string): Promise<void> {
        const { db, wallets } = this.#deps;
        const address = parseAddress(typedAddress, wallets.first.network);
        const name = parseName(typedName);
        if (name === "") throw new InputError("Enter a name.");
        if (wallets.find(address))
            throw new InputError("That is one of your own accounts.");
        await db.transact((tx) => {
            const others = tx
                .all(savedAddresses)
                .filter((saved) => saved.address !== address);
            // A list with one name twice would leave only the addresses to tell them apart.
            if (
                others.some(
                    (saved) => saved.name.toLowerCase() === name.toLowerCase(),
                )
            )
                throw new InputError("Another saved address has that name.");
            if (others.length >= MAX_SAVED_ADDRESSES)
                throw new InputError(
                    `You have ${MAX_SAVED_ADDRESSES} saved addresses, which is the most. Remove one first.`,
                );
            tx.put(savedAddresses, { address, name });
        });
    }
}
