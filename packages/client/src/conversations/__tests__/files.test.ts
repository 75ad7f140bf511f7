import { expect, test } from "vitest";

import { randomBytes, until } from "@ecmw/testkit";
import { DAY, decode, encode, MINUTE, PROTOCOL_FIELD } from "@ecmw/wire";
import { FILE_PART_BYTES, getBlob, MAX_FILE_BYTES } from "@ecmw/wire/blobs";

import { attachmentOf } from "../index.ts";
import { twoFriends } from "./support.ts";

const scene = twoFriends({ blobs: { capacityBytes: 160e6 } });
const isUpload = ({ url }) => url.endsWith("/blobs");
const storedParts = (phone) =>
    phone.sqlite
        .prepare("select count(*) from records where collection = 'fileParts'")
        .pluck()
        .get();

async function sendFile(size, from = scene.ann, to = scene.bob) {
    const bytes = Buffer.from(randomBytes(size));
    const sent = await from.account.files.send(to.chatKey, {
        bytes,
        name: "a.bin",
    });
    const ref = { ...sent, conversationId: from.chatKey };
    return {
        bytes,
        sent,
        arrival: () => until(() => to.account.history.get(ref)),
        failure: () =>
            until(async () => (await from.account.history.get(sent)).failure),
    };
}

test.each([0, 1, FILE_PART_BYTES, FILE_PART_BYTES + 1, MAX_FILE_BYTES])(
    "a file of %i bytes arrives whole, and then opens offline",
    async (size) => {
        const { bob } = scene;
        const { arrival, bytes } = await sendFile(size);
        const received = await arrival();
        expect(attachmentOf(received)).toMatchObject({ name: "a.bin", size });
        expect(bytes.equals(await bob.account.files.read(received))).toBe(true);
        bob.setOnline(false);
        expect(bytes.equals(await bob.account.files.read(received))).toBe(true);
    },
);

test("a larger file is refused, and nothing is queued", async () => {
    await expect(sendFile(MAX_FILE_BYTES + 1)).rejects.toThrow(
        "This file is 25.1 MB. The most you can send is 25 MB.",
    );
    expect(await scene.ann.texts(scene.bob)).toEqual([]);
});

test("the server sees padded ciphertext, and is not told who uploads or downloads", async () => {
    const { ann, bob } = scene;
    const requests = [];
    ann.link.intercept = bob.link.intercept = (request, forward) => {
        if (request.url.includes("/blobs")) requests.push(request);
        return forward(request);
    };
    const small = await sendFile(100);
    await (await sendFile(30_000)).arrival();
    await bob.account.files.read(await small.arrival());

    const [first, second, download] = requests;
    expect(first.body.length).toBe(second.body.length);
    expect(Buffer.from(first.body).includes(small.bytes)).toBe(false);
    for (const { headers } of [first, download])
        expect(Object.keys(headers)).toEqual([PROTOCOL_FIELD]);
});

test("an upload goes on after a restart without sending a part twice", async () => {
    const { ann, bob } = scene;
    let accepted = 0;
    let limit = 2;
    ann.link.intercept = async (request, forward) => {
        if (isUpload(request) && accepted >= limit) return "unreachable";
        accepted += Number(isUpload(request));
        return forward(request);
    };
    const progress = [];
    ann.account.files.on("progress", (_, fraction) => progress.push(fraction));
    const { arrival, bytes } = await sendFile(4 * FILE_PART_BYTES);
    await until(() => progress.includes(0.5));
    expect(await bob.texts(ann)).toEqual([]);
    await ann.relaunch();
    limit = Infinity;
    await ann.restart();

    expect(bytes.equals(await bob.account.files.read(await arrival()))).toBe(
        true,
    );
    expect(accepted).toBe(4);
});

test("an upload that keeps failing gets a Retry", async () => {
    const { ann, world } = scene;
    ann.link.intercept = async (request, forward) =>
        isUpload(request) ? "slow" : forward(request);
    const { arrival, sent } = await sendFile(10);
    await until(
        async () => (await ann.account.history.get(sent)).state === "failed",
        5 * MINUTE,
    );
    ann.link.intercept = null;
    await ann.account.chats.retry(sent);
    await arrival();
    await world.settle();
    expect((await ann.account.history.get(sent)).state).toBe("delivered");
});

test("a file past the network's ration says so, and goes later with Retry", async () => {
    const { ann, world } = scene;
    await (await sendFile(MAX_FILE_BYTES)).arrival();
    // On PostgreSQL each of two processes has a ration.
    let second, state;
    do {
        second = await sendFile(2e6);
        state = await until(async () => {
            const { state } = await ann.account.history.get(second.sent);
            return ["delivered", "failed"].includes(state) && state;
        });
    } while (state === "delivered");
    expect(await second.failure()).toMatch("its share of files");
    await world.advance(7 * DAY);
    await ann.account.chats.retry(second.sent);
    await second.arrival();
});

test("a swapped part is noticed, and not kept", async () => {
    const { bob } = scene;
    bob.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (!request.url.includes("/blobs/")) return reply;
        const { ciphertext } = decode(getBlob.reply, reply.body);
        return { ...reply, body: encode({ ciphertext: ciphertext.reverse() }) };
    };
    const received = await (await sendFile(100)).arrival();
    await expect(bob.account.files.read(received)).rejects.toThrow("damaged");
    expect(storedParts(bob)).toBe(0);
});

test("the server keeps a file for 30 days", async () => {
    const { bob, world } = scene;
    // Too large to be fetched unasked off Wi-Fi.
    const [one, other] = [
        await (await sendFile(2e6)).arrival(),
        await (await sendFile(2e6)).arrival(),
    ];
    await world.advance(30 * DAY - 10 * MINUTE);
    expect(await bob.account.files.read(one)).toHaveLength(2e6);
    await world.advance(2 * DAY);
    await expect(bob.account.files.read(other)).rejects.toThrow(
        "no longer on the server",
    );
});

test("a file's parts go with its message", async () => {
    const { ann, bob, world } = scene;
    const { arrival, sent } = await sendFile(FILE_PART_BYTES + 1);
    await bob.account.files.read(await arrival());
    expect([storedParts(ann), storedParts(bob)]).toEqual([2, 2]);
    await ann.account.retractions.deleteForEveryone(sent);
    await world.settle();
    expect([storedParts(ann), storedParts(bob)]).toEqual([0, 0]);
});
