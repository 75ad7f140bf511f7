import type { LogLine } from "@ecmw/store/communities";

import { describeTimer } from "@ecmw/store/chats";

import { bidiIsolate } from "../../../lib/format";

const SENTENCES: Partial<
    Record<string, (member: string, seconds: number) => string>
> = {
    appoint: (member) => `Made ${member} a moderator`,
    approve: (member) => `Let ${member} in`,
    decline: () => "Declined a request to join",
    declineAll: () => "Declined all requests to join",
    dismiss: (member) => `Unmade ${member} as a moderator`,
    erase: (member) => `Deleted a post of ${member}`,
    pin: (member) => `Pinned a post of ${member}`,
    purge: (member) => `Deleted all posts of ${member}`,
    remove: (member) => `Removed ${member}`,
    slow: (_, seconds) =>
        seconds === 0
            ? "Turned slow mode off"
            : `Set slow mode to ${describeTimer(seconds)}`,
    suspend: (member) => `Suspended ${member}`,
    unban: (member) => `Unbanned ${member}`,
    unpin: () => "Unpinned a post",
};

export function describeLogLine({
    channelName,
    member,
    seconds = 0,
    what,
}: LogLine): string {
    const sentence =
        SENTENCES[what]?.(
            bidiIsolate(member?.mention.slice(1) ?? ""),
            seconds,
        ) ?? what;
    return channelName === undefined
        ? sentence
        : `${sentence} in #${bidiIsolate(channelName)}`;
}
