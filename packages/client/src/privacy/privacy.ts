import { readOwnRows, type StoredTable } from "@ecmw/wire/privacy";

import type { Communities } from "../communities/index.ts";
import type { Http } from "../core/transport/index.ts";
import type { Enrolment } from "../identity/index.ts";

interface Deps {
    communities: Communities;
    enrolment: Enrolment;
    http: Http;
}

/** Shows and deletes what the server holds for this account. */
export class Privacy {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** The caller erases this device afterwards. */
    async deleteFromServer(): Promise<void> {
        // Only the phone knows which communities are the account's.
        await this.#deps.communities.leaveAll();
        await this.#deps.enrolment.deleteAccount();
    }

    /** Every table that the server has, with the rows of this account and of its community keys as they are now. */
    async serverTables(): Promise<StoredTable[]> {
        const { communities, http } = this.#deps;
        const { tables } = await http.call(readOwnRows, {});
        const asMember = await Promise.all(
            communities.list().map(({ id }) => communities.serverTables(id)),
        );
        return tables.map((table) => {
            const parts = [
                table,
                ...asMember.flat().filter(({ name }) => name === table.name),
            ];
            return {
                ...table,
                count: parts.reduce((sum, { count }) => sum + count, 0),
                rows: parts.flatMap(({ rows }) => rows),
            };
        });
    }
}
