import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type InvitePreview,
    MAX_NOTE,
    parseNote,
    selectCommunity,
} from "@ecmw/store/communities";

import type { ScreenProps } from "../../../navigation/types";

import {
    Button,
    DetailPanel,
    Field,
    IconButton,
    LoadingState,
    Notice,
    QrScanner,
    Screen,
    Text,
} from "../../../components";
import { haptics } from "../../../lib/haptics";
import { useOutageReason } from "../../../lib/network";
import { parseField } from "../../../lib/parseField";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { ProfileRow } from "../../settings/ProfileRow";
import { OwnNameField } from "../forms/OwnName";
import { CommunityTile } from "../parts/CommunityTile";
import { useOpenCommunity } from "../parts/useOpenCommunity";
import { describeExpiry } from "../wording";
import { useInvitePreview } from "./useInvitePreview";

/** A second link that opens the app replaces the first. */
export function JoinScreen({ route }: ScreenProps<"JoinCommunity">): ReactNode {
    const initialLink = route.params?.link ?? "";
    return <JoinForm initialLink={initialLink} key={initialLink} />;
}

function JoinForm({ initialLink }: { initialLink: string }): ReactNode {
    const outage = useOutageReason();
    const { communities, communityPreferences } = useAccount();
    const open = useOpenCommunity();
    const [text, setText] = useState(initialLink);
    const [isScanning, setIsScanning] = useState(false);
    const [lookup, retry] = useInvitePreview(text.trim());
    const preview = lookup.state === "found" ? lookup.preview : undefined;
    const [ownName, setOwnName] = useState<string>();
    const [note, setNote] = useState("");
    const isWaiting = useAppSelector(
        (state) =>
            selectCommunity(state, preview?.communityId ?? null)?.status ===
            "waiting",
    );
    const asks =
        !!preview?.needsApproval && !preview.alreadyMember && !isWaiting;
    const join = useAsyncCallback(async () => {
        if (preview && ownName !== undefined)
            await communityPreferences.setOwnName(preview.communityId, ownName);
        const { id } = await communities.join(text, asks ? note : "");
        open(id);
        haptics.succeeded();
    });
    function changeLink(link: string): void {
        setText(link);
        join.clearError();
    }

    function action(): ReactNode {
        if (lookup.state === "refused")
            return (
                <Button kind="secondary" label="Check again" onPress={retry} />
            );
        if (preview && (preview.alreadyMember || isWaiting))
            return (
                <Button
                    label="Open"
                    onPress={() => open(preview.communityId)}
                />
            );
        return (
            <Button
                busy={join.busy}
                disabled={!preview && lookup.state !== "offline"}
                label={asks ? "Ask to join" : "Join"}
                onPress={join.run}
            />
        );
    }

    return (
        <Screen
            footer={
                <>
                    <Notice message={join.error} tone="error" />
                    {action()}
                </>
            }
            title="Join by link"
        >
            <Field
                error={lookup.state === "refused" ? lookup.reason : undefined}
                hint={
                    lookup.state === "blank"
                        ? "Paste a link or scan its QR code. You see the community before you join."
                        : undefined
                }
                inputMode="url"
                label="Invite link"
                mono
                onChangeText={changeLink}
                placeholder="ecmw://join/…"
                selectTextOnFocus
                trailing={
                    <IconButton
                        icon="scan-outline"
                        label="Scan QR code"
                        onPress={() => setIsScanning(true)}
                    />
                }
                value={text}
            />
            {lookup.state === "loading" && (
                <LoadingState label="Opening the invite" />
            )}
            {lookup.state === "offline" && (
                <Notice
                    action={{ label: "Try again", onPress: retry }}
                    message={`${outage} There is no preview. If you join now, it happens once you're connected, and members then see your name and chat key.`}
                    tone="offline"
                />
            )}
            {preview && <InviteSummary {...preview} />}
            {preview && !preview.alreadyMember && (
                <OwnNameField
                    communityId={preview.communityId}
                    onChangeText={setOwnName}
                    value={ownName}
                />
            )}
            {isWaiting && (
                <Notice message="You have asked to join, and are waiting for approval." />
            )}
            {asks && (
                <Field
                    error={parseField(note, parseNote).error}
                    hint={`Optional, up to ${MAX_NOTE} characters. The owner and the moderators see it, with your name.`}
                    label="Note"
                    multiline
                    onChangeText={setNote}
                    value={note}
                />
            )}
            <QrScanner
                onClose={() => setIsScanning(false)}
                onScan={changeLink}
                subject="invite"
                visible={isScanning}
            />
        </Screen>
    );
}

function InviteSummary({
    alreadyMember,
    communityId,
    description,
    expiresAt,
    image,
    isClosed,
    memberCount,
    name,
    needsApproval,
}: InvitePreview): ReactNode {
    const hasName = useAppSelector(({ settings }) => !!settings.displayName);
    // Read once, so that the row stays after a name is chosen.
    const [needsName] = useState(!hasName);
    // The keyboard would cover the preview.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <>
            <DetailPanel
                rows={[
                    { label: "Members", value: memberCount.toLocaleString() },
                    isClosed
                        ? {
                              label: "Invite",
                              color: "pending",
                              value: "No longer works",
                          }
                        : {
                              label: "Invite expires",
                              value: describeExpiry(expiresAt),
                          },
                    needsApproval &&
                        !alreadyMember && {
                            label: "You join",
                            color: "pending",
                            value: "After approval",
                        },
                ]}
            >
                <View style={styles.portrait}>
                    <CommunityTile
                        id={communityId}
                        image={image}
                        name={name}
                        size={72}
                    />
                    <Text centered color="danger" variant="label">
                        {alreadyMember
                            ? "You are a member of"
                            : "You are invited to"}
                    </Text>
                    <Text
                        centered
                        role="heading"
                        style={styles.words}
                        variant="title"
                    >
                        {name}
                    </Text>
                    {!!description && (
                        <Text centered color="muted" style={styles.words}>
                            {description}
                        </Text>
                    )}
                </View>
            </DetailPanel>
            {!alreadyMember && (
                <Notice message="Members will see your name and chat key, never your wallet. You can read the posts of the last 30 days, and so can whoever joins after you." />
            )}
            {needsName && <ProfileRow />}
        </>
    );
}

const styles = StyleSheet.create({
    portrait: {
        alignItems: "center",
        gap: space.sm,
        paddingVertical: space.sm,
    },
    words: { alignSelf: "stretch" },
});
