import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";
import { type Message, RETRACTED_KIND } from "@ecmw/store/chats";
import {
    hasEnded,
    isInviteLink,
    mayManage,
    type MemberView,
    selectCommunityOfChannel,
} from "@ecmw/store/communities";

import type { ChannelParts, Mentionable } from "../chats/seams";

import {
    ConfirmDialog,
    IconButton,
    type MenuAction,
    Notice,
    Row,
} from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { MemberCard } from "./members/MemberCard";
import { CommunityTile } from "./parts/CommunityTile";
import { PendingWrites } from "./parts/PendingWrites";

const MOST_SUGGESTED = 9;

function mentionable({ chatKey, isSelf, mention }: MemberView): Mentionable[] {
    return chatKey && !isSelf ? [{ chatKey, name: mention.slice(1) }] : [];
}

/** Undefined for a direct chat, and for a channel that is gone. */
export function useChannelParts(
    conversationId: string,
): ChannelParts | undefined {
    const { communities } = useAccount();
    const navigation = useAppNavigation();
    const ownKey = useAppSelector(({ settings }) => settings.chatKey);
    const community = useAppSelector((state) =>
        selectCommunityOfChannel(state, conversationId),
    );
    const [author, setAuthor] = useState<MemberView>();
    const [deleting, setDeleting] = useState<Message>();
    const channel = community?.channels.find(
        (each) => each.conversationId === conversationId,
    );
    if (!community || !channel) return undefined;
    const { id: communityId, name } = community;
    const isOver = hasEnded(community);

    const moderation = (message: Message): MenuAction[] =>
        message.senderKey === ownKey || message.kind === RETRACTED_KIND
            ? []
            : [
                  {
                      danger: true,
                      icon: "trash-bin-outline",
                      label: "Delete for everyone",
                      onPress: () => setDeleting(message),
                  },
              ];

    return {
        title: `#${channel.name}`,
        subtitle: name,
        leading: <CommunityTile id={communityId} name={name} size={36} />,
        actions: !isOver && (
            <IconButton
                icon="people-outline"
                label="Members"
                onPress={() => navigation.navigate("Members", { communityId })}
            />
        ),
        banner: (
            <>
                {!isOver && (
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
                {deleting && (
                    <ConfirmDialog
                        confirmLabel="Delete"
                        danger
                        message="As the owner, you erase this post for every member. They may already have read it."
                        onClose={() => setDeleting(undefined)}
                        onConfirm={() => communities.deletePost(deleting)}
                        title="Delete for everyone?"
                        visible
                    />
                )}
            </>
        ),
        readOnlyReason: channel.readOnlyReason ?? undefined,
        messageActions: mayManage(community) ? moderation : undefined,
        ownerKey: community.ownerChatKey ?? undefined,
        onAuthorPress(chatKey) {
            Keyboard.dismiss();
            setAuthor(communities.author(conversationId, chatKey));
        },
        suggestMentions: async (typed) =>
            (
                await communities.members(communityId, {
                    limit: MOST_SUGGESTED,
                    search: typed,
                })
            ).members.flatMap(mentionable),
        mentionsMe: ({ body }) => communities.mentionsMe(body),
    };
}

/** Drawn under a message for each link in it. It fetches nothing, and is null unless the link is an invite. */
export function InviteCard({ url }: { url: string }): ReactNode {
    const navigation = useAppNavigation();
    if (!isInviteLink(url)) return null;
    return (
        <Row
            icon="people-outline"
            onPress={() => navigation.navigate("JoinCommunity", { link: url })}
            subtitle="See it before you join"
            title="Community invite"
        />
    );
}
