import { expect, test } from "vitest";

import { World } from "@ecmw/testkit";
import { enrolBare } from "@ecmw/testkit/bare";
import { MINUTE } from "@ecmw/wire";
import { PAIRING_TURN_LIFETIME, readCopy, writeCopy } from "@ecmw/wire/pairing";

test("the sweep deletes a part that has expired, and keeps one that was written again", async ({
    onTestFinished,
}) => {
    const world = await World.start();
    onTestFinished(() => world.close());
    await world.idle();
    const [{ http }] = await enrolBare(world.server.url, 1);
    const [left, renewed] = ["a", "b"].map((digit) => digit.repeat(32));
    const write = (channel) =>
        http.call(writeCopy, {
            params: { channel },
            body: { part: "page", message: new Uint8Array(64) },
        });
    const held = async (channel) =>
        (await http.call(readCopy, { params: { channel, part: "page" } }))
            .holds;

    await write(left);
    await write(renewed);
    await world.advance(PAIRING_TURN_LIFETIME);
    await write(renewed);
    await world.advance(MINUTE);
    expect(await held(left)).toBeNull();
    expect(await held(renewed)).toBe("page");
});
