import { DAY } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Message } from "./records.ts";

const EDIT_WITHIN = DAY;

/** How far a change may trail its message: a whole stay on the server, and another after Retry. */
export const LONGEST_DELAY = 2 * (MAIL_DAYS + 1) * DAY;

/** The author's side of the rule. */
export function mayStillEdit({ sentAt }: Message, now: number): boolean {
    return now - sentAt <= EDIT_WITHIN;
}

/**
 * The reader's side. A message's clock is never below the time at which it was written, so this
 * passes whatever its author was allowed, however late it comes and whatever the reader's date.
 * A post's place is later than any date, so in a channel only `isPastEditing` binds a reader.
 */
export function wasEditedInTime({ clock }: Message, editedAt: number): boolean {
    return editedAt - clock <= EDIT_WITHIN;
}

/** An author can lie about both times, but not about how long the reader has had the message. */
export function isPastEditing(message: Message, now: number): boolean {
    const since = message.arrivedAt ?? message.sentAt;
    return now - since > EDIT_WITHIN + LONGEST_DELAY;
}
