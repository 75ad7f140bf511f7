import type { Kysely } from "kysely";

import { equalBytes, toHex } from "@ecmw/crypto";
import { MINUTE, Refusal } from "@ecmw/wire";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import {
    endPairing,
    openPairing,
    PAIRING_CODE_LIFETIME,
    PAIRING_TURN_LIFETIME,
    pairingRefusal,
    readCopy,
    readPairing,
    writeCopy,
    writePairing,
} from "@ecmw/wire/pairing";

import type { IdentityTables } from "../identity/tables.ts";

import { writeOf } from "../capacity/capacity.ts";
import { defineDomain } from "../domain.ts";
import { findCopyPart, storeCopyPart } from "./copies.ts";
import {
    pairingDeclarations,
    pairingMigrations,
    type PairingTables,
} from "./tables.ts";

type Tables = IdentityTables & PairingTables;
type Pairing = PairingTables["pairings"];

/** A pairing that ran out stays this long, so that a late device is told why. */
const KEPT_AFTER_EXPIRY = 3 * MINUTE;

async function findPairing(
    db: Kysely<Tables>,
    channel: string,
): Promise<Pairing> {
    const found = await db
        .selectFrom("pairings")
        .selectAll()
        .where("channel", "=", channel)
        .executeTakeFirst();
    if (!found) throw pairingRefusal("unknown");
    return found;
}

/** It refuses an account that has none. */
async function countDevices(
    db: Kysely<Tables>,
    account: Uint8Array,
): Promise<number> {
    const devices = await db
        .selectFrom("devices")
        .select("mailbox")
        .where("account", "=", account)
        .execute();
    if (devices.length === 0)
        throw new Refusal(
            403,
            "unregistered",
            "This device is not registered yet. Try again in a moment.",
        );
    return devices.length;
}

function assertOpen(pairing: Pairing, now: number): void {
    if (pairing.ending) throw pairingRefusal(pairing.ending);
    if (pairing.expires_at <= now)
        throw pairingRefusal(pairing.turn === 0 ? "expired" : "timed_out");
}

/** All state is in the database and both devices poll, so any server process can serve either. */
export const pairing = defineDomain<Tables>({
    name: "pairing",
    migrations: pairingMigrations,
    tables: pairingDeclarations,
    start({ capacity, cluster, db, now, repeat, routes }) {
        /** Pairings are rare and are found by two keys, so all their changes take turns. */
        const change = <Result>(
            work: (tx: Kysely<Tables>) => Promise<Result>,
        ): Promise<Result> => cluster.transact("pairings", work);

        routes.serve(
            openPairing,
            ({ body: { channel }, caller: { account } }) =>
                change(async (tx) => {
                    if ((await countDevices(tx, account)) >= MAX_DEVICES)
                        throw pairingRefusal("full");
                    const holder = await tx
                        .selectFrom("pairings")
                        .select("account")
                        .where("channel", "=", channel)
                        .executeTakeFirst();
                    if (holder && !equalBytes(holder.account, account))
                        throw pairingRefusal("finished");
                    // A repeated request must not make a used code good again.
                    if (holder) return;
                    await tx
                        .insertInto("pairings")
                        .values({
                            account,
                            channel,
                            ending: null,
                            expires_at: now() + PAIRING_CODE_LIFETIME,
                            message: null,
                            turn: 0,
                        })
                        .execute();
                }),
        );

        routes.serve(
            writePairing,
            async ({ body, chargeAddress, params: { channel } }) => {
                chargeAddress(capacity, writeOf(body));
                const { message, turn } = body;
                const written = await change((tx) =>
                    tx
                        .updateTable("pairings")
                        .set({
                            expires_at: now() + PAIRING_TURN_LIFETIME,
                            message,
                            turn,
                        })
                        .where("channel", "=", channel)
                        .where("turn", "=", turn - 1)
                        .where("ending", "is", null)
                        .where("expires_at", ">", now())
                        .returning("turn")
                        .executeTakeFirst(),
                );
                if (written) return;
                const found = await findPairing(db, channel);
                // A retry after a lost reply: the message is there, or is already answered.
                const repeated =
                    found.turn === turn
                        ? found.message && equalBytes(found.message, message)
                        : found.turn === turn + 1 && turn > 1;
                if (turn === 1 && found.turn > 0 && !repeated)
                    throw pairingRefusal("finished");
                assertOpen(found, now());
                if (!repeated) throw pairingRefusal("mismatch");
            },
        );

        routes.serve(readPairing, async ({ params }) => {
            const found = await findPairing(db, params.channel);
            assertOpen(found, now());
            return {
                message: found.turn === params.turn ? found.message : null,
            };
        });

        routes.serve(endPairing, ({ params: { channel, ending } }) =>
            change(async (tx) => {
                const open = tx
                    .updateTable("pairings")
                    .where("channel", "=", channel)
                    .where("ending", "is", null);
                // A device calls off a pairing that has run out, and the other should still hear that it ran out.
                await open
                    .set({ ending, message: null })
                    .where("expires_at", ">", now())
                    .execute();
                await open.set({ message: null }).execute();
            }),
        );

        const copies = db.$pickTables<keyof PairingTables>();
        routes.serve(
            writeCopy,
            async ({ body, caller: { account }, chargeAddress, params }) => {
                chargeAddress(capacity, writeOf(body));
                await countDevices(db, account);
                await cluster.transact([toHex(account), params.channel], (tx) =>
                    storeCopyPart(
                        tx.$pickTables<keyof PairingTables>(),
                        account,
                        params.channel,
                        body,
                        now(),
                    ),
                );
            },
        );

        routes.serve(readCopy, ({ params }) =>
            findCopyPart(copies, params.channel, params.part),
        );

        repeat(MINUTE, async () => {
            const expired = await db
                .selectFrom("history_copies")
                .select("channel")
                .where("expires_at", "<", now())
                .execute();
            // Without the channel's key, this could delete a part that has just replaced the expired one.
            for (const { channel } of expired)
                await cluster.transact(channel, (tx) =>
                    tx
                        .deleteFrom("history_copies")
                        .where("channel", "=", channel)
                        .where("expires_at", "<", now())
                        .execute(),
                );
            await change((tx) =>
                tx
                    .deleteFrom("pairings")
                    .where("expires_at", "<", now() - KEPT_AFTER_EXPIRY)
                    .execute(),
            );
        });
    },
});
