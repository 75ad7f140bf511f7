import unhomoglyph from "unhomoglyph";

import { outranks, type Role } from "@ecmw/wire/communities";

import { fold } from "../../conversations/index.ts";

/** A capital I, a 1 or a bar, which passes for an i and for an l. Those two do not pass for each other. */
const STROKE = "|";
const STROKE_PATTERNS: Partial<Record<string, string>> = {
    [STROKE]: "[il|]",
    i: "[i|]",
    l: "[l|]",
};
/** Small capitals and digits, which Unicode's table keeps apart from the letters that people read them as. */
const STAND_INS = Array.from("ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴘʀᴛ34578");
const STOOD_FOR = "abcdefghijklmnprteastb";
const TITLES =
    "admin administrator founder help helpdesk mod moderator official owner real staff support team the verified".split(
        " ",
    );
const MOST_CACHED = 500;

const readings = new Map<string, string>();
const patterns = new Map<string, RegExp>();

function cached<Value>(
    cache: Map<string, Value>,
    key: string,
    make: () => Value,
): Value {
    if (cache.size > MOST_CACHED) cache.clear();
    const value = cache.get(key) ?? make();
    cache.set(key, value);
    return value;
}

/** A character's prototype by UTS #39, section 4, without case or accents. What is no letter becomes a space. */
function readingOf(character: string): string {
    const prototype = unhomoglyph(character);
    if (prototype === "l" && fold(character) !== "l") return STROKE;
    const letters = Array.from(
        fold(prototype),
        (each) => STOOD_FOR[STAND_INS.indexOf(each)] ?? each,
    );
    return fold(unhomoglyph(letters.join(""))).replace(
        /[^\p{L}\p{M}\p{N}]/gu,
        " ",
    );
}

function skeletonOf(text: string): string {
    return Array.from(text.normalize("NFKD"), (each) =>
        cached(readings, each, () => readingOf(each)),
    )
        .join("")
        .replace(/ +/g, " ")
        .trim();
}

/** As it is drawn, and as it is spelt: a capital and its small letter can look like different letters. */
function skeletonsOf(name: string): string[] {
    const spelt = fold(name).replace(/[^\p{L}\p{M}\p{N}]/gu, " ");
    return [skeletonOf(name), skeletonOf(spelt)];
}

/** Matches the skeleton with any spacing. */
function patternOf(skeleton: string): string {
    return Array.from(
        skeleton.replaceAll(" ", ""),
        (each) => STROKE_PATTERNS[each] ?? each,
    ).join(" ?");
}

function withoutBrackets(name: string): string {
    return name.replace(/\p{Ps}[^\p{Pe}]*\p{Pe}/gu, " ");
}

/** Matches a name's skeletons, with titles around them. A short title must be a word of its own, so "Theo" is not "O". */
function imitationsOf(name: string): RegExp {
    const bare = withoutBrackets(name)
        .split(/[^\p{L}\p{M}\p{N}]+/u)
        .filter((word) => !TITLES.includes(fold(word)))
        .join(" ");
    const cores = [name, bare]
        .flatMap(skeletonsOf)
        .filter(Boolean)
        .map(patternOf);
    const titles = (withGap: (title: string, gap: string) => string): string =>
        TITLES.map((word) =>
            withGap(patternOf(skeletonOf(word)), word.length > 4 ? " ?" : " "),
        ).join("|");
    const before = titles((title, gap) => title + gap);
    const after = titles((title, gap) => gap + title);
    return new RegExp(
        `^(?:${before})*(?:${[...new Set(cores)].join("|") || "(?!)"})(?:${after})*$`,
    );
}

/** The role of the first of the staff, above `role`, whom someone of this name could be taken for. */
export function imitatedRole(
    { name, role }: { name: string; role: Role },
    staff: { name: string; role: Role }[],
): null | Role {
    if (name === "") return null;
    const undecorated = withoutBrackets(name).replace(/\d+(?=\P{L}*$)/gu, "");
    const skeletons = [...new Set([name, undecorated])].flatMap(skeletonsOf);
    const isImitated = (theirs: string): boolean => {
        const pattern = cached(patterns, theirs, () => imitationsOf(theirs));
        return name === theirs || skeletons.some((each) => pattern.test(each));
    };
    return (
        staff.find((each) => outranks(each.role, role) && isImitated(each.name))
            ?.role ?? null
    );
}
