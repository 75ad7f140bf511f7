import { derive, type Primitives, sign, signingPair } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { ringKeyFor } from "@ecmw/crypto/session";
import { LISTEN_KEY_LABEL } from "@ecmw/wire";

import type {
    Communities,
    Community,
    NotificationLevels,
} from "../communities/index.ts";
import type { Contacts } from "../contacts/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Self } from "../identity/index.ts";

import {
    conversationIdOf,
    EVERYONE,
    memberTagOf,
    RingTags,
} from "../communities/index.ts";
import { contactRecords, relationOf } from "../contacts/index.ts";
import { muteRecords } from "../conversations/index.ts";
import {
    type CommunityBell,
    type ContactBell,
    type DoorbellKeys,
    type ListenKey,
    targetKeyOf,
    targetOf,
} from "../core/push/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { peerSessions } from "../direct/index.ts";

export interface DoorbellKeyDeps {
    clock: Clock;
    communities: Pick<Communities, "parts">;
    contacts: Pick<Contacts, "ownProfile">;
    db: Database;
    levels: NotificationLevels;
    primitives: Primitives;
    self: Pick<Self, "accountSecret" | "device" | "mailbox">;
    targetKey: Uint8Array;
}

/** Works out what the doorbell may know from the unlocked account. */
export class DoorbellKeyMaker {
    readonly #contactKeys = new Map<string, Omit<ContactBell, "tagKeys">>();
    readonly #deps: DoorbellKeyDeps;
    readonly #listenKeys = new WeakMap<Uint8Array, ListenKey>();

    constructor(deps: DoorbellKeyDeps) {
        this.#deps = deps;
    }

    async make(): Promise<DoorbellKeys> {
        const { clock, communities, db, primitives, self } = this.#deps;
        const yieldToUi = pacer(clock);
        const tagKeys = this.#tagKeys();
        const contacts: ContactBell[] = [];
        const blocked: string[] = [];
        for (const contact of db.all(contactRecords)) {
            const { publicKey } = contact;
            if (contact.blocked) blocked.push(publicKey);
            if (
                relationOf(contact) !== "accepted" ||
                db.peek(muteRecords, publicKey)
            )
                continue;
            contacts.push({
                ...this.#keysOf(publicKey),
                tagKeys: tagKeys.get(publicKey) ?? [],
            });
            await yieldToUi();
        }
        const bells: CommunityBell[] = [];
        for (const community of communities.parts.registry.all) {
            const bell = await this.#bellOf(community, blocked);
            if (bell) bells.push(bell);
            await yieldToUi();
        }
        const { secret } = self.device.transport;
        return {
            communities: bells,
            contacts,
            listenKey: this.#listenKeyOf(secret, (key) =>
                sign(primitives, secret, LISTEN_KEY_LABEL, key),
            ),
            mailbox: self.mailbox,
        };
    }

    /** Null if nothing in it is set to notify, so that the doorbell does not know of it. */
    async #bellOf(
        { credentials, members, store }: Community,
        blocked: string[],
    ): Promise<CommunityBell | null> {
        const { levels, primitives, targetKey } = this.#deps;
        if (blocked.length > 0) await members.load();
        const { id, state } = store;
        if (!state || !store.isMember) return null;
        const level = levels.ofCommunity(id);
        const channels = state.channels.map((channel) => ({
            id: channel.id,
            level: levels.of(conversationIdOf(id, channel.id)),
        }));
        if (channels.every((channel) => channel.level === "none")) return null;
        const tags = new RingTags(credentials, state);
        const { root, signing } = credentials.keys;
        return {
            id,
            epoch: state.epoch,
            listenKey: this.#listenKeyOf(root, (key) =>
                statements.listenKey.sign(primitives, signing.secret, id, key),
            ),
            memberKey: signing.publicKey,
            ringKeys: tags.keys,
            names: { everyone: tags.nameOf(EVERYONE), own: tags.ownName },
            blocked: blocked.flatMap((chatKey) => {
                const name = tags.nameOf(memberTagOf(primitives, chatKey));
                const member = members.bySenderKey(chatKey);
                return member ? [name, member.key] : [name];
            }),
            staff: members.staffKeys,
            level,
            channels,
            targetKey: targetKeyOf(primitives, targetKey, id),
        };
    }

    #keysOf(chatKey: string): Omit<ContactBell, "tagKeys"> {
        const { primitives, self, targetKey } = this.#deps;
        const keys = this.#contactKeys.get(chatKey) ?? {
            ringKey: ringKeyFor(primitives, self.accountSecret, chatKey),
            target: targetOf(primitives, targetKey, chatKey),
        };
        this.#contactKeys.set(chatKey, keys);
        return keys;
    }

    #listenKeyOf(
        root: Uint8Array,
        certify: (publicKey: Uint8Array) => Uint8Array,
    ): ListenKey {
        const known = this.#listenKeys.get(root);
        if (known) return known;
        const { primitives } = this.#deps;
        const pair = signingPair(
            primitives,
            derive(primitives, root, "listen key"),
        );
        const made = { ...pair, certificate: certify(pair.publicKey) };
        this.#listenKeys.set(root, made);
        return made;
    }

    /** For contacts who may not have their ring key yet. */
    #tagKeys(): Map<string, Uint8Array[]> {
        const { contacts, db } = this.#deps;
        const byContact = new Map<string, Uint8Array[]>();
        for (const { chatKey, forgetAt, sessions } of db.all(peerSessions))
            if (forgetAt === null && !contacts.ownProfile.hasReached(chatKey))
                byContact.set(chatKey, [
                    ...(byContact.get(chatKey) ?? []),
                    ...sessions.map(({ session }) => session.inbound.tagKey),
                ]);
        return byContact;
    }
}
