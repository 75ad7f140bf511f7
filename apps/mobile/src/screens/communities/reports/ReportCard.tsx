import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { MemberView, ReportedPost } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import {
    Button,
    type MenuAction,
    Notice,
    Panel,
    Text,
} from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { previewOf } from "../../messages/viewOf";
import { MemberRow } from "../members/MemberRow";
import { labelOfReason } from "./reasons";

const MOST_NAMED = 5;

interface Props {
    /** What this person can do to the post and its author. */
    actions: MenuAction[];
    onMemberPress: (member: MemberView) => void;
    post: ReportedPost;
}

function describeReports({ reports }: ReportedPost): string[] {
    return [...new Set(reports.map(({ reason }) => reason))].map((reason) => {
        const names = reports
            .filter((each) => each.reason === reason)
            .map(({ by }) => bidiIsolate(by.mention.slice(1)));
        const more = names.splice(MOST_NAMED).length;
        return `${labelOfReason(reason)}: reported by ${names.join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
    });
}

export function ReportCard({ actions, onMemberPress, post }: Props): ReactNode {
    const { reports } = useAccount();
    const navigation = useAppNavigation();
    const { author, channelName, message, ref } = post;
    const { conversationId, ...at } = ref;
    const dismiss = useAsyncCallback(() => reports.dismiss(ref));
    const buttons: Pick<MenuAction, "danger" | "label" | "onPress">[] = [
        {
            label: message ? "Show in channel" : "Open channel",
            onPress: () =>
                navigation.push("Conversation", { at, conversationId }),
        },
        { label: "Dismiss", onPress: () => dismiss.run() },
        ...actions,
    ];
    return (
        <Panel>
            {author && (
                <MemberRow
                    member={author}
                    onPress={() => onMemberPress(author)}
                />
            )}
            <Text color={message ? "text" : "muted"}>
                {message
                    ? previewOf(message)
                    : "This device has not fetched the post. Scroll back in the channel to fetch older ones."}
            </Text>
            <View>
                <Text variant="caption">In #{bidiIsolate(channelName)}</Text>
                {describeReports(post).map((line) => (
                    <Text color="pending" key={line} variant="caption">
                        {line}
                    </Text>
                ))}
            </View>
            <Notice message={dismiss.error} tone="error" />
            <View style={styles.buttons}>
                {buttons.map(({ danger, label, onPress }) => (
                    <Button
                        compact
                        key={label}
                        kind={danger ? "danger" : "secondary"}
                        label={label}
                        onPress={onPress}
                        style={styles.button}
                    />
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
