import { fromHex } from "@ecmw/crypto";
import {
    chatKeyBytes,
    parseChatKey,
    safetyNumber,
    verifyAddress,
} from "@ecmw/crypto/identity";

import type { Transaction } from "../core/database/index.ts";
import type { Directory } from "../identity/index.ts";

import { conversations, SYSTEM_SENDER } from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { cleanName, parseName, shortKey } from "../core/names.ts";
import { newcomersOf, type Self } from "../identity/index.ts";
import { OwnProfile, type OwnProfileDeps } from "./ownProfile.ts";
import {
    chosenAccounts,
    type Contact,
    contactRecords,
    type Profile,
    profileKind,
    profiles,
    type Relation,
    relationOf,
} from "./records.ts";

const DEVICES_CHANGED = "This person's devices changed.";

/** What the person chose for someone who is about to become a contact. */
interface ContactChoices {
    shareAddress: boolean;
    nickname?: string;
    /** The address of the wallet account for this contact. Without it, the choice stays as it is. */
    account?: string | undefined;
}

interface Deps extends OwnProfileDeps {
    directory: Directory;
    self: OwnProfileDeps["self"] & Pick<Self, "chat" | "chatKey">;
}

type BlockListener = (tx: Transaction, chatKey: string) => Promise<void>;

export class Contacts {
    readonly ownProfile: OwnProfile;
    readonly #blockListeners: BlockListener[] = [];
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, directory, history, primitives, self, sync, tasks } =
            deps;
        this.ownProfile = new OwnProfile(deps);
        sync.register(contactRecords);
        sync.register(chosenAccounts);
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
                { name, pass, ringKey, wallet },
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
                    ...(ringKey && { ringKey }),
                    clock,
                });
            },
        );
        directory.onChange((tx, after, before) => {
            const conversation = tx.peek(conversations, after.chatKey);
            // The blocked get one line, so that they cannot write in the chat by changing their list.
            const isRepeat =
                tx.peek(contactRecords, after.chatKey)?.blocked &&
                conversation?.last?.body === DEVICES_CHANGED &&
                conversation.last.senderKey === SYSTEM_SENDER;
            if (
                before &&
                (after.devices.length !== before.devices.length ||
                    newcomersOf(after, before).length > 0) &&
                after.chatKey !== self.chatKey &&
                conversation &&
                !isRepeat
            ) {
                history.addSystemMessage(tx, after.chatKey, DEVICES_CHANGED);
            }
        });
        directory.onChange(async (tx, after, before) => {
            if (before && newcomersOf(after, before).length > 0)
                await this.ownProfile.repeatIfMissed(tx, after.chatKey);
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

    /**
     * Adds a contact, or accepts a request, from a key as typed or scanned. Returns the conversation's id.
     * Someone who is already a contact, or is blocked, stays exactly as they are.
     */
    async add(
        keyText: string,
        { account, nickname = "", shareAddress }: ContactChoices,
    ): Promise<string> {
        const chatKey = parseChatKey(keyText);
        if (chatKey === this.#deps.self.chatKey)
            throw new InputError("This is your own chat key.");
        const name = parseName(nickname);
        await this.#deps.db.transact(async (tx) => {
            if (relationOf(tx.peek(contactRecords, chatKey)) !== "stranger")
                return;
            this.#deps.history.ensureConversation(tx, chatKey);
            await this.#change(tx, chatKey, {
                accepted: true,
                shareAddress,
                ...(name !== "" && { nickname: name }),
                ...(account !== undefined && { account }),
            });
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

    /** The listener runs inside the transaction in which this device blocks or unblocks someone. */
    onBlockChange(listener: BlockListener): void {
        this.#blockListeners.push(listener);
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
        return this.#deps.db.transact((tx) =>
            this.#change(tx, chatKey, { account: address }),
        );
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
        if (change.account !== undefined)
            tx.put(chosenAccounts, { publicKey, address: change.account });
        if (after.blocked !== (before?.blocked ?? false)) {
            for (const listener of this.#blockListeners)
                await listener(tx, publicKey);
            // The server and the other devices should know before more mail comes.
            tx.afterCommit(() => this.#deps.sync.wake());
        }
        if (Object.keys(change).some((field) => field !== "nickname"))
            await this.ownProfile.sendChanges(tx, publicKey);
    }
}
