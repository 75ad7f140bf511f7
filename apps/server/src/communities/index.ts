import { fromHex, toHex } from "@ecmw/crypto";
import { HOUR, MINUTE, type Route } from "@ecmw/wire";
import {
    askFrame,
    askToJoin,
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

import type { Handler, RouteCall } from "../http/router.ts";
import type { CommunityServices } from "./services.ts";

import { refundOnFailure, type Tier, writeOf } from "../capacity/capacity.ts";
import { defineDomain } from "../domain.ts";
import { RateLimiter } from "../http/rateLimiter.ts";
import * as controlLog from "./controlLog.ts";
import { deleteExpired, eraseDisappeared } from "./expiry.ts";
import { forgetFirstDays } from "./firstDay.ts";
import { preview } from "./invites.ts";
import { addJoinRequest, dropExpiredJoinRequests } from "./joinRequests.ts";
import * as members from "./members.ts";
import { communityMigrations } from "./migrations/index.ts";
import { Pacing } from "./pace.ts";
import { PostedBytes } from "./postedBytes.ts";
import { answerQueries } from "./queries.ts";
import { SignedRosterCache } from "./rosters.ts";
import { communityDeclarations, type CommunityTables } from "./tables.ts";
import { Watchers } from "./watchers.ts";

/** All of it is carried by the anonymous socket and signed by member keys, so it never learns an account. */
export const communities = defineDomain<
    CommunityTables,
    { rateScale?: number }
>({
    name: "communities",
    migrations: communityMigrations,
    tables: communityDeclarations,
    start({
        capacity,
        clock,
        cluster,
        db,
        now,
        options,
        randomBytes,
        repeat,
        routes,
        sockets,
    }) {
        const services: CommunityServices = {
            watchers: new Watchers(cluster, db),
            capacity,
            cluster,
            db,
            now,
            pacing: new Pacing(clock, options.rateScale ?? 1),
            postedBytes: new PostedBytes(now),
            randomBytes,
            rosters: new SignedRosterCache(),
        };
        sockets.on("close", (connection) =>
            services.watchers.disconnect(connection),
        );
        sockets.onFrame(
            askFrame,
            answerQueries(
                services,
                new RateLimiter(clock, options.rateScale ?? 1),
            ),
        );
        repeat(HOUR, () => dropExpiredJoinRequests(services));
        repeat(HOUR, () => deleteExpired(services));
        repeat(HOUR, () => {
            services.postedBytes.forgetYesterday();
            return Promise.resolve();
        });
        repeat(5 * MINUTE, () => eraseDisappeared(services));
        repeat(5 * MINUTE, () => forgetFirstDays(db, now()));

        /** For a route that adds to the database. */
        function serveWrite<Served extends Route>(
            route: Served,
            tierOf: (body: RouteCall<Served>["body"]) => Tier | undefined,
            handler: Handler<Served>,
        ): void {
            routes.serve(route, (call) =>
                refundOnFailure((refunds) => {
                    const write = writeOf(call.body, tierOf(call.body));
                    refunds.push(call.chargeAddress(capacity, write));
                    return handler(call);
                }),
            );
        }

        serveWrite(
            createCommunity,
            () => "growth",
            ({ body, caller }) =>
                controlLog.create(services, caller.memberKey, body),
        );
        routes.serve(deleteCommunity, ({ body, params }) =>
            controlLog.close(services, params.id, body.closure),
        );
        serveWrite(
            changeCommunity,
            ({ rotation }) => (rotation ? "removal" : undefined),
            ({ body, caller, params }) =>
                controlLog.change(services, params.id, caller.memberKey, body),
        );
        serveWrite(
            removeMember,
            () => "removal",
            ({ body, caller, params }) => {
                const { action } = controlLog.readRecord(body.record);
                if (
                    action.type !== "rotate" ||
                    !action.banned.some((key) => toHex(key) === params.key)
                )
                    throw communityRefusal("bad_record");
                return controlLog.change(
                    services,
                    params.id,
                    caller.memberKey,
                    body,
                );
            },
        );
        serveWrite(
            restoreRecords,
            // The first record makes a community.
            ([first]) =>
                first && controlLog.readRecord(first).seq === 1
                    ? "growth"
                    : "everyday",
            ({ body, params }) => controlLog.restore(services, params.id, body),
        );

        routes.serve(previewInvite, ({ params }) =>
            preview(services, params.id, fromHex(params.key)),
        );
        serveWrite(
            joinCommunity,
            ({ proof }) => (proof ? "everyday" : "growth"),
            ({ body, caller }) =>
                members.join(services, caller.memberKey, body),
        );
        serveWrite(
            askToJoin,
            () => "growth",
            ({ body, caller, params }) =>
                addJoinRequest(services, params.id, caller.memberKey, body),
        );
        routes.serve(leaveCommunity, ({ body, caller, params }) =>
            members.leave(services, params.id, caller.memberKey, body),
        );
        serveWrite(
            replaceCard,
            () => "everyday",
            ({ body, caller, params }) =>
                members.changeCard(services, params.id, caller.memberKey, body),
        );
        serveWrite(
            restoreMembers,
            () => "everyday",
            ({ body, caller, params }) =>
                members.restore(services, params.id, caller.memberKey, body),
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
