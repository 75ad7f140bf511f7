import type { Kysely } from "kysely";

import { readMemberRows, readOwnRows } from "@ecmw/wire/privacy";

import { defineDomain, type Domain } from "../domain.ts";
import { serveDeletion } from "./deletion.ts";
import { type AnyTables, disclose } from "./disclosure.ts";
import {
    privacyDeclarations,
    privacyMigrations,
    type PrivacyTables,
} from "./tables.ts";

export const privacy: Domain = defineDomain<PrivacyTables>({
    name: "privacy",
    migrations: privacyMigrations,
    tables: privacyDeclarations,
    start(context) {
        const { db, declared, routes } = context;
        const anyTable = db as unknown as Kysely<AnyTables>;

        routes.serve(readOwnRows, async ({ caller: { account } }) => {
            const devices = await db
                .selectFrom("devices")
                .select("mailbox")
                .where("account", "=", account)
                .execute();
            return {
                tables: await disclose(anyTable, declared, {
                    account: [account],
                    mailbox: devices.map(({ mailbox }) => mailbox),
                }),
            };
        });

        routes.serve(readMemberRows, async ({ caller }) => {
            const tables = await disclose(anyTable, declared, {
                member_key: [caller.memberKey],
            });
            return { tables: tables.filter(({ count }) => count > 0) };
        });

        serveDeletion(context);
    },
});
