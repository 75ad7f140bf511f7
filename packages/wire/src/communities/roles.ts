const RANKS = { member: 0, moderator: 1, owner: 2 };
export type Role = keyof typeof RANKS;

/** Who may do what: the lowest role that has each power. The server and every app go by this table. */
const POWERS = {
    announce: "owner",
    approveJoiners: "moderator",
    deletePosts: "moderator",
    manage: "owner",
    mentionEveryone: "moderator",
    pinPosts: "moderator",
    postFreely: "moderator",
    readLog: "moderator",
    readReports: "moderator",
    seeEveryPost: "moderator",
    slowChannels: "moderator",
    suspendMembers: "moderator",
} as const satisfies Record<string, Role>;
export type Power = keyof typeof POWERS;

export function may(role: Role, power: Power): boolean {
    return RANKS[role] >= RANKS[POWERS[power]];
}

/** Nobody acts against someone of their own role or a higher one. */
export function outranks(role: Role, other: Role): boolean {
    return RANKS[role] > RANKS[other];
}

/** The refusal's code for someone who lacks a power. */
export function lackOf(power: Power): "not_moderator" | "not_owner" {
    return `not_${POWERS[power]}`;
}
