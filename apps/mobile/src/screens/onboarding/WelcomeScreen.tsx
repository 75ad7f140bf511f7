import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAppSelector, useClient } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import { Button, Logo, Screen, Text } from "../../components";
import { canChangeServer } from "../../lib/platform/config";
import { space } from "../../theme";

export function WelcomeScreen({ navigation }: EntryProps<"Start">): ReactNode {
    const client = useClient();
    const serverUrl = useAppSelector((state) => state.session.serverUrl);
    return (
        <Screen
            footer={
                <>
                    <Button
                        label="Create identity"
                        onPress={() =>
                            navigation.navigate("Create", {
                                phrase: client.generatePhrase(),
                            })
                        }
                    />
                    <Button
                        kind="secondary"
                        label="Restore from phrase"
                        onPress={() => navigation.navigate("Restore")}
                    />
                    <View>
                        <Button
                            compact
                            kind="quiet"
                            label="Pair with another device"
                            onPress={() => navigation.navigate("Pair")}
                        />
                        {canChangeServer && (
                            <Button
                                compact
                                icon="server-outline"
                                kind="quiet"
                                label={`Server: ${new URL(serverUrl).host}`}

                                onPress={() => navigation.navigate("Server")}
                            />
                        )}
                    </View>
                </>
            }
            grid
        >
            <View style={styles.pitch}>
                <Logo />
                <Text color="danger" variant="label">
                    Encrypted Crypto Messenger Wallet
                </Text>
                <Text role="heading" variant="display">
                    {"Your keys.\nYour words.\nYour money."}
                </Text>
                <Text color="muted">
                    Private chats, communities and an Ethereum wallet. No phone
                    number, no email, no tracking.
                </Text>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    pitch: { flexGrow: 1, gap: space.md, justifyContent: "center" },
});
