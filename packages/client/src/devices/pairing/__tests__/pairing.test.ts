import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { parsePhrase } from "@ecmw/crypto/identity";
import {
    offerPairing,
    parsePairingCode,
    requestPairing,
} from "@ecmw/crypto/pairing";
import {
    nodePrimitives,
    PASSCODE,
    randomBytes,
    until,
    World,
} from "@ecmw/testkit";
import { decode, encode, MINUTE } from "@ecmw/wire";
import { readPairing, writePairing } from "@ecmw/wire/pairing";

import {
    approveAndSetUp,
    compareDigits,
    copyReaches,
    reach,
    showCode,
} from "./support.ts";

let world, old, fresh;
beforeEach(async () => {
    world = await World.start();
    old = await world.newPerson({ deviceName: "Old phone" });
    fresh = await world.newPhone({ deviceName: "New phone" });
});
afterEach(() => world.close());

const offer = () => showCode(old);
const meet = () => compareDigits(old, fresh);

async function finish(sides) {
    await approveAndSetUp(sides);
    await Promise.all([reach(sides.host, "done"), copyReaches(fresh, "done")]);
}

const isTurnWrite = ({ method, url }) =>
    method === "PUT" && url.includes("/devices/pair/");
const turnOf = ({ body }) => decode(writePairing.body, body).turn;

/** Plays a server that hands this phone another message in place of the real one. */
function swapIncoming(phone, turn, forge) {
    phone.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (!request.url.endsWith(`turn=${turn}`) || reply.status !== 200)
            return reply;
        const { message } = decode(readPairing.reply, reply.body);
        return {
            ...reply,
            body: encode({ message: message && forge(message) }),
        };
    };
}

test("a new device gets the account, its contacts and its history, and then new mail", async () => {
    const friend = await world.newPerson({ name: "Friend" });
    await world.befriend(old, friend);
    await old.account.chats.send(friend.chatKey, "Mine");
    await until(async () => (await friend.texts(old)).length === 1);
    await friend.account.chats.send(old.chatKey, "Read");
    await world.settle();
    await old.account.history.markRead(friend.chatKey);
    const deleted = await friend.account.chats.send(old.chatKey, "Deleted");
    await friend.account.chats.send(old.chatKey, "Unread");
    await world.settle();
    await old.account.chats.deleteLocally({
        ...deleted,
        conversationId: friend.chatKey,
    });

    const sides = await meet();
    expect(sides.host.state).toEqual({
        step: "compare",
        deviceName: "New phone",
        digits: sides.guest.state.digits,
    });
    expect(sides.guest.state.digits).toMatch(/^\d{6}$/);
    await finish(sides);

    expect((await fresh.client.vault.revealPhrase(PASSCODE)).phrase).toBe(
        old.phrase,
    );
    expect(await fresh.texts(friend)).toEqual(["Mine", "Read", "Unread"]);
    expect(fresh.account.history.conversation(friend.chatKey).unreadCount).toBe(
        1,
    );
    expect(fresh.notifications).toEqual([]);
    await until(
        () => fresh.account.contacts.nameOf(friend.chatKey) === "Friend",
    );
    expect(old.account.devices.list.map(({ name }) => name)).toEqual([
        "Old phone",
        "New phone",
    ]);
    expect(old.account.devices.newcomers).toEqual([]);
    expect(fresh.account.devices.list).toMatchObject(
        Array(2).fill({ isUnconfirmed: false }),
    );

    await friend.account.chats.send(old.chatKey, "Later");
    await until(async () => (await fresh.texts(friend)).at(-1) === "Later");
});

test("files come across too, since the server keeps them for a month only", async () => {
    const friend = await world.newPerson();
    await world.befriend(old, friend);
    const bytes = Buffer.from(randomBytes(1_200_000));
    const send = (from, to, name) =>
        from.account.files.send(to.chatKey, { bytes, name });
    await send(old, friend, "held.bin");
    await until(async () => (await friend.texts(old)).length === 1);
    await send(friend, old, "never opened.bin");
    await until(async () => (await old.texts(friend)).length === 2);
    await finish(await meet());

    const [held, unopened] = (await fresh.messages(friend)).filter(
        ({ kind }) => kind === "file",
    );
    fresh.setOnline(false);
    expect(bytes.equals(await fresh.account.files.read(held))).toBe(true);
    fresh.setOnline(true);
    expect(bytes.equals(await fresh.account.files.read(unopened))).toBe(true);
});

test("the other devices announce a new one, until the person has seen it", async () => {
    const other = await world.newPerson({ phrase: old.phrase });
    await finish(await meet());
    await until(() => other.account.devices.newcomers.length > 0);
    expect(other.notifications).toEqual(["A new device joined your account"]);
    await other.restart();
    const { devices } = other.account;
    expect(devices.newcomers).toMatchObject([{ name: "New phone" }]);
    await devices.acknowledge([fresh.account.self.device.id]);
    expect(devices.newcomers).toEqual([]);
});

test("nothing follows the key exchange until the right passcode, and the server sees no secret", async () => {
    const sent = [];
    old.link.intercept = fresh.link.intercept = (request, forward) => {
        sent.push(request);
        return forward(request);
    };
    const sides = await meet();
    await expect(sides.host.approve("000000")).rejects.toThrow(/passcode/i);
    expect(sides.host.state.step).toBe("compare");
    expect(sent.filter(isTurnWrite).map(turnOf)).toEqual([1, 2, 3]);
    await finish(sides);

    const traffic = Buffer.concat(
        sent.flatMap(({ body, url }) => [
            Buffer.from(url),
            body ?? Buffer.of(),
        ]),
    );
    const { secret } = parsePairingCode(nodePrimitives, sides.code);
    for (const hidden of [
        parsePhrase(old.phrase).entropy,
        secret,
        Buffer.from(secret).toString("hex"),
        "New phone",
    ])
        expect(traffic.includes(hidden)).toBe(false);
});

describe("is refused with a clear message:", () => {
    test("an expired code", async () => {
        const { code, host } = await offer();
        await world.advance(2 * MINUTE);
        const guest = fresh.client.pair(code);
        for (const side of [guest, host])
            expect((await reach(side, "failed")).reason).toBe(
                "This pairing code has expired. Make a new one.",
            );
    });

    test("an expired code that the server lets through", async () => {
        const { code, host } = await offer();
        await old.clock.advance(2 * MINUTE);
        const guest = fresh.client.pair(code);
        for (const side of [guest, host])
            expect((await reach(side, "failed")).reason).toMatch(/has expired/);
    });

    test("a code that is in use or was used, without harm to the first pairing", async () => {
        const sides = await meet();
        const third = await world.newPhone();
        const tryCode = async () => {
            const guest = third.client.pair(sides.code);
            const { reason } = await reach(guest, "failed");
            guest.cancel();
            return reason;
        };
        const used = "This pairing code was already used. Make a new one.";
        expect(await tryCode()).toBe(used);
        await finish(sides);
        expect(await tryCode()).toBe(used);
        expect(third.client.status).toBe("empty");
    });

    test("a code that a newer one replaced", async () => {
        const { code } = await offer();
        await offer();
        expect((await reach(fresh.client.pair(code), "failed")).reason).toMatch(
            /has expired/,
        );
    });

    test("a sixth device, at the start or at the approval", async () => {
        const { guest, host } = await meet();
        for (let more = 0; more < 4; more++)
            await world.newPerson({ phrase: old.phrase });
        await until(() => old.account.devices.list.length === 5);
        await host.approve(PASSCODE);
        const reason = "This account already has 5 devices. Remove one first.";
        expect(await reach(guest, "failed")).toMatchObject({ reason });
        for (const side of [host, old.account.devices.startPairing()])
            expect(await reach(side, "failed")).toMatchObject({
                approved: false,
                reason,
            });
    });

    const serversOwn = offerPairing(nodePrimitives);
    const serversHello = requestPairing(nodePrimitives, serversOwn.code).hello;
    test.each([
        ["the new device's keys", () => old, 1, () => serversHello],
        [
            "the old device's keys",
            () => fresh,
            2,
            () => serversOwn.answer(serversHello).reveal,
        ],
        [
            "a bit of the introduction",
            () => old,
            3,
            (box) => box.with(40, box[40] ^ 1),
        ],
    ])("a server that swaps %s", async (_, victim, turn, forge) => {
        swapIncoming(victim(), turn, forge);
        const { code, host } = await offer();
        const guest = fresh.client.pair(code);
        for (const side of [host, guest])
            expect((await reach(side, "failed")).reason).toMatch(
                /^The pairing keys were changed on the way/,
            );
        await expect(host.approve(PASSCODE)).rejects.toThrow(
            "No device is waiting",
        );
        expect(fresh.client.status).toBe("empty");
    });
});

test("either device can call it off, and the other is told", async () => {
    const cancelled = "Pairing was cancelled on the other device.";
    let { guest, host } = await meet();
    guest.cancel();
    expect((await reach(host, "failed")).reason).toBe(cancelled);

    ({ guest, host } = await meet());
    await old.client.lock();
    expect((await reach(guest, "failed")).reason).toBe(cancelled);
    await expect(guest.setUp(PASSCODE)).rejects.toThrow("has not approved");
});

test("a new device that cancels after the approval leaves no copy waiting", async () => {
    const { guest, host } = await meet();
    await host.approve(PASSCODE);
    await reach(guest, "approved");
    guest.cancel();
    expect(await reach(host, "failed")).toMatchObject({ approved: true });
    expect(old.account.historyCopies.all).toEqual([]);
});

test("a device that is offline says so at once, and the code stays good", async () => {
    const { code, host } = await offer();
    fresh.setOnline(false);
    expect((await reach(fresh.client.pair(code), "failed")).reason).toBe(
        "You're offline.",
    );
    fresh.setOnline(true);
    fresh.client.pair(code);
    expect((await reach(host, "compare")).deviceName).toBe("New phone");
});
