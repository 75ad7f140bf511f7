import type { KeyPair } from "@ecmw/crypto";

import {
    type Answer,
    firstPage,
    RECORDS_PER_PAGE,
    restoreRecords,
} from "@ecmw/wire/communities";

import type { Database } from "../../core/database/index.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";
import type { MemberRequests } from "../transport/memberRequests.ts";

import { postRulesOf } from "../state/communityState.ts";
import { ignoreRejection } from "../transport/refusals.ts";
import { storedRecordsAfter } from "./storage.ts";

/** What a server answers a member whom it has lost. Its backup may still hold their request to join. */
const UNLISTED: Answer<"watch">["state"][] = ["declined", "unknown", "waiting"];

interface Deps {
    db: Database;
    anonymous: AnonymousSocket;
    jobs: CommunityJobs;
    requests: MemberRequests;
    signingKey: KeyPair;
    store: CommunityStore;
}

/** Sends a server that was restored from a backup what it has lost: records, this membership, or the deletion. Any member can. */
export class ServerRecovery {
    readonly #deps: Deps;
    /** The number of the newest record when this member last sent their roster proof. */
    #proofSentAt = 0;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.jobs.add(() => this.#resendDeletion());
    }

    /** Watches the community. If the answer shows that the server lacks something, sends it and watches again. */
    async watch(): Promise<Answer<"watch">> {
        const { requests, store } = this.#deps;
        const { membership, state } = store;
        const since = state?.head.seq ?? 0;
        let answer = await requests.watch(since);
        if (!state) return answer;
        if ("head" in answer && answer.head.seq < since) {
            await this.#resendRecords(answer.head.seq, since).catch(
                ignoreRejection,
            );
            answer = await requests.watch(since);
        }
        const lacksProof =
            answer.state === "member" &&
            answer.damaged &&
            membership.proof !== null &&
            this.#proofSentAt !== since;
        if (!UNLISTED.includes(answer.state) && !lacksProof) return answer;
        await requests
            .join(state, postRulesOf(state), membership)
            .catch(ignoreRejection);
        this.#proofSentAt = since;
        return requests.watch(since);
    }

    async #resendDeletion(): Promise<void> {
        const { requests, store } = this.#deps;
        const { closure } = store.membership;
        if (!closure) return;
        const answer = await requests.watch(store.state?.head.seq ?? 0);
        if (answer.state !== "deleted")
            await requests.delete(closure).catch(ignoreRejection);
    }

    async #resendRecords(after: number, upTo: number): Promise<void> {
        const { db, anonymous, signingKey, store } = this.#deps;
        const limit = Math.min(RECORDS_PER_PAGE, upTo - after);
        const body = firstPage(
            await storedRecordsAfter(db, store.id, after, limit),
            (signed) => signed.body.length,
        );
        if (body.length === 0) return;
        await anonymous.call(restoreRecords, {
            body,
            params: { id: store.id },
            member: signingKey,
        });
        await this.#resendRecords(after + body.length, upTo);
    }
}
