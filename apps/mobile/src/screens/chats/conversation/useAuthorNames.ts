import { shortKey, type TimelineState } from "@ecmw/store/chats";

import type { NameOf } from "../../messages/kindView";

import { useOwnKey } from "../../../lib/useOwnKey";

export function useAuthorNames(timeline: TimelineState | undefined): NameOf {
    const ownKey = useOwnKey();
    return (chatKey) => {
        if (chatKey === ownKey) return "You";
        const name = timeline?.names[chatKey];
        // Someone who calls themselves "You" must not pass for this person.
        return !name || /^you$/i.test(name) ? shortKey(chatKey) : name;
    };
}
