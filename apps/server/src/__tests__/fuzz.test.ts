import * as fc from "fast-check";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { World } from "@ecmw/testkit";
import { BareSocket, enrolBare } from "@ecmw/testkit/bare";
import {
    fitting,
    fuzz,
    leavesOf,
    mutatedPack,
    mutatedValue,
} from "@ecmw/testkit/fuzz";
import {
    AUTH_HEADER,
    callFrame,
    decode,
    moreFrame,
    partFrame,
    requestAuthSchema,
    routeName,
    SocketClose,
} from "@ecmw/wire";
import { communityQueries } from "@ecmw/wire/communities";
import { deleteIdentity, readOwnRows } from "@ecmw/wire/privacy";
import { confirmFrame, copyFrame, sendFrame } from "@ecmw/wire/relay";

import { playScene, watchFrame } from "./scene.ts";
import { outcomeOf, signedRequest } from "./support.ts";

// The table of tests needs the routes before any hook has run.
const sample = await World.start();
const { routes } = sample.server;
await sample.close();

let ann, devnet, known, url, world;
afterAll(async () => {
    await devnet.stop();
    await world.close();
});
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    world = await World.start({ chain: devnet.chain });
    url = world.server.url;
    expect(world.server.routes).toEqual(routes);
    ann = await playScene(world);
    known = [
        ...new Set(leavesOf([[...ann.calls.values()], ann.frames])),
        ...Object.values(CONTRACTS).map((at) => at.toLowerCase()),
    ];
});

// The server logs every error that it did not mean as a refusal.
const log = vi.spyOn(console, "error").mockReturnValue();
const expectNoFault = () => expect(log.mock.calls.splice(0)).toEqual([]);
afterEach(expectNoFault);

/** Of the schema's shape, and what an app really sent, whole or with a part replaced. */
function variations(schema, real) {
    if (real.every((value) => value === undefined))
        return fitting(schema, known);
    const sent = fc.constantFrom(...real);
    return fc.oneof(fitting(schema, known), sent, mutatedValue(sent));
}

/** Node itself turns away a request line of over 16 kB. */
const asText = (params) =>
    Object.fromEntries(
        Object.entries({ ...params })
            .slice(0, 3)
            .map(([name, value]) => [
                name,
                typeof value === "string"
                    ? value.slice(0, 500).toWellFormed()
                    : "0",
            ]),
    );

test.each(routes.map((route) => [routeName(route), route]))(
    "%s answers or refuses whatever it is sent",
    async (name, route) => {
        const real = ann.calls.get(name) ?? [];
        const calls = fc.record({
            body: variations(
                route.body,
                real.map(({ body }) => body),
            ),
            params: variations(
                route.params,
                real.map(({ params }) => params),
            ).map(asText),
        });
        await fuzz(60, calls, async (call) => {
            const { http } =
                route === deleteIdentity ? (await enrolBare(url))[0] : ann;
            await http
                .call(route, {
                    ...call,
                    member: route.auth === "member" ? ann.member : undefined,
                })
                .catch((error) => {
                    expect(error.name).toBe("Refusal");
                    expect(error.code).not.toBe("bad_reply");
                });
            expectNoFault();
        });
    },
);

test("a damaged signature is refused", async () => {
    const request = signedRequest(
        { chat: ann.chat, serverUrl: url, signedAt: world.now() },
        readOwnRows,
    );
    expect(await outcomeOf(request)).toBe("200");
    const auth = decode(
        requestAuthSchema,
        Buffer.from(request.headers[AUTH_HEADER], "base64"),
    );
    const headers = mutatedPack(fc.constant(auth)).map((bytes) => ({
        ...request.headers,
        [AUTH_HEADER]: Buffer.from(bytes.subarray(0, 8000)).toString("base64"),
    }));
    await fuzz(300, headers, async (changed) =>
        expect(await outcomeOf({ ...request, headers: changed })).toMatch(
            /^401 /,
        ),
    );
});

test("a damaged sign-in signs nobody in", async () => {
    using first = new BareSocket(url);
    const signIn = fc.constant([await first.authFrame(ann.device)]);
    await fuzz(150, mutatedPack(signIn), async (bytes) => {
        using socket = new BareSocket(url);
        await socket.take("challenge");
        await socket.write(bytes);
        await world.idle();
        expect(await socket.take("ready", 0)).toEqual([]);
    });
});

test.each(["account", "anonymous"])(
    "after any frame, the %s socket still answers or is closed as the sender's fault",
    async (carrier) => {
        const watch = ann.frames.findLast(
            ({ community, query }) =>
                query === "watch" && community === ann.community,
        );
        const isCarried = ({ type }) =>
            world.server.frames.get(type) === carrier;
        const carried = routes
            .filter((route) => route.carrier === carrier)
            .map(routeName);
        const frames = fc.oneof(
            {
                arbitrary: fc.constantFrom(...ann.frames.filter(isCarried)),
                weight: 5,
            },
            ...[moreFrame, partFrame].map((frame) => fitting(frame, known)),
            fc
                .tuple(fitting(callFrame, known), fc.constantFrom(...carried))
                .map(([call, route]) => ({ ...call, route })),
            ...(carrier === "account"
                ? [fitting(copyFrame, known), fitting(confirmFrame, known)]
                : [
                      fitting(sendFrame, known),
                      ...Object.entries(communityQueries).map(
                          ([query, { ask }]) =>
                              fitting(ask, known).map((body) => ({
                                  ...watch,
                                  query,
                                  body,
                              })),
                      ),
                  ]),
        );
        await fuzz(
            carrier === "account" ? 100 : 300,
            mutatedPack(fc.array(frames, { maxLength: 3, minLength: 1 })),
            async (bytes) => {
                using socket = await (carrier === "account"
                    ? BareSocket.signIn(url, ann.device)
                    : BareSocket.anonymous(url));
                if (carrier === "anonymous")
                    await socket.ask(await watchFrame(socket, ann));
                await socket.write(bytes);
                await socket.send({ type: "ping" });
                if ((await socket.take("pong")).length === 0)
                    expect(socket.closeCode).toBe(SocketClose.malformed);
                expectNoFault();
            },
        );
    },
);
