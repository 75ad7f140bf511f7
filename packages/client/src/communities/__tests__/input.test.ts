import { describe, expect, it } from "vitest";

import { fuzz, mutatedText, unlessRefused } from "@ecmw/testkit/fuzz";

import {
    parseChannelName,
    parseCommunityName,
    parseDescription,
} from "../api/input.ts";
import { formatInviteLink, parseInviteLink } from "../formats/inviteLink.ts";

const SERVER = "https://chat.example";
const PARTS = {
    communityId: "ab".repeat(16),
    secret: new Uint8Array(32).fill(0xfb),
};
const LINK = formatInviteLink(PARTS, SERVER);

describe("an invite link", () => {
    it.each([
        ["spaces and line breaks", ` \n${LINK}\r\n`],
        ["a sentence", `Join us at ${LINK}. See you there!`],
        ["brackets", `<${LINK}>`],
        ["quotes", `„${LINK}“`],
        ["Markdown", `_[Hikers](${LINK})_`],
        ["a capital from the keyboard", `E${LINK.slice(1)}`],
        [
            "a mail program's wrapping",
            `> ${LINK.match(/.{1,40}/g).join("\r\n> ")}\n\nBye`,
        ],
        [
            "invisible marks",
            `\u200e${LINK.slice(0, 30)}\u200b${LINK.slice(30)}`,
        ],
        ["its address decoded", decodeURIComponent(LINK)],
    ])("is found with %s", (_, pasted) => {
        expect(parseInviteLink(pasted, "https://Chat.example/")).toEqual(PARTS);
    });

    it.each(["", "hello", SERVER, `0x04${"11".repeat(64)}`])(
        "is not %j",
        (text) => {
            expect(() => parseInviteLink(text, SERVER)).toThrow(
                "not an invite link",
            );
        },
    );

    it("is called damaged wherever it is cut or mistyped", () => {
        for (let at = "ecmw://join/".length; at < LINK.length; at++) {
            const start = LINK.slice(0, at);
            const wrong = LINK[at] === "7" ? "8" : "7";
            for (const text of [start, start + wrong + LINK.slice(at + 1)])
                expect(() => parseInviteLink(text, SERVER)).toThrow(
                    "damaged or cut short",
                );
        }
    });

    it("never turns into another invite", () =>
        fuzz(1000, mutatedText(LINK), async (text) => {
            const parts = await unlessRefused(["InputError"], () =>
                parseInviteLink(text, SERVER),
            );
            expect([undefined, PARTS]).toContainEqual(parts);
        }));
});

describe("a name", () => {
    it.each([
        [parseCommunityName, "  Alpine \n Club ", "Alpine Club"],
        [parseCommunityName, "🥾".repeat(30), "🥾".repeat(30)],
        [parseCommunityName, "<b>%s</b>", "<b>%s</b>"],
        [parseChannelName, "# Trail Reports", "trail-reports"],
        [parseChannelName, "＃登山", "登山"],
        [parseDescription, "x".repeat(140), "x".repeat(140)],
    ])("is tidied (%#)", (parse, typed, kept) => {
        expect(parse(typed)).toBe(kept);
    });

    it.each([
        ["at least 3", parseCommunityName, " ab "],
        ["at least 3", parseCommunityName, "\u200b\u200b\u200b"],
        ["30", parseCommunityName, "x".repeat(31)],
        ["30", parseChannelName, "x".repeat(31)],
        ["Give the channel a name", parseChannelName, " # "],
        ["140", parseDescription, "x".repeat(141)],
    ])("is refused with “%s”", (reason, parse, typed) => {
        expect(() => parse(typed)).toThrow(reason);
    });
});
