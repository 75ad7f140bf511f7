import type { CommunityDetail } from "./views.ts";

/** For the server's reasons and the app's notices. The server does not know which communities are groups. */
export function inGroupWords(sentence: string): string {
    return sentence.replaceAll(/\b(a|the|this) community\b/gi, "$1 group");
}

export function asGroup(detail: CommunityDetail): CommunityDetail {
    const reword = (text: null | string): null | string =>
        text && inGroupWords(text);
    return {
        ...detail,
        channels: detail.channels.map((channel) => ({
            ...channel,
            readOnlyReason: reword(channel.readOnlyReason),
        })),
        notice: reword(detail.notice),
        writes: detail.writes.map((write) => ({
            ...write,
            label: inGroupWords(write.label),
            refusal: reword(write.refusal),
        })),
    };
}
