import type { Communities } from "../communities/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Connectivity } from "../core/transport/index.ts";

import { isFinal, isRejection } from "../communities/index.ts";
import { InputError, OfflineError } from "../core/errors.ts";
import { type GroupRequest, groupRequests, keyOf } from "./records.ts";
import { markAnswered, waitingRequests } from "./requests.ts";
import { MAX_GROUP_SIZE } from "./views.ts";

export const NOT_A_GROUP =
    "This invite is not for a small group, so you have not joined.";

interface Deps {
    communities: Pick<
        Communities,
        "detail" | "join" | "leave" | "on" | "preview"
    >;
    db: Database;
    connectivity: Connectivity;
    tasks: Tasks;
}

/** Joins the groups whose requests were accepted, whenever the server can be reached. */
export class GroupJoiner {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { communities, db, connectivity, tasks } = deps;
        const { wake } = tasks.job(() => this.#run());
        db.watch(groupRequests, wake);
        connectivity.on("ready", wake);
        communities.on("change", (id) => {
            const isJoining = ({ groupId, state }: GroupRequest): boolean =>
                groupId === id && state === "joining";
            if (db.all(groupRequests).some(isJoining)) wake();
        });
    }

    /** A new link, or Decline, may have come while the server was asked. */
    #ifUnchanged(
        request: GroupRequest,
        work: (tx: Transaction) => void,
    ): Promise<void> {
        return this.#deps.db.transact((tx) => {
            if (tx.peek(groupRequests, keyOf(request))?.clock === request.clock)
                work(tx);
        });
    }

    async #join(request: GroupRequest, link: string): Promise<void> {
        const { communities, db } = this.#deps;
        const { groupId } = request;
        const group = communities.detail(groupId);
        if (request.state === "joining" && group) {
            if (group.status === "member" || group.status === "loading")
                return this.#ifUnchanged(request, (tx) =>
                    markAnswered(tx, request),
                );
            // The queue still has the join. If it was refused there, a second try brings the reason.
            if (group.status !== "refused" && group.status !== "removed")
                return;
        }
        // Joining shows this person's name and chat key to every member, so first see who they are.
        const { alreadyMember, isGroup, memberCount, needsApproval } =
            await communities.preview(link);
        if (!alreadyMember && (!isGroup || memberCount >= MAX_GROUP_SIZE))
            throw new InputError(NOT_A_GROUP);
        // A suspension has paused the link. Asking would spend it, and a group has no queue to answer from.
        if (!alreadyMember && needsApproval) throw new OfflineError(true);
        if (!db.peek(groupRequests, keyOf(request))) return;
        await communities.join(link);
        await this.#ifUnchanged(request, (tx) =>
            tx.put(groupRequests, { ...request, state: "joining" }),
        );
    }

    async #refuse(request: GroupRequest, refusal: string): Promise<void> {
        const { communities } = this.#deps;
        await this.#ifUnchanged(request, (tx) =>
            tx.put(groupRequests, { ...request, refusal }),
        );
        const group = communities.detail(request.groupId);
        if (group?.isGroup && group.status === "refused")
            await communities.leave(group.id);
    }

    /** One request that has to wait holds up none of the others. */
    async #run(): Promise<void> {
        const { db, connectivity } = this.#deps;
        const failures: unknown[] = [];
        for (const request of waitingRequests(db)) {
            const { link, refusal, state } = request;
            if (!connectivity.isReady) return;
            if (link === null || refusal !== null || state === "unanswered")
                continue;
            try {
                await this.#join(request, link);
            } catch (error) {
                if (isFinal(error)) await this.#refuse(request, error.message);
                // A lost race passes as an outage does.
                else
                    failures.push(
                        isRejection(error) ? new OfflineError(true) : error,
                    );
            }
        }
        if (failures.length > 0) throw failures[0];
    }
}
