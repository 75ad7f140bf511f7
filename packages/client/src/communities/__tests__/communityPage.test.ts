import { describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import { post, removeFrom } from "@ecmw/testkit/communities";

import { detailOf, eventually, hikers, namesIn, refusal } from "./support.ts";

const scene = hikers();

it("keeps a description's line breaks, for members and in the preview", async () => {
    const { world, olga, ann, id, link } = scene;
    await olga.account.communities.edit(id, {
        description: " Huts \r\n\n\n\n\u202eand  maps\nWelcome\n",
    });
    const description = "Huts\n\nand maps\nWelcome";
    await eventually(() => detailOf(ann, id).description, description);
    const cem = await world.newPerson();
    expect(await cem.account.communities.preview(link)).toMatchObject({
        description,
    });
});

it("tells of an author who left, came back or was banned", async () => {
    const { olga, ann, bob, id, general, link } = scene;
    await post(bob, general, "Hello", [ann]);
    async function status() {
        await ann.account.chats
            .driverOf(general)
            .refreshNames(general, [bob.chatKey]);
        return ann.account.communities.author(general, bob.chatKey).status;
    }
    expect(await status()).toBe("member");
    await bob.account.communities.leave(id);
    await eventually(status, "left");
    await eventually(() => namesIn(olga, id), ["Ann", "Olga"]);
    await bob.account.communities.join(link);
    await eventually(status, "member");
    await removeFrom(olga, id, bob);
    await eventually(status, "banned");
});

describe.each([
    ["Leave the community", "ann", (communities, id) => communities.leave(id)],
    [
        "Delete the community",
        "olga",
        (communities, id) => communities.delete(id, PASSCODE),
    ],
])("%s, offline,", (label, who, exit) => {
    async function exitOffline() {
        const { id, [who]: phone } = scene;
        phone.setOnline(false);
        expect(await exit(phone.account.communities, id)).toBe("queued");
        expect(detailOf(phone, id)).toMatchObject({
            status: "leaving",
            writes: [{ label, refusal: null }],
        });
        return phone;
    }
    const undo = (phone) =>
        phone.account.communities.dismiss(
            detailOf(phone, scene.id).writes[0].id,
        );

    it("waits until the server has it", async () => {
        const phone = await exitOffline();
        phone.setOnline(true);
        await eventually(() => phone.account.communities.list(), []);
    });

    it("can be undone", async () => {
        const phone = await exitOffline();
        await undo(phone);
        phone.setOnline(true);
        await post(phone, scene.general, "Still here", [scene.bob]);
        expect(detailOf(phone, scene.id).status).toBe("member");
    });

    it("is finished if the undo comes after the server has it", async () => {
        const phone = await exitOffline();
        phone.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            if (request.url.includes("/communities")) await undo(phone);
            return reply;
        };
        phone.setOnline(true);
        await eventually(() => phone.account.communities.list(), []);
    });

    it("shows a refusal", async () => {
        const phone = await exitOffline();
        phone.link.intercept = (request, forward) =>
            request.url.includes("/communities")
                ? refusal(403, "policy", "Not today.")
                : forward(request);
        phone.setOnline(true);
        await until(() => detailOf(phone, scene.id).writes[0].refusal);
        expect(detailOf(phone, scene.id)).toMatchObject({
            status: "member",
            writes: [{ label, refusal: "Not today." }],
        });
    });
});
