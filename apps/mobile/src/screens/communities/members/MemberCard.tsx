import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";
import { shortKey } from "@ecmw/store/chats";
import { mayManage, type MemberView } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    ConfirmDialog,
    DetailPanel,
    Sheet,
    Text,
} from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { MemberAvatar, MemberRow } from "./MemberRow";
import { LookalikeNotice } from "./Standing";

const STATUS_NAMES: Record<MemberView["status"], string> = {
    banned: "Banned",
    left: "Left the community",
    member: "Member",
};

interface Props extends CommunityProps {
    member: MemberView;
    onClose: () => void;
}

export function MemberCard({ community, member, onClose }: Props): ReactNode {
    const { communities } = useAccount();
    const navigation = useAppNavigation();
    const { chatKey, isSelf, key, name, role, tag } = member;
    const chat = useAppSelector(({ chats }) => chats.byId[chatKey ?? ""]);
    const [isRemoving, setIsRemoving] = useState(false);
    const known = chat?.relation === "stranger" ? undefined : chat;
    const isBanned = member.status === "banned";

    function message(to: string): void {
        onClose();
        if (known) navigation.push("Conversation", { conversationId: to });
        else navigation.navigate("NewChat", { chatKey: to });
    }

    if (isRemoving) {
        return (
            <ConfirmDialog
                confirmLabel="Remove"
                danger
                message="They keep what they have already read, get nothing new, and cannot join again unless you unban them. Every open invite is revoked too."
                onClose={onClose}
                onConfirm={() => communities.removeMember(community.id, key)}
                title={`Remove ${bidiIsolate(name)}?`}
                visible
            >
                <MemberRow member={member} />
            </ConfirmDialog>
        );
    }
    return (
        <Sheet
            footer={
                !isSelf && (
                    <>
                        {chatKey && (
                            <Button
                                icon="chatbox-outline"
                                label="Message"
                                onPress={() => message(chatKey)}
                            />
                        )}
                        {mayManage(community) && !isBanned && (
                            <Button
                                kind="danger"
                                label="Remove member"
                                onPress={() => setIsRemoving(true)}
                            />
                        )}
                    </>
                )
            }
            onClose={onClose}
            title={name}
            visible
        >
            <LookalikeNotice
                community={community.name}
                imitates={member.imitates}
            />
            <DetailPanel
                rows={[
                    role === "owner"
                        ? { label: "Role", color: "owner", value: "Owner" }
                        : {
                              label: "Role",
                              value: STATUS_NAMES[member.status],
                          },
                    { label: "Tag", mono: true, value: tag },
                    chatKey
                        ? {
                              label: "Chat key",
                              mono: true,
                              value: shortKey(chatKey),
                          }
                        : {
                              label: "Chat key",
                              color: "pending",
                              value: "Not proven",
                          },
                    known && {
                        label:
                            known.relation === "blocked"
                                ? "You blocked"
                                : "Your contact",
                        value: known.title,
                    },
                ]}
            >
                <View style={styles.portrait}>
                    <MemberAvatar member={member} size={56} />
                    <Text style={styles.note} variant="caption">
                        {isSelf
                            ? "This is you. You can change your name in the community's options."
                            : "Anyone can choose any name. The tag comes from their key."}
                    </Text>
                </View>
            </DetailPanel>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    portrait: { alignItems: "center", flexDirection: "row", gap: space.md },
    note: { flex: 1 },
});
