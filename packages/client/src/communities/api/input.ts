import { utf8 } from "@ecmw/crypto";
import { DAY } from "@ecmw/wire";
import { MAX_MEMBERS } from "@ecmw/wire/communities";

import { countCharacters } from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import { cleanLines, cleanName, parseName } from "../../core/names.ts";
import {
    type InviteTerms,
    MAX_CHANNEL_NAME,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
    MAX_NOTE,
    MAX_RULES,
    MIN_COMMUNITY_NAME,
} from "./views.ts";

const MAX_NOTE_BYTES = 1200;
const LONGEST_INVITE = 366 * DAY;

export function parseCommunityName(text: string): string {
    const name = parseName(text, MAX_COMMUNITY_NAME);
    if (countCharacters(name) < MIN_COMMUNITY_NAME)
        throw new InputError(
            `A name needs at least ${MIN_COMMUNITY_NAME} characters.`,
        );
    return name;
}

export function parseDescription(text: string): string {
    const description = cleanLines(text);
    if (countCharacters(description) > MAX_DESCRIPTION)
        throw new InputError(
            `A description can have ${MAX_DESCRIPTION} characters at most.`,
        );
    return description;
}

export function parseRules(text: string): string {
    const rules = cleanLines(text);
    if (countCharacters(rules) > MAX_RULES)
        throw new InputError(
            `Rules can have ${MAX_RULES.toLocaleString("en")} characters at most.`,
        );
    return rules;
}

/** "# Trail Reports" becomes "trail-reports". */
export function parseChannelName(text: string): string {
    const bare = cleanName(text, Infinity).replace(/^[#＃ ]+/, "");
    const name = parseName(bare.toLowerCase(), MAX_CHANNEL_NAME);
    if (name === "") throw new InputError("Give the channel a name.");
    return name.replaceAll(" ", "-");
}

export function parseNote(text: string): string {
    const note = cleanName(text, Infinity);
    if (countCharacters(note) > MAX_NOTE)
        throw new InputError(`A note can have ${MAX_NOTE} characters at most.`);
    if (utf8(note).length > MAX_NOTE_BYTES)
        throw new InputError(
            "This note is too long. Emoji take more room than letters.",
        );
    return note;
}

export function parseInviteTerms(
    terms: Required<InviteTerms>,
): Required<InviteTerms> {
    const fits = (value: null | number, most: number): boolean =>
        value === null ||
        (Number.isInteger(value) && value > 0 && value <= most);
    if (!fits(terms.maxUses, MAX_MEMBERS))
        throw new InputError(
            `A use limit is a whole number from 1 to ${MAX_MEMBERS.toLocaleString("en")}.`,
        );
    if (!fits(terms.lifetime, LONGEST_INVITE))
        throw new InputError("An invite lasts up to a year, or has no expiry.");
    return terms;
}
