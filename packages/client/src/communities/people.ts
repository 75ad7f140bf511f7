import { fromHex, toHex } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import {
    type MemberEntry,
    MEMBERS_PER_PAGE,
    replaceCard,
} from "@ecmw/wire/communities";

import type { Community } from "./community.ts";
import type { MemberView } from "./views.ts";

import { fold } from "../conversations/index.ts";
import { cleanName } from "../core/names.ts";
import { pacer } from "../core/tasks/index.ts";
import { admittedIn, type Charter, listedIn, rulesOf } from "./charter.ts";
import { isTied, openCard, signCard } from "./formats.ts";
import { mentionOf, NAMELESS, tagOf } from "./mentions.ts";
import { type Person, persons } from "./records.ts";

/** How long the owner is a member. */
const FOR_EVER = Number.MAX_SAFE_INTEGER;

type Named = Pick<Person, "chatKey" | "key" | "name">;

/** The members whom this device has checked. Each is checked when first shown, and again in each later epoch. */
export class People {
    readonly #byChatKey = new Map<string, Person>();
    readonly #byKey = new Map<string, Person>();
    readonly #community: Community;
    readonly #keysByName = new Map<string, Set<string>>();
    #loading: Promise<void> | undefined;

    constructor(community: Community) {
        this.#community = community;
    }

    /** This account, as its own settings have it. */
    get own(): Person {
        const { account, id, key, self } = this.#community;
        return {
            community: id,
            key,
            chatKey: self.chatKey,
            name: account.settings.values.displayName,
            revision: Infinity,
            provenUntil: Infinity,
            version: 0,
        };
    }

    byChatKey(chatKey: string): Person | undefined {
        const isOwn = chatKey === this.#community.self.chatKey;
        return isOwn ? this.own : this.#byChatKey.get(chatKey);
    }

    /** Asks the server about these members, and keeps those whom the owner or an invite vouches for. */
    async check(keys: string[]): Promise<void> {
        const community = this.#community;
        const yieldToUi = pacer(community.account.clock);
        const due = [...new Set(keys)].filter((key) => key !== community.key);
        while (due.length > 0) {
            const page = due.splice(0, MEMBERS_PER_PAGE);
            const [entries, charter] = await this.#lookUp(page);
            const checked: Person[] = [];
            for (const entry of entries) {
                const person = this.#personOf(entry, charter);
                if (person) checked.push(person);
                await yieldToUi();
            }
            await community.transact((tx) => {
                for (const person of checked) tx.put(persons, person);
            });
            const isRenamed = checked.some(
                ({ key, name }) => (this.get(key)?.name ?? name) !== name,
            );
            for (const person of checked) this.#remember(person);
            if (isRenamed) community.announce("members");
        }
    }

    get(key: string): Person | undefined {
        return key === this.#community.key ? this.own : this.#byKey.get(key);
    }

    /** Await it before anything else here. */
    load(): Promise<void> {
        const { account, id } = this.#community;
        const read = async (): Promise<void> => {
            const yieldToUi = pacer(account.clock);
            for (const person of await account.db.list(persons, {
                scope: id,
            })) {
                this.#remember(person);
                await yieldToUi();
            }
        };
        return (this.#loading ??= read().catch((error: unknown) => {
            this.#loading = undefined;
            throw error;
        }));
    }

    /** Replaces this account's card if its display name has changed on this device. */
    async publishName(): Promise<void> {
        const community = this.#community;
        const { account, id, key, keys, seat } = community;
        const { name } = this.own;
        if (seat.card?.name === name) return;
        const [[entry], charter] = await this.#lookUp([key]);
        const served = entry && this.#readCard(entry, charter);
        let revision = served?.revision ?? 0;
        if (served?.name !== name) {
            revision = Math.max(revision, seat.card?.revision ?? 0) + 1;
            await account.http.call(replaceCard, {
                body: signCard(community, rulesOf(charter), { name, revision }),
                params: { id },
                proof: keys.signing,
            });
        }
        await community.update({ card: { name, revision } });
    }

    viewOf({ chatKey, key, name }: Named): MemberView {
        const { primitives, seat } = this.#community;
        const tag = tagOf(primitives, chatKey ?? key);
        const namesakes = new Set(this.#keysByName.get(fold(name))).add(key);
        if (fold(this.own.name) === fold(name)) namesakes.add(this.own.key);
        return {
            chatKey,
            isOwner: seat.ownerKey !== null && key === toHex(seat.ownerKey),
            isSelf: key === this.#community.key,
            key,
            mention: mentionOf(name, tag, namesakes.size > 1),
            name: name || NAMELESS,
            tag,
        };
    }

    #lookUp(keys: string[]): Promise<[MemberEntry[], Charter]> {
        return this.#community.follower.ask("lookup", () => ({
            keys: keys.map((key) => fromHex(key)),
        }));
    }

    #personOf(entry: MemberEntry, charter: Charter): null | Person {
        const community = this.#community;
        const key = toHex(entry.key);
        const before = this.#byKey.get(key);
        const provenUntil = Math.max(
            key === toHex(charter.ownerKey) ? FOR_EVER : -1,
            before?.provenUntil ?? -1,
            listedIn(community, charter, entry),
            admittedIn(community, charter, entry),
        );
        if (provenUntil < 0) return null;
        // A member with an unreadable card is still listed, so that the owner can remove them.
        const {
            chatKey = null,
            name = "",
            revision = 0,
        } = this.#readCard(entry, charter) ?? before ?? {};
        const { version } = entry;
        return {
            community: community.id,
            key,
            chatKey,
            name,
            revision,
            provenUntil,
            version,
        };
    }

    #readCard(
        { card, key }: MemberEntry,
        { epochs }: Charter,
    ): null | Pick<Person, "chatKey" | "name" | "revision"> {
        const community = this.#community;
        const { id, primitives } = community;
        const claim =
            card && openCard(community, epochs[card.epoch]?.key, key, card);
        if (!claim) return null;
        const chatKey = formatChatKey(claim.chatKey);
        const isGenuine =
            statements.card.verify(primitives, key, id, card, card.signature) &&
            (this.get(toHex(key))?.chatKey === chatKey ||
                isTied(community, key, claim));
        const { revision } = card;
        return isGenuine
            ? { chatKey, name: cleanName(claim.name), revision }
            : null;
    }

    #remember(person: Person): void {
        const { chatKey, key } = person;
        const before = this.#byKey.get(key);
        if (before) this.#keysByName.get(fold(before.name))?.delete(key);
        const name = fold(person.name);
        const namesakes = this.#keysByName.get(name) ?? new Set();
        this.#keysByName.set(name, namesakes.add(key));
        this.#byKey.set(key, person);
        if (chatKey) this.#byChatKey.set(chatKey, person);
        if (!before && person.provenUntil === FOR_EVER)
            this.#community.announce("change");
    }
}
