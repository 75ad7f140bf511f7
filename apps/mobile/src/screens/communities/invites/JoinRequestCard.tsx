import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { JoinRequestView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import { Button, Notice, Panel, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space } from "../../../theme";
import { MemberAvatar } from "../members/MemberRow";

const OBSTACLES = {
    banned: "They were removed or suspended from this community.",
    unverified: "This request could not be verified.",
};

interface Props {
    communityId: string;
    request: JoinRequestView;
}

export function JoinRequestCard({ communityId, request }: Props): ReactNode {
    const { joinRequests } = useAccount();
    const { member, note, obstacle } = request;
    const { key, name, tag } = member;
    const decide = useAsyncCallback((decision: "approve" | "decline") =>
        joinRequests[decision](communityId, key),
    );
    return (
        <Panel>
            <View style={styles.row}>
                <MemberAvatar member={member} size={36} />
                <View style={styles.fill}>
                    <Text variant="strong">{name}</Text>
                    <Text variant="caption">{tag}</Text>
                </View>
            </View>
            {!!note && <Text color="secondary">{note}</Text>}
            <Notice message={obstacle && OBSTACLES[obstacle]} tone="warning" />
            <Notice message={decide.error} tone="error" />
            <View style={styles.buttons}>
                <Button
                    compact
                    disabled={decide.busy}
                    kind="secondary"
                    label="Decline"
                    name={`Decline ${name}`}
                    onPress={() => decide.run("decline")}
                    style={styles.button}
                />
                {!obstacle && (
                    <Button
                        compact
                        disabled={decide.busy}
                        label="Approve"
                        name={`Approve ${name}`}
                        onPress={() => decide.run("approve")}
                        style={styles.button}
                    />
                )}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row", gap: space.md },
    fill: { flex: 1 },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
