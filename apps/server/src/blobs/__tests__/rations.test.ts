import { expect, test } from "vitest";

import { blobDeleteHash, blobName } from "@ecmw/crypto/blobs";
import { nodePrimitives } from "@ecmw/testkit";
import { newDatabase } from "@ecmw/testkit/servers";
import { DAY, systemClock } from "@ecmw/wire";
import { deleteBlobs, putBlob } from "@ecmw/wire/blobs";

import { outcomeOf, random, signedRequest } from "../../__tests__/support.ts";
import { startServer } from "../../server.ts";
import { FileRoom } from "../fileRoom.ts";

const MIB = 1024 ** 2;
const PART = MIB / 2;
const newRoom = () => new FileRoom(new Uint8Array(32));
const many = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const FLOODERS = many(41, (n) => `10.${n}.0.1`);

/** Uploads until it is refused, and returns the MiB that were taken. */
function takeAll(room, ip) {
    const before = room.storedBytes;
    try {
        for (;;) {
            room.charge(ip, PART);
            room.storedBytes += PART;
        }
    } catch ({ status }) {
        expect(status).toBe(403);
    }
    return (room.storedBytes - before) / MIB;
}

test("500 people behind one address send three photos each", () => {
    expect(takeAll(newRoom(), "192.0.2.1")).toBeGreaterThan(1500);
});

test.each([
    ["41 networks", FLOODERS, 20],
    ["an IPv4 /24", many(256, (n) => `10.0.0.${n}`), 900],
    ["the same, mapped", many(256, (n) => `::ffff:10.0.0.${n}`), 900],
    ["an IPv6 /48", many(500, (n) => `2001:db8:0:${n * 16}::1`), 900],
    ["an IPv6 /32", many(500, (n) => `2001:db8:${n}::1`), 500],
    ["names that are no address", many(50, (n) => `host${n}`), 1000],
])("a flood from %s leaves a newcomer room", (_, addresses, atLeast) => {
    const room = newRoom();
    for (const ip of addresses) takeAll(room, ip);
    expect(takeAll(room, "192.0.2.1")).toBeGreaterThanOrEqual(atLeast);
});

test("a flood that goes on for a month leaves each day's newcomer room", () => {
    const room = newRoom();
    for (let day = 0; day < 30; day++) {
        for (const ip of FLOODERS) takeAll(room, ip);
        expect(takeAll(room, `192.0.${day}.1`)).toBeGreaterThanOrEqual(5);
        room.rations.refill(DAY);
    }
});

test("the server charges a repeat only for the days it adds, and a restart remembers only what is stored", async () => {
    await using database = await newDatabase();
    let today = Date.now();
    const start = () =>
        startServer({
            blobs: { capacityBytes: 3 * MIB },
            clock: { ...systemClock, now: () => today },
            database: database.url,
            host: "127.0.0.1",
            port: 0,
            trustedProxies: ["127.0.0.1"],
        });
    let server = await start();
    await using cleanUp = new AsyncDisposableStack();
    cleanUp.defer(() => server.close());
    const call = async (route, body, ip) => {
        const request = await signedRequest({ serverUrl: server.url }, route, {
            body,
        });
        return outcomeOf({
            ...request,
            headers: { ...request.headers, "x-forwarded-for": ip },
        });
    };
    const token = random(32);
    const deleteHash = blobDeleteHash(nodePrimitives, token);
    const put = (ciphertext, ip) =>
        call(putBlob, { ciphertext, deleteHash }, ip);
    const [first, second, third] = many(3, () => random(PART));

    expect(await put(first, "10.1.0.1")).toBe("200");
    expect(await put(first, "10.1.0.1")).toBe("200");
    expect(await put(second, "10.1.0.1")).toBe("403 over_quota");
    today += 15 * DAY;
    expect(await put(first, "10.1.0.1")).toBe("403 over_quota");
    expect(await put(second, "10.2.0.1")).toBe("200");

    await server.close();
    server = await start();
    expect(await put(third, "10.3.0.1")).toBe("403 no_room");
    const name = blobName(nodePrimitives, first);
    await call(deleteBlobs, { parts: [{ name, token }] }, "10.1.0.1");
    expect(await put(third, "10.3.0.1")).toBe("200");
});
