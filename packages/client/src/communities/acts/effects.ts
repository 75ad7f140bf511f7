import { may, rulesOf } from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Transaction } from "../../core/database/index.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";

import { messageKey, messages } from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { standingActs, type VerifiedAct } from "../state/standingActs.ts";
import { logAct } from "./log.ts";
import { purgeKey, purges } from "./records.ts";

interface Deps {
    history: History;
    members: VerifiedMembers;
    store: CommunityStore;
}

/** Applies verified acts to this device. They give the same result in any order, and however often. */
export class ActEffects {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async apply(tx: Transaction, acts: VerifiedAct[]): Promise<void> {
        const { store } = this.#deps;
        this.#updateStanding(tx, acts);
        for (const act of acts) {
            const { deed, details } = act;
            const { against } = rulesOf(deed);
            if (against && details.purges) this.#startPurge(tx, against, act);
            if (deed.type === "erase" && details.post)
                await this.#retract(tx, deed.member, details.post);
            // These only tell the server which posts a purge covers.
            const isSweep =
                deed.type === "erase" &&
                !details.post &&
                !details.purges &&
                tx.peek(
                    purges,
                    purgeKey({ community: store.id, member: deed.member }),
                );
            if (may(store.role, "readLog") && !isSweep)
                logAct(tx, store.id, act);
        }
    }

    /** Await it before `apply`, which must know whose posts an act deletes or pins. */
    prepare(acts: VerifiedAct[]): Promise<void> {
        const keys = acts.flatMap(({ deed, details }) =>
            deed.type === "pin"
                ? deed.author
                : details.post || details.purges
                  ? (rulesOf(deed).against ?? [])
                  : [],
        );
        return this.#deps.members.verifyUnknown(keys);
    }

    /** A post that has not arrived yet is deleted as it does. */
    async #retract(
        tx: Transaction,
        member: string,
        { channel, id }: { channel: string; id: string },
    ): Promise<void> {
        const { history, members, store } = this.#deps;
        if (!store.state?.channels.some((each) => each.id === channel)) return;
        const conversationId = conversationIdOf(store.id, channel);
        const [senderKey, ...earlier] = members.senderKeysOf(member);
        await history.retract(tx, { conversationId, id, senderKey });
        for (const key of earlier) {
            const ref = { conversationId, id, senderKey: key };
            if (await tx.get(messages, messageKey(ref)))
                await history.retract(tx, ref);
        }
    }

    #startPurge(
        tx: Transaction,
        member: string,
        { by, details, seq }: VerifiedAct,
    ): void {
        const { id: community, ownKey } = this.#deps.store;
        const known = tx.peek(purges, purgeKey({ community, member }));
        if (known && known.seq >= seq && known.at >= details.at) return;
        const isOwn = by === ownKey || (known?.isOwn === true && !known.isDone);
        tx.put(purges, {
            community,
            member,
            // Purges arrive in any order, and each covers all that came before it.
            seq: Math.max(seq, known?.seq ?? 0),
            at: Math.max(details.at, known?.at ?? 0),
            isOwn,
            isDone: false,
        });
    }

    #updateStanding(tx: Transaction, acts: VerifiedAct[]): void {
        const { id: community } = this.#deps.store;
        const { bySubject = {}, lastAct = 0 } =
            tx.peek(standingActs, community) ?? {};
        const changed: Record<string, VerifiedAct> = {};
        for (const act of acts) {
            const { subject } = rulesOf(act.deed);
            if (subject === undefined) continue;
            const known = changed[subject] ?? bySubject[subject];
            // The last fetch covered what came before it. A suspension counts even if the server left it out.
            const isNews = act.seq > lastAct || act.deed.type === "suspend";
            if (isNews && (!known || known.seq < act.seq))
                changed[subject] = act;
        }
        if (Object.keys(changed).length > 0)
            tx.put(standingActs, {
                community,
                lastAct,
                bySubject: { ...bySubject, ...changed },
            });
    }
}
