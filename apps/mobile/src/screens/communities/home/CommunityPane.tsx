import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import { hasEnded, may, mayManage } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    ActionMenu,
    Button,
    IconButton,
    type IconName,
    Notice,
    Section,
    Text,
} from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { OwnNameSheet } from "../forms/OwnName";
import { JoinRequestsRow } from "../invites/JoinRequestsRow";
import { MembersPreview } from "../members/MembersPreview";
import { SuspensionNotice } from "../moderation/SuspensionNotice";
import { NamedIcon } from "../parts/NamedIcon";
import { PendingWrites } from "../parts/PendingWrites";
import { ReportsRow } from "../reports/ReportsRow";
import { Channels } from "./Channels";
import { ExitDialog, exitOf } from "./ExitDialog";
import { RulesRow } from "./Rules";

/** One community, beside the rail. */
export function CommunityPane({ community }: CommunityProps): ReactNode {
    const { communities } = useAccount();
    const navigation = useAppNavigation();
    const { description, id, memberCount, muted, name, notice } = community;
    const [sheet, setSheet] = useState<"exit" | "name" | "options">();
    const mute = useAsyncCallback(() => communities.setMuted(id, !muted));
    const isMember = community.status === "member";
    const isEnded = hasEnded(community);
    const manages = mayManage(community);
    const exit = {
        label: exitOf(community).action,
        onPress: () => setSheet("exit"),
    };

    const link = (
        label: string,
        icon: IconName,
        screen: "EditCommunity" | "Invite" | "Members" | "ModerationLog",
    ): ReactNode => (
        <Button
            compact
            icon={icon}
            // Invite is the main action until a second member joins.
            kind={
                screen === "Invite" && memberCount < 2 ? "primary" : "secondary"
            }
            label={label}
            onPress={() => navigation.navigate(screen, { communityId: id })}
            style={styles.link}
        />
    );

    return (
        <ScrollView contentContainerStyle={styles.content} style={styles.fill}>
            <View style={styles.header}>
                <View style={styles.fill}>
                    <Text role="heading" variant="heading">
                        {name}
                    </Text>
                    <View style={styles.facts}>
                        {manages && (
                            <NamedIcon
                                color="owner"
                                icon="crown"
                                label="You own it"
                            />
                        )}
                        {isMember && (
                            <Text variant="caption">
                                {countOf(memberCount, "member")}
                            </Text>
                        )}
                        {muted && (
                            <NamedIcon
                                icon="notifications-off-outline"
                                label="Muted"
                            />
                        )}
                    </View>
                </View>
                {!isEnded && (
                    <IconButton
                        icon="ellipsis-vertical"
                        label="Community options"
                        onPress={() => setSheet("options")}
                    />
                )}
            </View>
            <Notice
                message={notice}
                tone={isEnded || isMember ? "warning" : "info"}
            />
            <PendingWrites community={community} />
            <Notice message={mute.error} tone="error" />
            <JoinRequestsRow community={community} />
            <Channels community={community} />
            <ReportsRow community={community} />
            <SuspensionNotice community={community} />
            {!!description && (
                <Section title="About">
                    <Text color="secondary" variant="caption">
                        {description}
                    </Text>
                </Section>
            )}
            <RulesRow community={community} />
            {(isMember || manages) && (
                <View style={styles.links}>
                    {link("Members", "people-outline", "Members")}
                    {isMember &&
                        may(community.role, "readLog") &&
                        link("Log", "list-outline", "ModerationLog")}
                    {manages && link("Edit", "pencil-outline", "EditCommunity")}
                    {manages && link("Invite", "person-add-outline", "Invite")}
                </View>
            )}
            {isMember && <MembersPreview community={community} />}
            {(isEnded || community.status === "waiting") && (
                <Button compact kind="danger" {...exit} />
            )}
            <ActionMenu
                actions={[
                    {
                        icon: muted
                            ? "notifications-outline"
                            : "notifications-off-outline",
                        label: muted ? "Unmute community" : "Mute community",
                        onPress: mute.run,
                    },
                    {
                        icon: "person-outline",
                        label: "Change your name here",
                        onPress: () => setSheet("name"),
                    },
                    community.status !== "leaving" && {
                        danger: true,
                        icon: manages ? "trash-outline" : "exit-outline",
                        ...exit,
                    },
                ]}
                onClose={() => setSheet(undefined)}
                title={name}
                visible={sheet === "options"}
            />
            {sheet === "name" && (
                <OwnNameSheet
                    community={community}
                    onClose={() => setSheet(undefined)}
                />
            )}
            {sheet === "exit" && (
                <ExitDialog
                    community={community}
                    onClose={() => setSheet(undefined)}
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { gap: space.md, padding: space.md },
    header: { alignItems: "center", flexDirection: "row" },
    facts: { alignItems: "center", flexDirection: "row", gap: 6 },
    links: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    link: { flexGrow: 1 },
});
