import { equalBytes } from "@ecmw/crypto";
import { decode } from "@ecmw/wire";
import {
    type Answer,
    controlRecordSchema,
    deleteCommunity,
    firstPage,
    RECORDS_PER_PAGE,
    restoreRecords,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Community } from "./community.ts";

import { rulesOf } from "./charter.ts";
import { present } from "./joining.ts";
import { controlRecords } from "./records.ts";
import { ignoreFinal } from "./troubles.ts";

/** Gives a server that was restored from a backup what it has lost. Any member can. */
export class Restorer {
    readonly #community: Community;
    /** The head at which this member last showed their proof to a damaged server. */
    #provenAt = 0;

    constructor(community: Community) {
        this.#community = community;
        community.job(() => this.#keepDeleted());
    }

    async holds({ body }: SignedRecord): Promise<boolean> {
        const { seq } = decode(controlRecordSchema, body);
        const [stored] = await this.#recordsAfter(seq - 1, 1);
        return stored !== undefined && equalBytes(stored.body, body);
    }

    /** What the server says once it has been given whatever it lacked. */
    async watch(): Promise<Answer<"watch">> {
        const community = this.#community;
        const { charter, follower, seat } = community;
        const since = charter?.head.seq ?? 0;
        let answer = await follower.watch(since);
        if (!charter) return answer;
        if ("head" in answer && answer.head.seq < since) {
            await this.#putBack(answer.head.seq, since).catch(ignoreFinal);
            answer = await follower.watch(since);
        }
        const lacksProof =
            answer.state === "member" &&
            answer.damaged &&
            seat.proof !== null &&
            this.#provenAt !== since;
        if (answer.state !== "unknown" && !lacksProof) return answer;
        await present(community, charter, rulesOf(charter), seat).catch(
            ignoreFinal,
        );
        this.#provenAt = since;
        return follower.watch(since);
    }

    async #keepDeleted(): Promise<void> {
        const { account, charter, follower, id, keys, seat } = this.#community;
        if (!seat.closure) return;
        const answer = await follower.watch(charter?.head.seq ?? 0);
        if (answer.state === "deleted") return;
        await account.http
            .call(deleteCommunity, {
                body: { closure: seat.closure },
                params: { id },
                proof: keys.signing,
            })
            .catch(ignoreFinal);
    }

    async #putBack(after: number, upTo: number): Promise<void> {
        const { account, id, keys } = this.#community;
        const limit = Math.min(RECORDS_PER_PAGE, upTo - after);
        const body = firstPage(
            await this.#recordsAfter(after, limit),
            (signed) => signed.body.length,
        );
        if (body.length === 0) return;
        await account.http.call(restoreRecords, {
            body,
            params: { id },
            proof: keys.signing,
        });
        await this.#putBack(after + body.length, upTo);
    }

    async #recordsAfter(seq: number, limit: number): Promise<SignedRecord[]> {
        const { account, id } = this.#community;
        const stored = await account.db.list(controlRecords, {
            from: { position: seq },
            limit,
            scope: id,
        });
        return stored.map(({ signed }) => signed);
    }
}
