import { z } from "zod";

import type { OutgoingMessage } from "../chats.ts";
import type { Message } from "../records.ts";

import { InputError } from "../../core/errors.ts";
import { cleanName } from "../../core/names.ts";
import { defineAnnotation, latestOfEach } from "../annotations.ts";
import { countCharacters } from "../content.ts";
import { defineKind } from "../kind.ts";

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 10;
const MAX_QUESTION = 200;
const MAX_OPTION = 100;
const MAX_VOTES_EACH = 40;
const BULLET = "\n• ";

export interface Poll {
    isMultiple: boolean;
    options: string[];
    question: string;
}

export interface PollResult extends Poll {
    /** "closing" until the log has the author's closing. */
    state: "closed" | "closing" | "open";
    voterCount: number;
    /** The chat keys of those who chose each option. */
    voters: string[][];
}

/** Its body is the question and the options, so previews and search cannot say something else than the poll does. */
export const pollKind = defineKind(
    "poll",
    z.object({ isMultiple: z.boolean() }),
);

/** No options withdraws the vote. Earlier votes are kept, since a later one may turn out to have come after the closing. */
export const voteKind = defineAnnotation({
    name: "vote",
    field: "pollVotes",
    keepsFirst: MAX_VOTES_EACH,
    schema: z.object({
        options: z
            .array(
                z
                    .int()
                    .min(0)
                    .max(MAX_POLL_OPTIONS - 1),
            )
            .max(MAX_POLL_OPTIONS),
    }),
});

/** Only the author's counts. */
export const pollClosingKind = defineAnnotation({
    name: "closePoll",
    field: "pollClosings",
    keepsFirst: 1,
    schema: z.object({}),
});

/** Checks a poll as typed. Options that were left empty are dropped. */
export function composePoll({ isMultiple, ...typed }: Poll): OutgoingMessage {
    const question = cleanName(typed.question, Infinity);
    const options = typed.options
        .map((option) => cleanName(option, Infinity))
        .filter(Boolean);
    if (question === "") throw new InputError("Write a question.");
    if (countCharacters(question) > MAX_QUESTION)
        throw new InputError(
            `A question can have ${MAX_QUESTION} characters at most.`,
        );
    if (options.length < MIN_POLL_OPTIONS || options.length > MAX_POLL_OPTIONS)
        throw new InputError(
            `A poll has ${MIN_POLL_OPTIONS} to ${MAX_POLL_OPTIONS} options.`,
        );
    if (options.some((option) => countCharacters(option) > MAX_OPTION))
        throw new InputError(
            `An option can have ${MAX_OPTION} characters at most.`,
        );
    if (
        new Set(options.map((option) => option.toLowerCase())).size <
        options.length
    )
        throw new InputError("Two options are the same.");
    return {
        ...pollKind.write({ isMultiple }),
        body: [question, ...options].join(BULLET),
    };
}

export function questionOf(body: string): string {
    return cleanName(body.split(BULLET, 1)[0] ?? "", MAX_QUESTION);
}

/** Null unless the message is a poll that `composePoll` could have made. */
function readPoll(message: Message): null | Poll {
    const fields = pollKind.read(message);
    const options = message.body.split(BULLET, MAX_POLL_OPTIONS + 2).slice(1);
    if (
        !fields ||
        options.length < MIN_POLL_OPTIONS ||
        options.length > MAX_POLL_OPTIONS
    )
        return null;
    return {
        ...fields,
        options: options.map((option) => cleanName(option, MAX_OPTION)),
        question: questionOf(message.body),
    };
}

/** Counts each person's last vote before the closing. The log's order decides what came before it, so no voter can date a vote back. */
export function tallyPoll(message: Message): null | PollResult {
    const poll = readPoll(message);
    if (!poll) return null;
    const closing = pollClosingKind
        .on(message)
        .find(({ senderKey }) => senderKey === message.senderKey);
    const closedAt = closing?.place;
    const latest = latestOfEach(
        voteKind
            .on(message)
            .filter(
                ({ place = Infinity }) =>
                    closedAt === undefined || place < closedAt,
            ),
    );

    const voters = poll.options.map((): string[] => []);
    let voterCount = 0;
    for (const [senderKey, { options }] of latest) {
        const chosen = new Set(options);
        const isValid =
            chosen.size > 0 &&
            (poll.isMultiple || chosen.size === 1) &&
            options.every((index) => index < voters.length);
        if (!isValid) continue;
        voterCount += 1;
        for (const index of chosen) voters[index]?.push(senderKey);
    }
    const state = closedAt === undefined ? "closing" : "closed";
    return { ...poll, state: closing ? state : "open", voterCount, voters };
}
