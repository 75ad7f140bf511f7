import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MemberView } from "@ecmw/store/communities";

import { useAppSelector } from "@ecmw/store";
import { shortKey } from "@ecmw/store/chats";

import type { CommunityProps } from "../parts/withCommunity";

import { Button, DetailPanel, Sheet, Text } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { roleChangeLabel, RoleDialog } from "../moderation/RoleDialog";
import { ShutOutDialog, shutOutLabel } from "../moderation/ShutOutDialog";
import { BlockDialog } from "./BlockDialog";
import { MemberAvatar } from "./MemberRow";
import { LookalikeNotice } from "./Standing";

const STATUS_NAMES: Record<MemberView["status"], string> = {
    banned: "Banned",
    left: "Left the community",
    member: "Member",
    suspended: "Suspended",
};
const statusName = ({ isNew, status }: MemberView): string =>
    isNew && status === "member" ? "New member" : STATUS_NAMES[status];
const DIALOGS = {
    block: BlockDialog,
    role: RoleDialog,
    shutOut: ShutOutDialog,
};

interface Props extends CommunityProps {
    member: MemberView;
    onClose: () => void;
}

export function MemberCard({ community, member, onClose }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { chatKey, isSelf, name, role, tag } = member;
    const chat = useAppSelector(({ chats }) => chats.byId[chatKey ?? ""]);
    const [dialog, setDialog] = useState<keyof typeof DIALOGS>();
    const Dialog = dialog && DIALOGS[dialog];
    const known = chat?.relation === "stranger" ? undefined : chat;
    const roleChange = roleChangeLabel(community, member);
    const shutOut = shutOutLabel(community, member);

    function message(to: string): void {
        onClose();
        if (known) navigation.push("Conversation", { conversationId: to });
        else navigation.navigate("NewChat", { chatKey: to });
    }

    if (Dialog)
        return (
            <Dialog community={community} member={member} onClose={onClose} />
        );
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
                        {roleChange && (
                            <Button
                                kind="secondary"
                                label={roleChange}
                                onPress={() => setDialog("role")}
                            />
                        )}
                        {chatKey && (
                            <Button
                                kind="secondary"
                                label={
                                    chat?.relation === "blocked"
                                        ? "Unblock"
                                        : "Block"
                                }
                                onPress={() => setDialog("block")}
                            />
                        )}
                        {shutOut && (
                            <Button
                                kind="danger"
                                label={shutOut}
                                onPress={() => setDialog("shutOut")}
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
                              value:
                                  role === "moderator" &&
                                  member.status === "member"
                                      ? "Moderator"
                                      : statusName(member),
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
