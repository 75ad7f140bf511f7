/** For one account. */
export const MAX_COMMUNITIES = 100;
export const MAX_MEMBERS = 20_000;
export const MAX_CHANNELS = 50;
export const MAX_OPEN_INVITES = 20;
export const MAX_MODERATORS = 50;
/** Any more wait for the next rotation. */
export const BANS_PER_ROTATION = 200;
/** For each link, so that a flood through one leaves the others working. */
export const MAX_JOIN_REQUESTS = 100;
export const JOIN_REQUEST_DAYS = 14;
export const MAX_IMAGE_BYTES = 200 * 1024;
/** Room for the largest content, its author's signature and the padding. */
export const MAX_POST_BYTES = 40 * 1024;
export const POST_DAYS = 30;
export const POST_RING_BYTES = 130;
/** A moderator's deletion outlasts the posts, so that it reaches a phone that was away for longer. */
export const DELETION_DAYS = 365;
export const MAX_PINS = 50;
/** That wait for the owner. Every member's app fetches them all. */
export const MAX_SUSPENSIONS = 1000;
export const TOKENS_PER_ERASURE = 1000;

/** For each device. */
export const QUERIES_PER_MINUTE = 6000;
/** For each member of a community. A short post counts as one. */
export const POSTED_KILOBYTES_PER_MINUTE = 600;

export const POSTS_PER_PAGE = 100;
export const MEMBERS_PER_PAGE = 100;
export const JOIN_REQUESTS_PER_PAGE = 25;
export const RECORDS_PER_PAGE = 500;
/** A locked app that has missed more posts hears only of the newest. */
export const RINGS_PER_ANSWER = 400;
/** A page of posts or records ends early once it has passed this size. */
export const PAGE_BYTES = 192 * 1024;

/** The first items, up to and including the one that fills a page. */
export function firstPage<Item>(
    items: Item[],
    sizeOf: (item: Item) => number,
): Item[] {
    let bytes = 0;
    const last = items.findIndex(
        (item) => (bytes += sizeOf(item)) >= PAGE_BYTES,
    );
    return last < 0 ? items : items.slice(0, last + 1);
}

/** How many of the members who posted most today the moderators are shown. */
export const MOST_ACTIVE = 20;
