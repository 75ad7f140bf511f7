import type { Primitives } from "@ecmw/crypto";

import { memberKeys } from "@ecmw/crypto/communities";
import {
    readMemberRows,
    readOwnRows,
    type StoredTable,
} from "@ecmw/wire/privacy";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type {
    AccountSocket,
    AnonymousSocket,
} from "../core/transport/index.ts";

import { membershipHistory, syncedMemberships } from "../communities/index.ts";
import { fetchSnapshot } from "../core/sync/index.ts";

const REQUESTS_AT_ONCE = 8;

interface Deps {
    accountSecret: Uint8Array;
    clock: Clock;
    db: Database;
    anonymous: AnonymousSocket;
    socket: AccountSocket;
    primitives: Primitives;
}

/** Shows what the server holds for this account. */
export class Privacy {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Every table that the server has, with the rows of this account and of its community keys, former ones included. */
    async serverTables(): Promise<StoredTable[]> {
        const { tables } = await this.#deps.socket.call(readOwnRows, {});
        const asMember = await this.#memberTables();
        return tables.map((table) => {
            const parts = [
                table,
                ...asMember.filter(({ name }) => name === table.name),
            ];
            return {
                ...table,
                count: parts.reduce((sum, { count }) => sum + count, 0),
                rows: parts.flatMap(({ rows }) => rows),
            };
        });
    }

    async #memberTables(): Promise<StoredTable[]> {
        const { accountSecret, db, anonymous, primitives } = this.#deps;
        const served = await fetchSnapshot(this.#deps, syncedMemberships);
        const due = await membershipHistory(db, served);
        const found: StoredTable[] = [];
        while (due.length > 0) {
            const replies = await Promise.all(
                due.splice(0, REQUESTS_AT_ONCE).map(({ salt }) =>
                    anonymous.call(readMemberRows, {
                        member: memberKeys(primitives, accountSecret, salt)
                            .signing,
                    }),
                ),
            );
            found.push(...replies.flatMap(({ tables }) => tables));
        }
        return found;
    }
}
