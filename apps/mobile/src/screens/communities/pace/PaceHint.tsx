import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import { systemClock } from "@ecmw/store";
import { describeTimer } from "@ecmw/store/chats";
import {
    type ChannelView,
    may,
    type MemberView,
} from "@ecmw/store/communities";

import { Text } from "../../../components";
import { formatCountdown, useCountdown } from "../../../lib/useCountdown";
import { space } from "../../../theme";

interface Props {
    channel: ChannelView;
    role: MemberView["role"];
}

/** Above the composer. It is no alert, since a screen reader would read out every second of the countdown. */
export function PaceHint({ channel, role }: Props): ReactNode {
    const { nextPostAt, pace } = channel;
    const left = useCountdown(nextPostAt, systemClock.monotonic());
    if (!pace && left === 0) return null;
    const sentences = [
        pace
            ? `Slow mode: one post every ${describeTimer(pace)}.`
            : "New members are slowed on their first day.",
        may(role, "postFreely") && "You are not slowed.",
        left > 0 && `Your next post can go in ${formatCountdown(left)}.`,
    ];
    return (
        <Text style={styles.hint} variant="caption">
            {sentences.filter(Boolean).join(" ")}
        </Text>
    );
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
