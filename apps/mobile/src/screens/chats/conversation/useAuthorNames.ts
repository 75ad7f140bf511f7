import { useAppSelector } from "@ecmw/store";
import { shortKey, type TimelineState } from "@ecmw/store/chats";

import type { ChannelParts } from "../seams";

export type NameOf = (chatKey: string) => string;

export function useOwnKey(): string {
    return useAppSelector(({ settings }) => settings.chatKey);
}

export function useAuthorNames(
    timeline: TimelineState | undefined,
    channel: ChannelParts | undefined,
): NameOf {
    const ownKey = useOwnKey();
    return (chatKey) => {
        if (chatKey === ownKey) return "You";
        const name = channel?.nameOf?.(chatKey) ?? timeline?.names[chatKey];
        // Nobody else gets to be called what the reader is.
        return !name || /^you$/i.test(name) ? shortKey(chatKey) : name;
    };
}
