import { fromHex, toHex } from "@ecmw/crypto";
import {
    chatKeyBytes,
    parseChatKey,
    safetyNumber,
    verifyAddress,
} from "@ecmw/crypto/identity";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";

import { conversations } from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { cleanName, parseName, shortKey } from "../core/names.ts";
import { sharedSettingsIn } from "../settings/records.ts";
import {
    type Contact,
    contacts,
    type Profile,
    profiles,
    profileSignal,
} from "./records.ts";

/** "stranger": their messages show as a request, to accept or block. */
export type Relation = "accepted" | "blocked" | "stranger";

export function relationOf(contact: Contact | undefined): Relation {
    if (contact?.blocked) return "blocked";
    return contact?.accepted ? "accepted" : "stranger";
}

export class Contacts {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
        const { chats, db, directory, history, primitives, self, tasks } =
            account;
        chats.onControlMessage(
            profileSignal,
            (
                tx,
                { name, pass, wallet },
                { content: { clock }, conversationId, senderKey },
            ) => {
                if (
                    senderKey !== conversationId ||
                    clock < (tx.peek(profiles, senderKey)?.clock ?? 0)
                )
                    return;
                const proven =
                    wallet &&
                    verifyAddress(
                        primitives,
                        chatKeyBytes(senderKey),
                        wallet.address,
                        fromHex(wallet.proof),
                    );
                tx.put(profiles, {
                    publicKey: senderKey,
                    name: cleanName(name),
                    address: proven ? wallet.address : null,
                    pass,
                    clock,
                });
            },
        );
        directory.onChange((tx, after, before) => {
            const ids = (list: typeof after): string =>
                list.devices
                    .map(({ id }) => id)
                    .sort()
                    .join();
            if (
                before &&
                ids(before) !== ids(after) &&
                after.chatKey !== self.chatKey &&
                tx.peek(conversations, after.chatKey)
            ) {
                history.note(
                    tx,
                    after.chatKey,
                    "This person's devices changed.",
                );
            }
        });
        // A contact that another device added gets its chat here too.
        db.watch(contacts, (changes) => {
            const added = changes.filter(
                ({ after, before }) => after?.accepted && !before?.accepted,
            );
            if (added.length > 0)
                tasks.run(() =>
                    db.transact((tx) =>
                        added.forEach(({ key }) => history.open(tx, key)),
                    ),
                );
        });
    }

    /** Adds a contact, or accepts a request, from a key as typed or scanned. Gives the conversation's id. */
    async add(
        keyText: string,
        { shareAddress }: { shareAddress: boolean },
    ): Promise<string> {
        const chatKey = parseChatKey(keyText);
        if (chatKey === this.#account.self.chatKey)
            throw new InputError("This is your own chat key.");
        await this.#account.db.transact((tx) => {
            this.#account.history.open(tx, chatKey);
            return this.#change(tx, chatKey, { accepted: true, shareAddress });
        });
        return chatKey;
    }

    all(): Contact[] {
        return this.#account.db.all(contacts);
    }

    get(chatKey: string): Contact | undefined {
        return this.#account.db.peek(contacts, chatKey);
    }

    /** The nickname, else the name that they gave, else the start and end of their key. */
    nameOf(chatKey: string): string {
        return (
            this.get(chatKey)?.nickname ??
            (this.profile(chatKey)?.name || shortKey(chatKey))
        );
    }

    profile(chatKey: string): Profile | undefined {
        return this.#account.db.peek(profiles, chatKey);
    }

    relation(chatKey: string): Relation {
        return relationOf(this.get(chatKey));
    }

    safetyNumber(chatKey: string): string {
        return safetyNumber(
            this.#account.primitives,
            this.#account.self.chat.publicKey,
            chatKeyBytes(chatKey),
        );
    }

    setBlocked(chatKey: string, blocked: boolean): Promise<void> {
        return this.#account.db.transact((tx) =>
            this.#change(tx, chatKey, { blocked }),
        );
    }

    /** An empty nickname removes it. */
    setNickname(chatKey: string, nickname: string): Promise<void> {
        return this.#account.db.transact((tx) =>
            this.#change(tx, chatKey, {
                nickname: parseName(nickname) || null,
            }),
        );
    }

    setShareAddress(chatKey: string, shareAddress: boolean): Promise<void> {
        return this.#account.db.transact((tx) =>
            this.#change(tx, chatKey, { shareAddress }),
        );
    }

    /** Tells every accepted contact of a new display name. */
    async tellEveryone(tx: Transaction): Promise<void> {
        for (const contact of tx.all(contacts)) await this.#tell(tx, contact);
    }

    async #change(
        tx: Transaction,
        publicKey: string,
        change: Partial<Contact>,
    ): Promise<void> {
        const before = tx.peek(contacts, publicKey);
        const blank = {
            publicKey,
            nickname: null,
            addedAt: this.#account.clock.now(),
            accepted: false,
            blocked: false,
            shareAddress: false,
        };
        const after = { ...blank, ...before, ...change };
        tx.put(contacts, after);
        if (!("nickname" in change)) await this.#tell(tx, after);
    }

    async #tell(tx: Transaction, contact: Contact): Promise<void> {
        if (relationOf(contact) !== "accepted") return;
        const { chats, self } = this.#account;
        await chats.sendControlMessage(tx, contact.publicKey, profileSignal, {
            name: sharedSettingsIn(tx).displayName,
            pass: toHex(self.pass),
            wallet: contact.shareAddress
                ? { address: self.address, proof: toHex(self.addressProof) }
                : null,
        });
    }
}
