import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { describeTimer } from "@ecmw/store/chats";
import {
    may,
    type Pace,
    PACES,
    selectCommunityOfChannel,
} from "@ecmw/store/communities";

import { ChoiceSheet, Notice, Row } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { PendingWrites } from "../parts/PendingWrites";

const nameOf = (seconds: Pace): string =>
    seconds === 0 ? "Off" : describeTimer(seconds);

const CHOICES = PACES.map((value) => ({ title: nameOf(value), value }));

/** For a channel's details. */
export function SlowModeRow({
    conversationId,
}: {
    conversationId: string;
}): ReactNode {
    const { moderation } = useAccount();
    const community = useAppSelector((state) =>
        selectCommunityOfChannel(state, conversationId),
    );
    const [isOpen, setIsOpen] = useState(false);
    const choose = useAsyncCallback((seconds: Pace) =>
        moderation.slow(conversationId, seconds),
    );
    const channel = community?.channels.find(
        (each) => each.conversationId === conversationId,
    );
    if (!community || !channel) return null;
    const maySet = may(community.role, "slowChannels");
    const { pace } = channel;
    return (
        <>
            <Row
                icon="hourglass-outline"
                onPress={maySet ? () => setIsOpen(true) : undefined}
                subtitle={
                    maySet
                        ? "The owner and moderators are never slowed."
                        : "Only the owner or a moderator can change this."
                }
                title="Slow mode"
                value={nameOf(pace)}
            />
            <Notice message={choose.error} tone="error" />
            {maySet && <PendingWrites community={community} />}
            <ChoiceSheet<Pace>
                choices={CHOICES}
                onClose={() => setIsOpen(false)}
                onSelect={choose.run}
                selected={pace}
                title="Each member can post once in"
                visible={isOpen}
            />
        </>
    );
}
