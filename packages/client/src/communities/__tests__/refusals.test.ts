import { describe, expect, it } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import { post } from "@ecmw/testkit/communities";
import { HOUR, MINUTE } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import {
    detailOf,
    eventually,
    hikers,
    lieTo,
    namesIn,
    reconnect,
    refusal,
    stateOf,
} from "./support.ts";

const scene = hikers();

const POLICY = { status: 403, code: "policy", message: "Not today." };
/** The stand-in server stops refusing here, so that an app that spins fails its test and does not hang it. */
const MOST_REFUSALS = 2000;

function fieldsOf(code) {
    const { message, status } = communityRefusal(code);
    return { code, message, status };
}

/** Answers one kind of query with a refusal, followed by any further frames, and counts how often. */
function refuseQuery(phone, query, refused, ...frames) {
    const server = { count: 0, stop: () => lieTo(phone, {}) };
    const refusing = new Set();
    // The real server must not act on the query, so it gets one that it does not know.
    phone.link.outgoing = (frame) => {
        if (frame.query !== query || server.count++ >= MOST_REFUSALS)
            return [frame];
        refusing.add(frame.id);
        return [{ ...frame, query: "none" }];
    };
    phone.link.incoming = (frame) =>
        frame.type === "community.answer" && refusing.has(frame.id)
            ? [{ ...frame, refusal: refused }, ...frames]
            : [frame];
    return server;
}

/** The same, for the HTTP requests whose address has this ending. */
function refuseRoute(phone, ending, { code, message, status }) {
    const server = { count: 0, stop: () => (phone.link.intercept = null) };
    phone.link.intercept = (request, forward) =>
        ending.test(request.url) && server.count++ < MOST_REFUSALS
            ? refusal(status, code, message)
            : forward(request);
    return server;
}

/** Each jump is as long as the longest backoff, so every retry that is waiting gets its turn. */
async function passHours(hours) {
    for (let passed = 0; passed < hours * HOUR; passed += MINUTE)
        await scene.world.advance(MINUTE);
}

/** Ann is away while Bob posts, so she has to fetch his post and verify him. */
async function comeBackToMissedPost() {
    const { ann, bob, general } = scene;
    ann.setOnline(false);
    await post(bob, general, "Missed");
    ann.setOnline(true);
    await ann.online();
}

describe("a final refusal", () => {
    it.each([
        ["watch", POLICY],
        ["posts", POLICY],
        ["lookup", POLICY],
        ["posts", fieldsOf("not_member")],
        ["watch", { status: 0, code: "", message: "Nonsense" }],
    ])(
        "of %s with %j stops the requests and shows why, until a reconnect",
        async (query, refused) => {
            const { ann, id, general } = scene;
            const notices = [];
            ann.account.communities.on("change", () =>
                notices.push(detailOf(ann, id).notice),
            );
            const server = refuseQuery(ann, query, refused);
            await comeBackToMissedPost();
            await eventually(() => notices.at(-1), refused.message);
            const { count } = server;
            await passHours(3);
            expect(server.count).toBe(count);
            expect(count).toBeLessThan(60);
            expect(detailOf(ann, id)).toMatchObject({
                notice: refused.message,
                status: "member",
            });

            server.stop();
            await reconnect(ann);
            await eventually(() => ann.texts(general), ["Missed"]);
            expect(notices.at(-1)).toBeNull();
        },
    );

    it.each([
        [
            "the owner's next record",
            ({ id, olga }) =>
                olga.account.communities.edit(id, { name: "Walkers" }),
        ],
        [
            "opening a channel",
            ({ ann, general }) => ann.account.timeline(general).open(),
        ],
        [
            "posting",
            ({ ann, general }) => ann.account.chats.send(general, "Hello?"),
        ],
    ])("is tried again on %s", async (_, change) => {
        const { ann, id, general } = scene;
        const server = refuseQuery(ann, "posts", fieldsOf("not_member"));
        await comeBackToMissedPost();
        await until(() => detailOf(ann, id).notice);
        server.stop();
        await change(scene);
        await until(async () => (await ann.texts(general)).includes("Missed"));
        expect(detailOf(ann, id).notice).toBeNull();
    });

    it("fails a waiting post at once, with the server's reason", async () => {
        const { ann, general } = scene;
        const server = refuseQuery(ann, "publish", POLICY);
        const message = await ann.account.chats.send(general, "Hello");
        await scene.world.idle();
        expect(await ann.account.history.get(message)).toMatchObject({
            failure: "Not today.",
            state: "failed",
        });
        await passHours(1);
        expect(server.count).toBe(1);
    });

    it("of the rotation after a leave is shown to the owner, and tried only once an hour", async () => {
        const { olga, ann, bob, id } = scene;
        const server = refuseRoute(olga, /\/records$/, POLICY);
        await bob.account.communities.leave(id);
        await eventually(() => detailOf(olga, id).notice, "Not today.");
        const { count } = server;
        await passHours(3);
        expect(server.count - count).toBeLessThanOrEqual(3);

        server.stop();
        await passHours(1);
        await eventually(() => stateOf(ann, id).epoch, 1);
        expect(detailOf(olga, id).notice).toBeNull();
    });

    it("of a new name is shown, and holds up no post", async () => {
        const { olga, ann, id, general } = scene;
        const server = refuseRoute(ann, /\/card$/, POLICY);
        await ann.account.settings.update({ displayName: "Anna" });
        await post(ann, general, "Still here", [olga]);
        await eventually(() => detailOf(ann, id).notice, "Not today.");
        const { count } = server;
        await passHours(1);
        expect(server.count).toBe(count);

        server.stop();
        await reconnect(ann);
        await eventually(() => namesIn(olga, id), ["Anna", "Bob", "Olga"]);
    });

    it("follows from a server that says that this member has left", async () => {
        const { ann, id } = scene;
        const asked = lieTo(ann, {
            answers: { watch: () => ({ state: "left" }) },
        });
        await reconnect(ann);
        await until(() => detailOf(ann, id).notice);
        const { size } = asked;
        await passHours(1);
        expect(asked.size).toBe(size);
        expect(detailOf(ann, id).notice).toContain("Join again");
    });
});

describe("a passing refusal", () => {
    it.each([
        { status: 429, code: "rate_limited", message: "Slow down." },
        { status: 500, code: "fault", message: "Something broke." },
        fieldsOf("community_moved"),
    ])("with $code is retried with backoff until it ends", async (refused) => {
        const { ann, id, general } = scene;
        const server = refuseQuery(ann, "posts", refused);
        await comeBackToMissedPost();
        await passTime(5 * MINUTE);
        const { count } = server;
        await passTime(10 * MINUTE);
        // A try every 30 to 60 s, and a lost race is run five times in each.
        expect(server.count - count).toBeGreaterThanOrEqual(10);
        expect(server.count - count).toBeLessThanOrEqual(5 * 21);
        expect(detailOf(ann, id).notice).toBeNull();

        server.stop();
        await passTime(MINUTE);
        expect(await ann.texts(general)).toEqual(["Missed"]);
    });

    it("is tried again at once when the app returns to the front", async () => {
        const { world, olga, id } = scene;
        const server = refuseRoute(olga, /records$/, {
            ...POLICY,
            status: 500,
        });
        await olga.account.communities.edit(id, { name: "Walkers" });
        await passTime(5 * MINUTE);
        server.stop();
        olga.client.networkChanged(true);
        await world.idle();
        expect(detailOf(olga, id).name).toBe("Walkers");
    });
});

it("refuses a join with the reason while a restored server waits for the owner", async () => {
    const { world, link } = scene;
    const cem = await world.newPerson({ name: "Cem" });
    refuseRoute(cem, /join$/, fieldsOf("needs_repair"));
    await expect(cem.account.communities.join(link)).rejects.toThrow(
        "restored from a backup",
    );
});

it.each([POLICY, { ...POLICY, status: 503 }])(
    "does not spin when each $status comes with word of a change",
    async (refused) => {
        const { ann, id } = scene;
        const server = refuseQuery(ann, "posts", refused, {
            type: "community.changed",
            community: id,
        });
        await comeBackToMissedPost();
        await passTime(10 * MINUTE);
        expect(server.count).toBeGreaterThan(0);
        expect(server.count).toBeLessThan(50);
    },
);
