import { describe, expect, it } from "vitest";

import { allMembers, appoint, post } from "@ecmw/testkit/communities";

import { imitatedRole } from "../members/lookalikes.ts";
import { eventually, hikers } from "./support.ts";

const looksLike = (owner, name) =>
    imitatedRole({ name, role: "member" }, [{ name: owner, role: "owner" }]) ===
    "owner";

it.each([
    [
        "Olga",
        [
            "olga",
            "OLGA",
            "Ólgä",
            "O l g a",
            "O.lga",
            "Ol\u200dga",
            "Оlgа",
            "0lga",
            "OIga",
            "O1g4",
            "0|ga",
        ],
    ],
    [
        "Olga",
        [
            "Ｏｌｇａ",
            "𝐎𝐥𝐠𝐚",
            "ᴏʟɢᴀ",
            "Olga 👑",
            "👑Olga👑",
            "Olga ✔️",
            "Olga (admin)",
            "[MOD] Olga",
            "Olga | Support",
        ],
    ],
    [
        "Olga",
        [
            "OlgaAdmin",
            "The real Olga",
            "Olga_2",
            "Olga (аdmin)",
            "Оlga аdmin",
            "(Olga)",
            "Olga (away)",
        ],
    ],
    ["Olivia Marsh", ["OLIVIA MARSH", "OIIvia rnarsh", "olivia_marsh"]],
    ["Ольга", ["ОЛЬГА", "Oльгa", "ольга 👑"]],
    ["Olga 👑 (owner)", ["Olga"]],
    ["🦊", ["🦊"]],
])("%s is imitated by %j", (owner, names) => {
    expect(names.filter((name) => !looksLike(owner, name))).toEqual([]);
});

it.each([
    [
        "Olga",
        [
            "Helga",
            "Olgas",
            "Olga Berg",
            "Volga",
            "Inga",
            "Oiga",
            "Admin",
            "👑",
            "",
        ],
    ],
    ["Ben", ["Ben Lee", "Benny", "Ken", "Bea"]],
    ["Lisa", ["Ilsa", "Liza"]],
    ["Ena", ["Modena"]],
    ["Member 1", ["Member 12", "Member 2"]],
    ["李明", ["李华", "王明"]],
    ["🦊", ["🐻", "Admin", "..."]],
    ["", ["", "Olga"]],
])("%s is not imitated by %j", (owner, names) => {
    expect(names.filter((name) => looksLike(owner, name))).toEqual([]);
});

describe("in a community", () => {
    const scene = hikers();

    it("staff come first, and the marks follow their keys and names", async () => {
        const { olga, ann, bob, id, general } = scene;
        const listed = async () =>
            (await allMembers(olga, id)).map(({ imitates, name, role }) => [
                name,
                role,
                imitates,
            ]);
        await appoint(olga, id, bob);
        await ann.account.settings.update({ displayName: "B0b" });
        await eventually(listed, [
            ["Olga", "owner", null],
            ["Bob", "moderator", null],
            ["B0b", "member", "moderator"],
        ]);

        await post(ann, general, "Hello", [bob]);
        await olga.account.settings.update({ displayName: "B0b 👑" });
        await eventually(async () => {
            await bob.account.chats.driverOf(general).refreshNames(general, []);
            return bob.account.communities.author(general, ann.chatKey)
                .imitates;
        }, "owner");
    });
});
