import { afterEach, describe, expect, test, vi } from "vitest";

import { signingPair, toHex } from "@ecmw/crypto";
import { PASSCODE, randomBytes, until, World } from "@ecmw/testkit";
import { enrolBare } from "@ecmw/testkit/bare";
import { gather, removeFrom } from "@ecmw/testkit/communities";
import { SERVER_FULL } from "@ecmw/wire";
import {
    createCommunity,
    removeMember,
    restoreRecords,
} from "@ecmw/wire/communities";
import { publishIdentity } from "@ecmw/wire/identity";
import { deleteIdentity, readDeletionNotice } from "@ecmw/wire/privacy";

import { openSqlite } from "../../database/sqlite.ts";
import { primitives } from "../../primitives.ts";
import { Capacity } from "../capacity.ts";

const MIB = 1024 ** 2;

let world;
afterEach(async () => {
    vi.restoreAllMocks();
    await world.close();
});

/** A flood to each of these levels would take too long. */
const holdFillAt = (fill) =>
    vi.spyOn(Capacity.prototype, "fill", "get").mockReturnValue(fill);

test("fifty addresses that use up every tier leave room for a new account, and no number passes the capacity", async () => {
    world = await World.start();
    const { clock } = await world.newPhone();
    const engine = openSqlite(":memory:", clock);
    const capacity = new Capacity({ clock, engine, key: new Uint8Array(32) });
    const flood = (from, to) => {
        for (let n = from; n < to; n++)
            for (const tier of ["growth", "everyday", "removal"])
                for (let bytes = 64 * MIB; bytes > 4096; bytes /= 4)
                    while (
                        !capacity.take(`10.${n >> 8}.${n % 256}.1`, {
                            bytes,
                            tier,
                        })
                    );
    };
    const account = { bytes: 50_000, tier: "growth" };
    flood(0, 50);
    expect(capacity.take("192.0.2.1", account)).toBeNull();
    flood(50, 700);
    expect(capacity.take("192.0.2.2", account)).toBe("no_room");
    expect(capacity.take("192.0.2.2", { bytes: 500 })).toBeNull();
    expect(capacity.fill).toBeLessThan(1);
    await capacity.close();
    await engine.close();
});

describe("a deletion's notices", () => {
    const isKept = async (http, notice) => {
        const params = { name: toHex(primitives.sha256(notice)) };
        return (
            (await http.call(readDeletionNotice, { params })).notice !== null
        );
    };

    test("run out with the address's ration", async () => {
        world = await World.start({ date: Date.now(), recordBytes: 8 * MIB });
        holdFillAt(0.8);
        const kept = [];
        for (let n = 0; n < 4; n++) {
            const [{ http }] = await enrolBare(world.server.url);
            const notices = Array.from({ length: 128 }, () => randomBytes(32));
            await http.call(deleteIdentity, { body: { notices } });
            expect(await isKept(http, notices[0])).toBe(true);
            kept.push(await isKept(http, notices.at(-1)));
        }
        expect(kept).toEqual([true, true, false, false]);
    });

    test("reach every removed phone, however full the server is", async () => {
        world = await World.start();
        const ann = await world.newPerson();
        let removed;
        for (let n = 0; n < 5; n++) {
            removed = await world.newPerson({ phrase: ann.phrase });
            removed.setOnline(false);
            const { id } = removed.account.self.device;
            await ann.account.enrolment.remove(id, PASSCODE);
        }
        const full = holdFillAt(1);
        await ann.client.deleteAccount(PASSCODE);
        full.mockRestore();
        removed.setOnline(true);
        await until(() => removed.client.status === "deleted");
    });
});

test("a full server still lets a phone be removed, but takes no other list", async () => {
    world = await World.start();
    const ann = await world.newPerson();
    const stolen = await world.newPerson({ phrase: ann.phrase });
    const { enrolment, self } = ann.account;
    holdFillAt(1);
    await expect(
        enrolment.rename(self.device.id, "Mine"),
    ).rejects.toMatchObject({ code: SERVER_FULL });
    await enrolment.remove(stolen.account.self.device.id, PASSCODE);
    await until(() => stolen.client.status === "removed");
});

test("junk from the same address does not use up the ration for removing a member", async () => {
    world = await World.start({ date: Date.now(), recordBytes: 64 * MIB });
    const [ann, bob] = [await world.newPerson(), await world.newPerson()];
    const { id } = await gather(ann, [bob]);
    const [{ http }] = await enrolBare(world.server.url);
    holdFillAt(0.992);
    const junk = { body: randomBytes(3000), signature: randomBytes(64) };
    for (let n = 0; n < 12; n++) {
        await expect(
            http.call(publishIdentity, {
                body: {
                    list: junk,
                    passHash: randomBytes(32),
                    prekeys: null,
                    replaces: 1,
                },
            }),
        ).rejects.toMatchObject({ code: "bad_list" });
        await expect(
            ann.account.anonymous.call(removeMember, {
                body: {
                    image: null,
                    previews: [],
                    record: junk,
                    rotation: null,
                },
                member: signingPair(primitives, randomBytes(32)),
                params: { id, key: toHex(randomBytes(32)) },
            }),
        ).rejects.toMatchObject({ code: "bad_record" });
    }
    await removeFrom(ann, id, bob);
    await until(() => bob.account.communities.detail(id).status === "removed");
});

test("a restore that starts a community gives way like any new one", async () => {
    world = await World.start();
    const ann = await world.newPerson();
    const { anonymous } = ann.account;
    const calls = vi.spyOn(anonymous, "call");
    const { id } = await gather(ann, []);
    const [, { body, member }] = calls.mock.calls.find(
        ([route]) => route === createCommunity,
    );
    holdFillAt(0.95);
    await expect(
        anonymous.call(restoreRecords, {
            body: [body.record],
            member,
            params: { id },
        }),
    ).rejects.toMatchObject({ code: SERVER_FULL });
});
