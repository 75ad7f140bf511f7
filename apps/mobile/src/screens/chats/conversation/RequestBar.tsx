import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import { type Chat, shortKey } from "@ecmw/store/chats";

import { Button, Notice, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { colors, space } from "../../../theme";
import { RequestLookalike } from "../../communities/members/Standing";
import { NewContactAddressRows } from "../parts/ShareAddressRow";

interface Props {
    chat: Chat;
}

/** In place of the composer, until a stranger is accepted. */
export function RequestBar({ chat }: Props): ReactNode {
    const { id } = chat;
    const { contacts } = useAccount();
    const [shareAddress, setShareAddress] = useState(false);
    const [account, setAccount] = useState<string>();
    const accept = useAsyncCallback(() =>
        contacts.add(id, { account, shareAddress }),
    );
    const block = useAsyncCallback(() => contacts.setBlocked(id, true));
    return (
        <View style={styles.bar}>
            <ScrollView contentContainerStyle={styles.terms}>
                <RequestLookalike chat={chat} />
                <Text color="secondary" variant="caption">
                    {shortKey(id)} is not one of your contacts, and could have
                    chosen any name. Accept to reply and to tell them yours.
                </Text>
                <NewContactAddressRows
                    account={account}
                    onAccountChange={setAccount}
                    onChange={setShareAddress}
                    value={shareAddress}
                />
            </ScrollView>
            <Notice message={accept.error ?? block.error} tone="error" />
            <View style={styles.answers}>
                <Button
                    busy={block.busy}
                    kind="danger"
                    label="Block"
                    onPress={block.run}
                    style={styles.answer}
                />
                <Button
                    busy={accept.busy}
                    label="Accept"
                    onPress={accept.run}
                    style={styles.answer}
                />
            </View>
        </View>
    );
}

export function BlockedBar({ chat: { id } }: Props): ReactNode {
    const { contacts } = useAccount();
    const unblock = useAsyncCallback(() => contacts.setBlocked(id, false));
    return (
        <Notice
            action={{ label: "Unblock", onPress: unblock.run }}
            message={
                unblock.error ??
                "You blocked this person. Their messages are dropped."
            }
            tone="warning"
        />
    );
}

const styles = StyleSheet.create({
    bar: {
        borderTopColor: colors.borderSubtle,
        borderTopWidth: 1,
        gap: space.md,
        maxHeight: "62%",
        padding: space.lg,
    },
    terms: { gap: space.md },
    answers: { flexDirection: "row", gap: space.lg },
    answer: { flex: 1 },
});
