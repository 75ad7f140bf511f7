import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { networkLink } from "@ecmw/client/core/transport";
import { signingPair } from "@ecmw/crypto";
import { nodePrimitives, World } from "@ecmw/testkit";
import {
    enrolBare,
    newChatKeys,
    SignedHttp,
    wiringOn,
} from "@ecmw/testkit/bare";
import { newDatabase } from "@ecmw/testkit/servers";
import {
    AUTH_HEADER,
    decode,
    encode,
    MINUTE,
    requestAuthSchema,
    routeName,
} from "@ecmw/wire";
import { deviceListSchema } from "@ecmw/wire/identity";
import { readMemberRows, readOwnRows } from "@ecmw/wire/privacy";

import { anywhereOn, playScene } from "./scene.ts";
import { outcomeOf, signedRequest } from "./support.ts";

const UNSIGNED_ON_PURPOSE = [
    ...[
        "allowances",
        "approvals",
        "balances",
        "broadcast",
        "faucet",
        "fee",
        "history",
        "lookup",
        "prices",
        "quote",
        "read",
        "simulate",
    ].map((name) => `POST /chain/${name}`),
    ...["create", "desk", "forget", "pay", "read"].map(
        (name) => `POST /orders/${name}`,
    ),
    ...["DELETE", "GET", "PUT"].map(
        (method) => `${method} /devices/pair/:channel`,
    ),
    "GET /blobs/:name",
    "GET /communities/:id/images/:hash",
    "GET /communities/:id/invites/:key",
    "GET /devices/copy/:channel",
    "GET /identity/:account",
    "GET /privacy/notices/:name",
    "POST /blobs",
    "POST /blobs/delete",
    "POST /identity/:account/prekeys",
];

const rowsIn = (name) => (reply) =>
    reply.tables.find((table) => table.name === name).count;
/**
 * What a registered stranger gets for signing someone else's request as their own: a refusal's code,
 * or a reply that concerns only themselves or is public. Every signed route needs a line.
 */
const FOR_A_STRANGER = {
    "DELETE /communities/:id": "not_owner",
    "DELETE /communities/:id/members/:key": "not_owner",
    "DELETE /identity": undefined,
    "GET /identity": expect.toSatisfy(
        ({ list }) => decode(deviceListSchema, list.body).version === 1,
    ),
    "GET /privacy/account": expect.toSatisfy(
        (reply) => rowsIn("sync_blobs")(reply) === 0,
    ),
    "GET /privacy/member": expect.toSatisfy(({ tables }) =>
        tables.every(({ count }) => count === 0),
    ),
    "GET /sync": { tag: null, blob: null },
    "POST /communities": "unproven_member",
    "POST /communities/:id/join-requests": "unproven_member",
    "POST /communities/:id/leave": undefined,
    "POST /communities/:id/records": "not_owner",
    "POST /communities/:id/restored-members": "not_owner",
    // The owner has signed each record, so anyone may hand them back.
    "POST /communities/:id/restored-records": undefined,
    "POST /communities/join": "unproven_member",
    "POST /devices/pair": "pairing_finished",
    "POST /identity": "bad_list",
    "POST /prekeys/claim": { bundle: null },
    "PUT /communities/:id/card": "unproven_member",
    "PUT /devices/copy/:channel": "pairing_finished",
    "PUT /prekeys": "unknown_device",
    "PUT /sync": undefined,
};

const world = await World.start();
afterAll(() => world.close());
const { routes, url } = world.server;
const {
    none: unsigned,
    identity,
    member: proven,
} = Object.groupBy(routes, ({ auth }) => auth);
const byName = (some) => some.map((route) => [routeName(route), route]);

let ann;
beforeAll(async () => void (ann = await playScene(world)));

const requestFor = (
    route,
    { chat = newChatKeys(), serverUrl = url, signedAt = world.now() } = {},
) =>
    signedRequest({ chat, serverUrl, signedAt }, anywhereOn(route), {
        member:
            route.auth === "member" ? signingPair(nodePrimitives) : undefined,
    });
const authOf = ({ headers }) =>
    decode(requestAuthSchema, Buffer.from(headers[AUTH_HEADER], "base64"));
const withAuth = (request, changes) => ({
    ...request,
    headers: {
        ...request.headers,
        [AUTH_HEADER]: Buffer.from(
            encode({ ...authOf(request), ...changes }),
        ).toString("base64"),
    },
});

test("only the routes that must name nobody are unsigned", () => {
    expect(unsigned.map(routeName).sort()).toEqual(UNSIGNED_ON_PURPOSE.sort());
});

describe.each(byName([...identity, ...proven]))("%s", (name, route) => {
    test("takes a signed request once, and no variation of it", async () => {
        const request = requestFor(route);
        const forAnother = {
            ...requestFor(route, { serverUrl: "https://other.test" }),
            url: request.url,
        };
        const refusals = [
            ["unsigned", { ...request, headers: {} }],
            ["bad_signature", withAuth(request, { key: ann.chat.publicKey })],
            ["bad_signature", withAuth(request, { key: ann.member.publicKey })],
            ["bad_signature", withAuth(request, { nonce: new Uint8Array(16) })],
            ["bad_signature", { ...request, url: `${request.url}?more` }],
            ["wrong_server", forAnother],
            ["bad_signature", withAuth(forAnother, { origin: url })],
            [
                "stale_time",
                requestFor(route, { signedAt: world.now() - 3 * MINUTE }),
            ],
            [
                "stale_time",
                requestFor(route, { signedAt: world.now() + 3 * MINUTE }),
            ],
        ];
        if (route.method !== "GET")
            refusals.push(["bad_signature", { ...request, body: encode({}) }]);
        for (const [code, changed] of refusals)
            expect(await outcomeOf(changed)).toBe(`401 ${code}`);

        expect(await outcomeOf(request)).toMatch(/^200$|^400 malformed$/);
        expect(await outcomeOf(request)).toBe("401 replayed");
    });

    test("lets a stranger neither change nor read what is someone else's", async () => {
        expect(Object.keys(FOR_A_STRANGER)).toContain(name);
        const annsRows = () =>
            Promise.all([
                ann.http.call(readOwnRows, {}),
                ann.http.call(readMemberRows, { member: ann.member }),
            ]);
        const before = await annsRows();
        const [stranger] = await enrolBare(url);
        const [{ body, member, params }] = ann.calls.get(name);
        const outcome = await stranger.http
            .call(route, {
                body,
                params: params?.id ? { ...params, id: ann.community } : params,
                member: member && signingPair(nodePrimitives),
            })
            .catch((error) => error.code ?? error);
        expect(outcome).toEqual(FOR_A_STRANGER[name]);
        expect(await annsRows()).toEqual(before);
    });
});

test("a route is signed by its own kind of key alone", async () => {
    const keys = { chat: ann.chat, serverUrl: url, signedAt: world.now() };
    for (const request of [
        signedRequest(keys, readMemberRows),
        signedRequest(keys, readOwnRows, { member: ann.member }),
    ])
        expect(await outcomeOf(request)).toBe("401 bad_signature");
});

test.each([
    [[], "http://localhost:8080", "200"],
    [[], "http://127.0.0.1:8080", "200"],
    [[], "http://localhost.other.test", "401 wrong_server"],
    [
        ["https://Chat.test:443/", "https://old.test"],
        "https://chat.test",
        "200",
    ],
    [["https://chat.test", "https://old.test"], "https://old.test", "200"],
    [["https://chat.test"], "https://chat.test:8443", "401 wrong_server"],
    [["https://chat.test"], "http://chat.test", "401 wrong_server"],
    [["https://chat.test"], "http://localhost:8080", "401 wrong_server"],
])(
    "a server at %j answers a request signed for %s with %s",
    async (publicUrls, serverUrl, outcome) => {
        await using cleanUp = new AsyncDisposableStack();
        const other = cleanUp.adopt(await World.start({ publicUrls }), (made) =>
            made.close(),
        );
        const request = requestFor(readOwnRows, {
            serverUrl,
            signedAt: other.now(),
        });
        expect(
            await outcomeOf({
                ...request,
                url: other.server.url + readOwnRows.path,
            }),
        ).toBe(outcome);
    },
);

test("a request cannot be replayed after a restart", async () => {
    await using database = await newDatabase();
    await using cleanUp = new AsyncDisposableStack();
    const other = cleanUp.adopt(
        await World.start({ database: database.url }),
        (made) => made.close(),
    );
    const request = requestFor(readOwnRows, {
        serverUrl: other.server.url,
        signedAt: other.now(),
    });
    expect(await outcomeOf(request)).toBe("200");
    await other.restartServer();
    await new SignedHttp(
        wiringOn(networkLink),
        other.server.url,
        ann.chat,
    ).call(readOwnRows, {});
    expect(await outcomeOf(request)).toMatch(/^401 (replayed|stale_time)$/);
});
