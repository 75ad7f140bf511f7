import { EventEmitter } from "eventemitter3";

import { fromHex, toHex } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import { HOUR } from "@ecmw/wire";
import {
    may,
    type MemberEntry,
    MEMBERS_PER_PAGE,
    replaceCard,
    type Role,
} from "@ecmw/wire/communities";

import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { MemberView } from "../api/views.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { CommunityStore } from "../state/store.ts";

import { fold } from "../../conversations/index.ts";
import { cleanName } from "../../core/names.ts";
import { pacer } from "../../core/tasks/index.ts";
import { openCard, provesChatKey, signCard } from "../formats/memberCard.ts";
import { type MemberCredentials, memberKeyOf } from "../formats/sealing.ts";
import { admittedIn } from "../state/admissions.ts";
import {
    type CommunityState,
    isBanned,
    listedIn,
    postRulesOf,
} from "../state/communityState.ts";
import { moderatorsOf, roleOf } from "../state/roles.ts";
import { imitatedRole } from "./lookalikes.ts";
import { leadingNames } from "./nameBoundaries.ts";
import { memberTagOf, mentionOf, NAMELESS } from "./names.ts";
import { type VerifiedMember, verifiedMembers } from "./records.ts";

/** The owner's `provenUntil`. */
const EVERY_EPOCH = Number.MAX_SAFE_INTEGER;

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    displayName: () => string;
    anonymous: AnonymousSocket;
    store: CommunityStore;
    syncDevices: () => Promise<unknown>;
}

/** The members whom this device has verified. Each is verified when first shown, and again in each later epoch. */
export class VerifiedMembers extends EventEmitter<{
    /** A known member has changed their name, left or come back. */
    rename: [];
    staffVerified: [];
}> {
    readonly #byChatKey = new Map<string, VerifiedMember>();
    readonly #byKey = new Map<string, VerifiedMember>();
    readonly #deps: Deps;
    /** Ben Lee is under "ben" too, since a mention of Ben could be read as his. */
    readonly #keysByName = new Map<string, Set<string>>();
    #loading: Promise<void> | undefined;
    readonly #ownKey: string;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.#ownKey = memberKeyOf(deps.credentials);
    }

    /** This account, with the name that it has chosen. */
    get #own(): VerifiedMember {
        const { credentials, displayName } = this.#deps;
        return {
            community: credentials.id,
            key: this.#ownKey,
            chatKey: credentials.self.chatKey,
            name: displayName(),
            revision: Infinity,
            provenUntil: Infinity,
            version: 0,
        };
    }

    /** The owner and then the moderators, without any who have yet to be verified. */
    get staff(): VerifiedMember[] {
        return this.staffKeys.flatMap((key) => this.get(key) ?? []);
    }

    get staffKeys(): string[] {
        const { state } = this.#deps.store;
        return state ? [toHex(state.ownerKey), ...moderatorsOf(state)] : [];
    }

    /** The author of the messages that have this sender key. */
    bySenderKey(senderKey: string): undefined | VerifiedMember {
        if (senderKey === this.#deps.credentials.self.chatKey) return this.#own;
        return this.#byChatKey.get(senderKey) ?? this.#byKey.get(senderKey);
    }

    get(key: string): undefined | VerifiedMember {
        return key === this.#ownKey ? this.#own : this.#byKey.get(key);
    }

    /** Reads the stored members into memory. Await it before calling any other method. */
    load(): Promise<void> {
        const { clock, db, store } = this.#deps;
        const read = async (): Promise<void> => {
            const yieldToUi = pacer(clock);
            for (const member of await db.list(verifiedMembers, {
                scope: store.id,
            })) {
                this.#remember(member);
                await yieldToUi();
            }
            this.emit("staffVerified");
        };
        return (this.#loading ??= read().catch((error: unknown) => {
            this.#loading = undefined;
            throw error;
        }));
    }

    /** Replaces this account's card if its name here has changed. */
    async publishOwnCard(): Promise<void> {
        const { credentials, displayName, anonymous, store } = this.#deps;
        const lastSent = store.membership.card;
        if (lastSent?.name === displayName()) return;
        const [[entry], state] = await this.#lookUp([this.#ownKey]);
        const onServer = entry && this.#verifyCard(entry, state);
        let revision = onServer?.revision ?? 0;
        // Another device wrote that card, perhaps for a name that this one has yet to hear of.
        if (
            revision > (lastSent?.revision ?? 0) &&
            onServer?.name !== displayName()
        )
            await this.#deps.syncDevices();
        const name = displayName();
        if (onServer?.name !== name) {
            revision = Math.max(revision, lastSent?.revision ?? 0) + 1;
            await anonymous.call(replaceCard, {
                body: signCard(credentials, postRulesOf(state), {
                    name,
                    revision,
                }),
                params: { id: store.id },
                member: credentials.keys.signing,
            });
        }
        await store.updateMembership({ card: { name, revision } });
    }

    /** Fetches these members, and keeps those who have a valid admission or roster proof. */
    async verify(keys: string[]): Promise<void> {
        const { clock, store } = this.#deps;
        const yieldToUi = pacer(clock);
        const due = [...new Set(keys)].filter((key) => key !== this.#ownKey);
        while (due.length > 0) {
            const page = due.splice(0, MEMBERS_PER_PAGE);
            const [entries, state] = await this.#lookUp(page);
            const verified: VerifiedMember[] = [];
            const claimed = new Set<null | string | undefined>();
            for (const entry of entries) {
                const member = this.#verifyEntry(entry, state);
                const isSecondKey =
                    member?.chatKey &&
                    (this.#isSecondKey(member) ||
                        (claimed.has(member.chatKey) &&
                            !this.#byChatKey.has(member.chatKey)));
                if (member)
                    verified.push(
                        isSecondKey ? { ...member, isSecondKey } : member,
                    );
                claimed.add(member?.chatKey);
                await yieldToUi();
            }
            const listed = new Set(entries.map(({ key }) => toHex(key)));
            for (const key of page) {
                const known = this.#byKey.get(key);
                if (known && !listed.has(key))
                    verified.push({ ...known, hasLeft: true });
            }
            await store.transact((tx) => {
                for (const member of verified) tx.put(verifiedMembers, member);
            });
            const isRenamed = verified.some(({ hasLeft, key, name }) => {
                const known = this.get(key);
                return (
                    known &&
                    (known.name !== name || !known.hasLeft !== !hasLeft)
                );
            });
            for (const member of verified) this.#remember(member);
            if (isRenamed) this.emit("rename");
            if (this.staffKeys.some((key) => page.includes(key)))
                this.emit("staffVerified");
        }
    }

    /** Verifies those of these members whom this device does not know yet. */
    async verifyUnknown(keys: string[]): Promise<void> {
        await this.load();
        await this.verify(keys.filter((key) => !this.get(key)));
    }

    /** The keys under which this member's messages are stored, the present one first.
     * A chat key stands for one member key alone, so that a post always leads to the key that sent it. */
    senderKeysOf(key: string): [string, ...string[]] {
        const { chatKey, hadJunkCard } = this.get(key) ?? {};
        return chatKey && !hadJunkCard && this.bySenderKey(chatKey)?.key === key
            ? [chatKey, key]
            : [key];
    }

    /** So that their badges show, and names like theirs are marked, before they have posted. */
    verifyStaff(): Promise<void> {
        return this.verifyUnknown(this.staffKeys);
    }

    viewOf({
        chatKey,
        key,
        name,
    }: Pick<VerifiedMember, "chatKey" | "key" | "name">): MemberView {
        const { credentials, displayName, store } = this.#deps;
        const { state } = store;
        const tag = memberTagOf(credentials.primitives, chatKey ?? key);
        const namesakes = this.#keysByName.get(fold(name)) ?? new Set();
        const isAmbiguous =
            namesakes.size > (namesakes.has(key) ? 1 : 0) ||
            (key !== this.#ownKey &&
                leadingNames(fold(displayName())).includes(fold(name)));
        const roleFor = (each: string): Role =>
            state ? roleOf(state, each) : "member";
        const role = roleFor(key);
        const staff = this.staff.map((each) => ({
            name: each.name,
            role: roleFor(each.key),
        }));
        return {
            chatKey,
            imitates: imitatedRole({ name, role }, staff),

            isNew: !may(role, "postFreely") && this.#isInFirstDay(key),
            isSelf: key === this.#ownKey,
            key,
            mention: mentionOf(name, tag, isAmbiguous),
            name: name || NAMELESS,
            role,
            status: this.#statusOf({ chatKey, key }),
            tag,
        };
    }

    #isSecondKey({ chatKey, isSecondKey, key }: VerifiedMember): boolean {
        return (
            isSecondKey === true ||
            (this.bySenderKey(chatKey ?? key)?.key ?? key) !== key
        );
    }

    #isInFirstDay(key: string): boolean {
        const { anonymous, store } = this.#deps;
        const endsAt = (this.get(key)?.newUntil ?? 0) * HOUR;
        return !store.state?.skipsFirstDay && endsAt > anonymous.serverNow();
    }

    #lookUp(keys: string[]): Promise<[MemberEntry[], CommunityState]> {
        return this.#deps.controlLog.ask("lookup", () => ({
            keys: keys.map((key) => fromHex(key)),
        }));
    }

    #remember(member: VerifiedMember): void {
        const { chatKey, key } = member;
        const before = this.#byKey.get(key);
        for (const name of leadingNames(fold(before?.name ?? "")))
            this.#keysByName.get(name)?.delete(key);
        for (const name of leadingNames(fold(member.name))) {
            const namesakes = this.#keysByName.get(name) ?? new Set();
            this.#keysByName.set(name, namesakes.add(key));
        }
        this.#byKey.set(key, member);
        if (chatKey && !this.#isSecondKey(member))
            this.#byChatKey.set(chatKey, member);
    }

    #statusOf(
        member: Pick<VerifiedMember, "chatKey" | "key">,
    ): MemberView["status"] {
        const { state } = this.#deps.store;
        if (
            state &&
            isBanned(this.#deps.credentials, state, member, state.epoch)
        )
            return "banned";
        if (this.#deps.store.suspensionOf(member.key)) return "suspended";
        return this.get(member.key)?.hasLeft ? "left" : "member";
    }

    #verifyCard(
        { card, key }: MemberEntry,
        { epochs }: CommunityState,
    ): null | Pick<VerifiedMember, "chatKey" | "name" | "revision"> {
        const { credentials } = this.#deps;
        const { id, primitives } = credentials;
        const content =
            card && openCard(credentials, epochs[card.epoch]?.key, key, card);
        if (!content) return null;
        const chatKey = formatChatKey(content.chatKey);
        // A member keeps their first chat key, or their earlier posts would be out of a moderator's reach.
        const known = this.get(toHex(key))?.chatKey;
        const isGenuine =
            statements.card.verify(primitives, key, id, card, card.signature) &&
            (known
                ? known === chatKey
                : provesChatKey(credentials, key, content));
        const { revision } = card;
        return isGenuine
            ? { chatKey, name: cleanName(content.name), revision }
            : null;
    }

    #verifyEntry(
        entry: MemberEntry,
        state: CommunityState,
    ): null | VerifiedMember {
        const { credentials } = this.#deps;
        const key = toHex(entry.key);
        const before = this.#byKey.get(key);
        const provenUntil = Math.max(
            key === toHex(state.ownerKey) ? EVERY_EPOCH : -1,
            before?.provenUntil ?? -1,
            listedIn(credentials, state, entry),
            admittedIn(credentials, state, entry),
        );
        if (provenUntil < 0) return null;
        // A member with an unreadable card is listed and heard under their key, so that they cannot hide from moderators.
        const {
            chatKey = null,
            name = "",
            revision = 0,
        } = this.#verifyCard(entry, state) ?? before ?? {};
        const { active, card, newUntil, version } = entry;
        const hadJunkCard =
            before?.hadJunkCard === true || (card !== null && chatKey === null);
        return {
            community: state.id,
            key,
            chatKey,
            name,
            revision,
            ...(hadJunkCard && { hadJunkCard }),
            hasLeft: !active,
            ...(newUntil !== undefined && { newUntil }),
            provenUntil,
            version,
        };
    }
}
