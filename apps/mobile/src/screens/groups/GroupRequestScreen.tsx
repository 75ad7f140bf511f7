import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import type { GroupRequestRow } from "@ecmw/store/groups";

import { useAccount, useAppSelector } from "@ecmw/store";
import { shortKey } from "@ecmw/store/chats";
import { hasEnded } from "@ecmw/store/communities";
import { selectGroup } from "@ecmw/store/groups";

import type { ScreenProps } from "../../navigation/types";

import {
    Avatar,
    Button,
    DetailPanel,
    EmptyState,
    LoadingState,
    Notice,
    Screen,
    Text,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { space } from "../../theme";
import { useChat } from "../chats/hooks/useChat";
import { ConnectionNotice } from "../devices/ConnectionNotice";

function Request({ request }: { request: GroupRequestRow }): ReactNode {
    const { contacts, groups } = useAccount();
    const navigation = useAppNavigation();
    const { groupId, inviter, inviterName, isAccepted, key, name, problem } =
        request;
    const isContact = useChat(inviter).relation === "accepted";
    const accept = useAsyncCallback(() => groups.accept(key));
    const decline = useAsyncCallback(async (blocks: boolean) => {
        await groups.decline(key);
        if (blocks) await contacts.setBlocked(inviter, true);
        navigation.goBack();
    });
    return (
        <Screen
            banner={<ConnectionNotice />}
            footer={
                <>
                    <Notice
                        message={problem ?? accept.error ?? decline.error}
                        tone="error"
                    />
                    {isAccepted && !problem && (
                        <Notice
                            message="Accepted. You will join once the server can be reached."
                            tone="offline"
                        />
                    )}
                    {!isAccepted && !problem && (
                        <Button
                            busy={accept.busy}
                            label="Accept"
                            onPress={accept.run}
                        />
                    )}
                    <View style={styles.answers}>
                        <Button
                            kind="danger"
                            label="Block"
                            onPress={() => decline.run(true)}
                            style={styles.fill}
                        />
                        <Button
                            kind="secondary"
                            label={problem ? "Remove" : "Decline"}
                            onPress={() => decline.run(false)}
                            style={styles.fill}
                        />
                    </View>
                </>
            }
            title="Group request"
        >
            <DetailPanel
                rows={[
                    {
                        label: "Invited by",
                        note: isContact ? "Your contact" : "Not your contact",
                        value: inviterName,
                    },
                    { label: "Chat key", mono: true, value: shortKey(inviter) },
                ]}
            >
                <View style={styles.portrait}>
                    <Avatar colorKey={groupId} name={name} size={56} square />
                    <Text style={styles.fill} variant="heading">
                        {name}
                    </Text>
                </View>
            </DetailPanel>
            <Text color="secondary" variant="caption">
                {!isContact && "Anyone can choose any name. "}If you accept, the
                group sees your display name and chat key. Nobody is told if you
                decline. Block also drops whatever else this person sends.
            </Text>
        </Screen>
    );
}

/** Gives way to the conversation once the account is in the group, whichever of its devices accepted. */
export function GroupRequestScreen({
    navigation,
    route,
}: ScreenProps<"GroupRequest">): ReactNode {
    const { groupId, inviter } = route.params;
    const request = useAppSelector(({ groups }) =>
        groups.requests.find(
            (each) => each.groupId === groupId && each.inviter === inviter,
        ),
    );
    const group = useAppSelector((state) => selectGroup(state, groupId));
    const conversationId =
        !request &&
        group?.status === "member" &&
        group.channels[0]?.conversationId;
    useEffect(() => {
        if (conversationId)
            navigation.replace("Conversation", { conversationId });
    }, [conversationId, navigation]);

    if (request) return <Request request={request} />;
    return (
        <Screen banner={<ConnectionNotice />} title="Group request">
            {group && !hasEnded(group) ? (
                <LoadingState label="Joining" />
            ) : (
                <EmptyState
                    icon="people-outline"
                    message="This request has been answered."
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    portrait: { alignItems: "center", flexDirection: "row", gap: space.md },
    answers: { flexDirection: "row", gap: space.lg },
    fill: { flex: 1 },
});
