import { fromHex, type Primitives, toHex } from "@ecmw/crypto";
import {
    chatKeyBytes,
    parseChatKey,
    safetyNumber,
    verifyAddress,
} from "@ecmw/crypto/identity";

import type { Chats, History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Directory } from "../identity/index.ts";

import { conversations } from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { cleanName, parseName, shortKey } from "../core/names.ts";
import { newcomersOf, type Self } from "../identity/index.ts";
import {
    type Contact,
    contactRecords,
    type Profile,
    profileKind,
    profiles,
} from "./records.ts";

/** "stranger": their messages show as a request, to accept or block. */
export type Relation = "accepted" | "blocked" | "stranger";

export function relationOf(contact: Contact | undefined): Relation {
    if (contact?.blocked) return "blocked";
    return contact?.accepted ? "accepted" : "stranger";
}

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    directory: Directory;
    /** This person's own name, which contacts are told. */
    displayName: (tx: Transaction) => string;
    history: History;
    primitives: Primitives;
    self: Pick<Self, "chat" | "chatKey" | "pass">;
    sync: Sync;
    tasks: Tasks;
    /** The wallet account with this address, or the first one. Null if this device does not have it. */
    walletAccount: (
        address?: string,
    ) => null | { address: string; proof: string };
}

export class Contacts {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, directory, history, primitives, self, sync, tasks } =
            deps;
        sync.register(contactRecords);
        sync.register(profiles, {
            rank: ({ clock }) => clock,
            // Anyone can send a profile, and strangers must not be able to fill the sync blob.
            sharedWhen: ({ publicKey }, records) =>
                records.peek(contactRecords, publicKey) !== undefined,
        });
        chats.onControlMessage(
            profileKind,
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
            if (
                before &&
                (after.devices.length !== before.devices.length ||
                    newcomersOf(after, before).length > 0) &&
                after.chatKey !== self.chatKey &&
                tx.peek(conversations, after.chatKey)
            ) {
                history.addSystemMessage(
                    tx,
                    after.chatKey,
                    "This person's devices changed.",
                );
            }
        });
        // A contact that another device added gets its chat here too.
        db.watch(contactRecords, (changes) => {
            const added = changes.filter(
                ({ after, before }) => after?.accepted && !before?.accepted,
            );
            if (added.length > 0)
                tasks.run(() =>
                    db.transact((tx) =>
                        added.forEach(({ key }) =>
                            history.ensureConversation(tx, key),
                        ),
                    ),
                );
        });
    }

    /** Adds a contact, or accepts a request, from a key as typed or scanned. Returns the conversation's id. */
    async add(
        keyText: string,
        { shareAddress }: { shareAddress: boolean },
    ): Promise<string> {
        const chatKey = parseChatKey(keyText);
        if (chatKey === this.#deps.self.chatKey)
            throw new InputError("This is your own chat key.");
        await this.#deps.db.transact((tx) => {
            this.#deps.history.ensureConversation(tx, chatKey);
            return this.#change(tx, chatKey, { accepted: true, shareAddress });
        });
        return chatKey;
    }

    all(): Contact[] {
        return this.#deps.db.all(contactRecords);
    }

    get(chatKey: string): Contact | undefined {
        return this.#deps.db.peek(contactRecords, chatKey);
    }

    /** The nickname, else the name that they gave, else the start and end of their key. */
    nameOf(chatKey: string): string {
        return (
            this.get(chatKey)?.nickname ??
            (this.profile(chatKey)?.name || shortKey(chatKey))
        );
    }

    profile(chatKey: string): Profile | undefined {
        return this.#deps.db.peek(profiles, chatKey);
    }

    relation(chatKey: string): Relation {
        return relationOf(this.get(chatKey));
    }

    safetyNumber(chatKey: string): string {
        return safetyNumber(
            this.#deps.primitives,
            this.#deps.self.chat.publicKey,
            chatKeyBytes(chatKey),
        );
    }

    setAccount(chatKey: string, address: string): Promise<void> {
        return this.#deps.db.transact((tx) => {
            const earlier = tx.peek(contactRecords, chatKey)?.accounts ?? [];
            return this.#change(tx, chatKey, {
                accounts: [
                    ...earlier.filter((other) => other !== address),
                    address,
                ],
            });
        });
    }

    setBlocked(chatKey: string, blocked: boolean): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#change(tx, chatKey, { blocked }),
        );
    }

    /** An empty nickname removes it. */
    setNickname(chatKey: string, nickname: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#change(tx, chatKey, {
                nickname: parseName(nickname) || null,
            }),
        );
    }

    setShareAddress(chatKey: string, shareAddress: boolean): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#change(tx, chatKey, { shareAddress }),
        );
    }

    /** Tells every accepted contact of a new display name. */
    async sendProfileToAll(tx: Transaction): Promise<void> {
        for (const contact of tx.all(contactRecords))
            await this.#sendProfile(tx, contact);
    }

    async #change(
        tx: Transaction,
        publicKey: string,
        change: Partial<Contact>,
    ): Promise<void> {
        const before = tx.peek(contactRecords, publicKey);
        const blank = {
            publicKey,
            nickname: null,
            addedAt: this.#deps.clock.now(),
            accepted: false,
            blocked: false,
            shareAddress: false,
        };
        const after = { ...blank, ...before, ...change };
        tx.put(contactRecords, after);
        if (!("nickname" in change)) await this.#sendProfile(tx, after);
    }

    async #sendProfile(tx: Transaction, contact: Contact): Promise<void> {
        if (relationOf(contact) !== "accepted") return;
        const { chats, displayName, self } = this.#deps;
        await chats.sendControlMessage(tx, contact.publicKey, profileKind, {
            name: displayName(tx),
            pass: toHex(self.pass),
            wallet: contact.shareAddress
                ? this.#deps.walletAccount(contact.accounts?.at(-1))
                : null,
        });
    }
}
