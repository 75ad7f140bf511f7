export const MAX_MEMBERS = 20_000;
export const MAX_CHANNELS = 50;
export const MAX_OPEN_INVITES = 20;
export const MAX_IMAGE_BYTES = 200 * 1024;
/** Room for the largest content, its author's signature and the padding. */
export const MAX_POST_BYTES = 40 * 1024;
export const POST_DAYS = 30;

export const POSTS_PER_PAGE = 100;
export const MEMBERS_PER_PAGE = 100;
export const RECORDS_PER_PAGE = 500;
/** A page of posts or records ends early once it has passed this size. */
export const PAGE_BYTES = 192 * 1024;
