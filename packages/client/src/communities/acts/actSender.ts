import { DAY } from "@ecmw/wire";
import { POST_DAYS } from "@ecmw/wire/communities";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { ActRequest } from "../writes/requests.ts";

import { type Act, sealAct } from "../formats/act.ts";
import {
    type CommunityState,
    isBannedSince,
    postRulesOf,
} from "../state/communityState.ts";
import { enqueueWrite } from "../writes/queue.ts";
import { sentActs } from "./records.ts";
import { type ActOrder, actRequestOf } from "./requests.ts";

interface Deps {
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    serverNow: () => number;
    store: CommunityStore;
}

/** A suspension that the owner's log has overtaken must not undo a later unban, so only its deletion of posts is left. */
function stillDue(
    state: CommunityState,
    { deed, details, epoch }: ActRequest,
): Act {
    return deed.type === "suspend" && isBannedSince(state, deed.member, epoch)
        ? { deed: { ...deed, type: "erase" }, details }
        : { deed, details };
}

/** A purge covers what was posted while it waited to be sent, unless the member has been let back in since. */
function dated(
    { bans }: CommunityState,
    request: ActRequest,
    now: number,
): ActRequest {
    const { deed, details, epoch } = request;
    if (deed.type !== "suspend" || !details.purges) return request;
    const wasLetBackIn = bans.some(
        (ban) => ban.key === deed.member && ban.lifted && ban.epoch > epoch,
    );
    return wasLetBackIn
        ? request
        : { ...request, details: { ...details, at: Math.floor(now) } };
}

/** Signs and sends this account's acts. Each takes effect here, as everywhere, when it comes back in the post log. */
export class ActSender {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    enqueue(tx: Transaction, order: ActOrder, label: string): string {
        const { credentials, serverNow, store } = this.#deps;
        return enqueueWrite(
            tx,
            credentials,
            actRequestOf(credentials, store, order, serverNow()),
            label,
        );
    }

    /** Deletes the copies that are older than any backup from which the server could still serve their posts. */
    async forgetExpired(): Promise<void> {
        const { db, serverNow, store } = this.#deps;
        const from = {
            position: Math.max(0, Math.floor(serverNow()) - POST_DAYS * DAY),
        };
        const due = await db.list(sentActs, {
            from,
            order: "desc",
            scope: store.id,
        });
        if (due.length > 0)
            await db.transact((tx) =>
                due.forEach(({ request }) => tx.delete(sentActs, request.id)),
            );
    }

    /** Queues every sent act again, after a server restore. The server stores only those that it lacks. */
    async requeueSent(): Promise<void> {
        const { credentials, db, store } = this.#deps;
        const sent = await db.list(sentActs, { scope: store.id });
        if (sent.length === 0) return;
        await store.transact((tx) => {
            for (const { label, request } of sent) {
                enqueueWrite(tx, credentials, request, label);
                tx.delete(sentActs, request.id);
            }
        });
    }

    async send(queued: ActRequest, label: string): Promise<void> {
        const { controlLog, credentials, serverNow, store } = this.#deps;
        const { state: known } = await controlLog.ensureSynced();
        const request = dated(known, queued, serverNow());
        const { details, erases, id } = request;
        if (stillDue(known, request).deed !== request.deed && !details.purges)
            return;
        await controlLog.ask("publish", (state) => ({
            posts: [
                {
                    ...sealAct(
                        credentials,
                        postRulesOf(state),
                        id,
                        stillDue(state, request),
                    ),
                    ...(erases && { erases }),
                },
            ],
        }));
        await store.transact((tx) =>
            tx.put(sentActs, {
                community: store.id,
                label,
                request,
                at: details.at,
            }),
        );
    }
}
