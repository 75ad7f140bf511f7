import type { Primitives } from "@ecmw/crypto";

import { mutex } from "@ecmw/wire";
import { type LoggedPost, MAX_MEMBERS, rulesOf } from "@ecmw/wire/communities";

import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { ControlLogSync, SyncPoint } from "../controlLog/sync.ts";
import type { CommunityStore } from "../state/store.ts";
import type { ActEffects } from "./effects.ts";

import { pacer } from "../../core/tasks/index.ts";
import { standingActs, type VerifiedAct } from "../state/standingActs.ts";
import { ServerProblem } from "../transport/refusals.ts";
import { actDigest, verifyAct } from "./verification.ts";

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    db: Database;
    effects: ActEffects;
    primitives: Primitives;
    store: CommunityStore;
}

/** Fetches the acts that are in force, which a device needs however little of the post log it has read. */
export class StandingSync {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Does nothing if they are as they were at the last fetch. */
    catchUp(syncPoint: SyncPoint): Promise<void> {
        const { db, store } = this.#deps;
        return this.#mutex(async () => {
            if (
                syncPoint.lastAct ===
                (db.peek(standingActs, store.id)?.lastAct ?? 0)
            )
                return;
            const before = new Set(Object.values(store.standing));
            await this.#save(syncPoint, await this.#fetch(), before);
        });
    }

    async #fetch(): Promise<VerifiedAct[]> {
        const { clock, controlLog, primitives, store } = this.#deps;
        const scope = { id: store.id, primitives };
        const known = new Map(
            Object.values(store.standing).map((act) => [act?.digest, act]),
        );
        const yieldToUi = pacer(clock);
        const acts: VerifiedAct[] = [];
        for (let after = 0, count = 0; count <= 2 * MAX_MEMBERS;) {
            const [page, state] = await controlLog.ask("standing", () => ({
                after,
            }));
            const last: LoggedPost | undefined = page.at(-1);
            if (!last) return acts;
            if (last.seq <= after) break;
            for (const post of page) {
                const same = known.get(actDigest(scope, post));
                const act =
                    same?.seq === post.seq
                        ? same
                        : verifyAct(scope, state, post, { chained: false });
                if (act) acts.push(act);
                await yieldToUi();
            }
            after = last.seq;
            count += page.length;
        }
        throw new ServerProblem("unreadable");
    }

    /** The server says which acts still stand, but it cannot lift a suspension that this device has seen. */
    async #save(
        { lastAct, lastPost }: SyncPoint,
        fetched: VerifiedAct[],
        before: Set<undefined | VerifiedAct>,
    ): Promise<void> {
        const { effects, store } = this.#deps;
        const fresh = fetched.filter((act) => !before.has(act));
        await effects.prepare(fresh);
        await store.transact(async (tx) => {
            const bySubject: Record<string, VerifiedAct> = {};
            const keep = (act: VerifiedAct): void => {
                const { subject } = rulesOf(act.deed);
                if (
                    subject !== undefined &&
                    (bySubject[subject]?.seq ?? 0) <= act.seq
                )
                    bySubject[subject] = act;
            };
            fetched.forEach(keep);
            for (const act of Object.values(store.standing)) {
                if (!act) continue;
                // It came live during the fetch.
                if (!before.has(act) && act.seq > lastAct) keep(act);
                // A restored server uses the lost posts' numbers again.
                else if (
                    act.deed.type === "suspend" &&
                    store.suspensionOf(act.deed.member)
                )
                    keep({ ...act, seq: Math.min(act.seq, lastPost.seq) });
            }
            tx.put(standingActs, { community: store.id, lastAct, bySubject });
            await effects.apply(tx, fresh);
        });
    }
}
