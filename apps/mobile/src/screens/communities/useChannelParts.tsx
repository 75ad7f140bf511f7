import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import type { Message } from "@ecmw/store/chats";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    EVERYONE,
    hasEnded,
    may,
    type MemberView,
    selectCommunityOfChannel,
} from "@ecmw/store/communities";

import { IconButton, type MenuAction, Notice } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { RulesPrompt } from "./home/Rules";
import { MemberCard } from "./members/MemberCard";
import { PinnedBar } from "./moderation/PinnedBar";
import { usePostModeration } from "./moderation/usePostModeration";
import { PaceHint } from "./pace/PaceHint";
import { CommunityTile } from "./parts/CommunityTile";
import { PendingWrites } from "./parts/PendingWrites";
import { PostsPending } from "./parts/PostsPending";
import { usePostComplaints } from "./reports/usePostComplaints";

const MOST_SUGGESTED = 9;

/** The parts that a community adds to the conversation screen for one of its channels. */
export interface ChannelParts {
    title: string;
    subtitle?: string | undefined;
    /** Between Back and the title. */
    leading?: ReactNode;
    /** IconButtons in the header. */
    actions?: ReactNode;
    /** Under the header. Sheets can go here too. */
    banner?: ReactNode;
    /** Shown in place of an empty list, while there may be posts to fetch. */
    pending?: ReactNode;
    /** Above the posts. It is given a way to scroll to one. */
    pins?: ((show: (message: Message) => void) => ReactNode) | undefined;
    /** Shown in place of the composer, when this person cannot post. */
    readOnlyReason?: string | undefined;
    /** Shown in place of the composer, until this person has done what it asks. */
    beforePosting?: ReactNode;
    /** False once the community has ended for this person. */
    isMember: boolean;
    /** Above the composer. */
    composerHint?: ReactNode;
    /** Added to a message's long-press menu. */
    messageActions?: ((message: Message) => MenuAction[]) | undefined;
    /** Called on a tap on an author's avatar. */
    onAuthorPress?: ((chatKey: string) => void) | undefined;
    /** Finds the members to suggest for what is typed after an @. Choosing one writes `@name `. */
    suggestMentions?: ((typed: string) => Promise<Mentionable[]>) | undefined;
    /** A post that mentions this person is highlighted. */
    mentionsMe?: ((message: Message) => boolean) | undefined;
}

export interface Mentionable {
    /** Null for "@everyone". */
    chatKey: null | string;
    name: string;
}

function mentionable({ chatKey, isSelf, mention }: MemberView): Mentionable[] {
    return chatKey && !isSelf ? [{ chatKey, name: mention.slice(1) }] : [];
}

/** Undefined for a direct chat, and for a channel that is gone. */
export function useChannelParts(
    conversationId: string,
): ChannelParts | undefined {
    const { communities } = useAccount();
    const navigation = useAppNavigation();

    const community = useAppSelector((state) =>
        selectCommunityOfChannel(state, conversationId),
    );
    const [author, setAuthor] = useState<MemberView>();
    const moderation = usePostModeration(community);
    const complaints = usePostComplaints(community);
    const channel = community?.channels.find(
        (each) => each.conversationId === conversationId,
    );
    if (!community || !channel) return undefined;
    const { id: communityId, name } = community;
    const isEnded = hasEnded(community);

    return {
        title: `#${channel.name}`,
        subtitle: name,
        leading: <CommunityTile id={communityId} name={name} size={36} />,
        actions: !isEnded && !community.isGroup && (
            <IconButton
                icon="people-outline"
                label="Members"
                onPress={() => navigation.navigate("Members", { communityId })}
            />
        ),
        banner: (
            <>
                {!isEnded && (
                    <Notice message={community.notice} tone="warning" />
                )}
                <PendingWrites community={community} />
                {author && (
                    <MemberCard
                        community={community}
                        member={author}
                        onClose={() => setAuthor(undefined)}
                    />
                )}
                {moderation.overlay}
                {complaints.overlay}
            </>
        ),
        beforePosting: community.mustReadRules && (
            <RulesPrompt community={community} />
        ),
        composerHint: <PaceHint channel={channel} role={community.role} />,
        pending: channel.lacksPosts && (
            <PostsPending problem={community.notice} />
        ),
        pins: (show) => <PinnedBar channel={channel} onShow={show} />,
        isMember: !isEnded,
        readOnlyReason: channel.readOnlyReason ?? undefined,
        messageActions: (message) => [
            ...moderation.actionsFor(message),
            ...complaints.actionsFor(message),
        ],
        onAuthorPress(chatKey) {
            Keyboard.dismiss();
            setAuthor(communities.author(conversationId, chatKey));
        },
        suggestMentions: async (typed) => [
            ...(may(community.role, "mentionEveryone") &&
            EVERYONE.startsWith(typed.toLowerCase())
                ? [{ chatKey: null, name: EVERYONE }]
                : []),
            ...(
                await communities.members(communityId, {
                    limit: MOST_SUGGESTED,
                    search: typed,
                })
            ).members.flatMap(mentionable),
        ],
        mentionsMe: (message) => communities.mentionsMe(message),
    };
}
