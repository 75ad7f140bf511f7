import { fromHex, toHex } from "@ecmw/crypto";
import { dayOf, HOUR } from "@ecmw/wire";
import {
    askFrame,
    changeCommunity,
    communityRefusal,
    createCommunity,
    deleteCommunity,
    joinCommunity,
    leaveCommunity,
    previewInvite,
    readImage,
    removeMember,
    replaceCard,
    restoreMembers,
    restoreRecords,
} from "@ecmw/wire/communities";

import type { Service } from "./service.ts";

import { defineDomain } from "../domain.ts";
import { RateLimiter } from "../http/rateLimiter.ts";
import { Audience } from "./audience.ts";
import * as control from "./control.ts";
import { preview } from "./invites.ts";
import { BARE } from "./memberRows.ts";
import * as members from "./members.ts";
import { communityMigrations } from "./migrations.ts";
import { answerQueries } from "./queries.ts";
import { Rosters } from "./rosters.ts";
import {
    communityDeclarations,
    type CommunityTables,
    MemberState,
} from "./tables.ts";

async function sweep({ db, now }: Service): Promise<void> {
    const today = dayOf(now());
    await db
        .deleteFrom("community_posts")
        .where("expires_day", "<=", today)
        .execute();
    await db
        .deleteFrom("community_members")
        .where("expires_day", "<=", today)
        .where("state", "=", MemberState.former)
        .execute();
    // Of someone who is banned, or whom the owner has yet to drop, the key alone must stay.
    await db
        .updateTable("community_members")
        .set({ ...BARE, expires_day: null })
        .where("expires_day", "<=", today)
        .execute();
    await db
        .updateTable("communities")
        .set({ held_until: 0 })
        .where("held_until", ">", 0)
        .where("held_until", "<", now())
        .execute();
}

/** Handlers take the caller's community key and never the account, so no row can tie the two. */
export const communities = defineDomain<
    CommunityTables,
    { rateScale?: number }
>({
    name: "communities",
    migrations: communityMigrations,
    tables: communityDeclarations,
    start({ clock, cluster, db, now, options, repeat, routes, sockets }) {
        const service: Service = {
            audience: new Audience(cluster, db),
            cluster,
            db,
            now,
            rosters: new Rosters(),
        };
        sockets.on("close", (connection) =>
            service.audience.disconnect(connection),
        );
        sockets.onFrame(
            askFrame,
            answerQueries(
                service,
                new RateLimiter(clock, options.rateScale ?? 1),
            ),
        );
        repeat(HOUR, () => sweep(service));

        routes.serve(createCommunity, ({ body, caller }) =>
            control.create(service, caller.proofKey, body),
        );
        routes.serve(deleteCommunity, ({ body, params }) =>
            control.close(service, params.id, body.closure),
        );
        routes.serve(changeCommunity, ({ body, caller, params }) =>
            control.change(service, params.id, caller.proofKey, body),
        );
        routes.serve(removeMember, ({ body, caller, params }) => {
            const { action } = control.readRecord(body.record);
            if (
                action.type !== "rotate" ||
                !action.banned ||
                toHex(action.banned) !== params.key
            )
                throw communityRefusal("bad_record");
            return control.change(service, params.id, caller.proofKey, body);
        });
        routes.serve(restoreRecords, ({ body, params }) =>
            control.restore(service, params.id, body),
        );

        routes.serve(previewInvite, ({ params }) =>
            preview(service, params.id, fromHex(params.key)),
        );
        routes.serve(joinCommunity, ({ body, caller }) =>
            members.join(service, caller.proofKey, body),
        );
        routes.serve(leaveCommunity, ({ body, caller, params }) =>
            members.leave(service, params.id, caller.proofKey, body),
        );
        routes.serve(replaceCard, ({ body, caller, params }) =>
            members.changeCard(service, params.id, caller.proofKey, body),
        );
        routes.serve(restoreMembers, ({ body, caller, params }) =>
            members.restore(service, params.id, caller.proofKey, body),
        );

        routes.serve(readImage, async ({ params }) => {
            const row = await db
                .selectFrom("community_images")
                .select("image")
                .where("community", "=", params.id)
                .where("hash", "=", fromHex(params.hash))
                .executeTakeFirst();
            if (!row) throw communityRefusal("no_image");
            return row;
        });
    },
});
