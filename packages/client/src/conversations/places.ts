/**
 * In a channel, a message's clock is its place: it comes from the post's number in the log, and no author chooses it.
 * The first is above every clock that release 0.1.0 could store, so what it stored is outranked by whatever comes now.
 */
export const FIRST_PLACE = 2 ** 50;

/** The room after each post, for what has no number: posts that wait to be sent, and the app's own lines. */
export const PLACE_STEP = 2 ** 16;

export function placeOfPost(seq: number): number {
    return FIRST_PLACE + seq * PLACE_STEP;
}

/** The number of the post at this clock, or of the last one before it. */
export function postAt(clock: number): number {
    return Math.max(0, Math.floor((clock - FIRST_PLACE) / PLACE_STEP));
}

/** Whether the log gave this clock. */
export function isPlace(clock: number): boolean {
    return clock === placeOfPost(postAt(clock));
}
