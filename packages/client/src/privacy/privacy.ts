import { derive, equalBytes, toHex } from "@ecmw/crypto";
import { dayOf } from "@ecmw/wire";
import { removalMark } from "@ecmw/wire/identity";
import {
    deleteIdentity,
    readDeletionNotice,
    readOwnRows,
    type StoredTable,
} from "@ecmw/wire/privacy";

import type { Account } from "../account.ts";
import type { Client } from "../client.ts";

import { LockedError } from "../core/errors.ts";
import { VERSIONS_PER_DAY } from "../identity/index.ts";

/** Shows and deletes what the server holds for this account. */
export class Privacy {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
    }

    /** Follow it with `client.erase`, as `deleteAccount` does. */
    async deleteFromServer(): Promise<void> {
        const { communities, directory, enrolment, http, self } = this.#account;
        // Only the phone knows which communities are the account's.
        await communities.leaveAll();
        await enrolment.end(async () => {
            await directory.fetch(self.chatKey);
            const list = directory.get(self.chatKey);
            const others = (list?.devices ?? [])
                .filter(({ id }) => id !== self.device.id)
                .map(({ id }) => removalMark(id));
            // A removed device may not have heard yet, and the list that would tell it is about to go.
            const marks = [...others, ...(list?.removed ?? [])];
            for (
                let day = dayOf(http.serverNow());
                day * VERSIONS_PER_DAY < (list?.version ?? 0);
                day++
            )
                marks.push(`day ${day}`);
            await http.call(deleteIdentity, {
                body: { notices: marks.map((mark) => this.#notice(mark)) },
            });
        });
    }

    /** Contacts refuse a list older than one they hold, so an account that starts again must pass the deleted one's versions. */
    async firstUnusedDay(): Promise<number> {
        let day = dayOf(this.#account.http.serverNow());
        while (await this.#isNoticed(`day ${day}`)) day++;
        return day;
    }

    /** Every table that the server has, with the rows of this account and of its community keys as they are now. */
    async serverTables(): Promise<StoredTable[]> {
        const { communities, http } = this.#account;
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

    /** Tells a deletion on another device from a server that lost the account. */
    wasDeleted(): Promise<boolean> {
        return this.#isNoticed(removalMark(this.#account.self.device.id));
    }

    async #isNoticed(mark: string): Promise<boolean> {
        const { http, primitives } = this.#account;
        const expected = this.#notice(mark);
        const { notice } = await http.call(readDeletionNotice, {
            params: { name: toHex(primitives.sha256(expected)) },
        });
        return notice !== null && equalBytes(notice, expected);
    }

    #notice(mark: string): Uint8Array {
        const { primitives, self } = this.#account;
        return derive(primitives, self.accountSecret, "deletion notice", mark);
    }
}

/** The device is erased only once the server has agreed, so a failure can be tried again. */
export async function deleteAccount(
    client: Client,
    passcode: string,
): Promise<void> {
    const { account } = client;
    if (!account) throw new LockedError();
    await client.vault.withSeed(passcode, () => undefined);
    await account.privacy.deleteFromServer();
    await client.erase();
}
