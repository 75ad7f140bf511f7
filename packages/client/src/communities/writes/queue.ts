import type { Database, Transaction } from "../../core/database/index.ts";
import type { CommunityScope } from "../formats/sealing.ts";
import type { WriteRequest } from "./requests.ts";

import { randomUuid } from "../../conversations/index.ts";
import { type QueuedWrite, queuedWrites } from "./records.ts";

export const startsMembership = ({ intent }: QueuedWrite): boolean =>
    intent.type === "create" || intent.type === "join";

export const rotatesKey = ({ intent }: QueuedWrite): boolean =>
    ["dismiss", "remove", "renew", "revoke"].includes(intent.type);

/** Adds a write to the end of a community's queue, and returns its id. */
export function enqueueWrite(
    tx: Transaction,
    { id: community, primitives }: CommunityScope,
    intent: WriteRequest,
    label: string,
    { mustLand = false } = {},
): string {
    const id = randomUuid(primitives);
    const order =
        1 + Math.max(0, ...tx.all(queuedWrites).map((write) => write.order));
    tx.put(queuedWrites, {
        community,
        id,
        order,
        intent,
        label,
        mustLand,
        refusal: null,
    });
    return id;
}

/** Reads one community's queued writes. `WriteSender` sends them. */
export class WriteQueue {
    readonly #communityId: string;
    readonly #db: Database;

    constructor(db: Database, communityId: string) {
        this.#communityId = communityId;
        this.#db = db;
    }

    /** Oldest first, with the refused ones that have not been dismissed. */
    get all(): QueuedWrite[] {
        return this.#db
            .all(queuedWrites)
            .filter(({ community }) => community === this.#communityId);
    }

    get hasRotation(): boolean {
        return this.all.some(
            (write) => rotatesKey(write) && write.refusal === null,
        );
    }

    get isLeaving(): boolean {
        return this.next()?.intent.type === "leave";
    }

    /** A leave goes first, since nothing else is worth sending to a community that is about to be left. */
    next(): QueuedWrite | undefined {
        const waiting = this.all.filter(({ refusal }) => refusal === null);
        return (
            waiting.find(({ intent }) => intent.type === "leave") ?? waiting[0]
        );
    }
}
