import { expect, test } from "vitest";

import { MAX_BODY_CHARACTERS } from "@ecmw/client/conversations";
import { cheaply, fuzz, mutatedText, unlessRefused } from "@ecmw/testkit/fuzz";

import { parseMarkup } from "../chats/markup.ts";
import { cleanServerUrl } from "../session/index.ts";

const lettersOf = (text) => text.replaceAll(/[^\p{L}\p{N}]/gu, "");

test("markup hides no letter of a message", () =>
    fuzz(
        1000,
        mutatedText(
            "**bold** _it_ ~~gone~~ `a*b` https://a.test/x_y ***all***",
        ),
        (body) => {
            const shown = parseMarkup(body).flatMap(
                ({ code, spans }) => code ?? spans.map(({ text }) => text),
            );
            expect(lettersOf(shown.join(""))).toBe(lettersOf(body));
        },
    ));

test.each(["*a ", "_", "`", "```\n", " ~~a", "a.", "http://", "**_a "])(
    "the longest message of %j is cheap to mark up",
    async (piece) => {
        const body = "".padEnd(2 * MAX_BODY_CHARACTERS, piece);
        expect(await cheaply(() => parseMarkup(body))).not.toEqual([]);
    },
);

test("a server's address is refused, or cleaned once and for all", () =>
    fuzz(
        1000,
        mutatedText("https://chat.a.test:8443/", "127.0.0.1:8080"),
        async (typed) => {
            const clean = await unlessRefused(["InputError"], () =>
                cleanServerUrl(typed),
            );
            if (clean) expect(cleanServerUrl(clean)).toBe(clean);
        },
    ));
