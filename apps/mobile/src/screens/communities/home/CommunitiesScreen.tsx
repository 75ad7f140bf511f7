import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { selectChosenCommunity } from "@ecmw/store/communities";

import { Button, EmptyState, IconButton, Screen } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { colors } from "../../../theme";
import { ConnectionNotice } from "../../devices/ConnectionNotice";
import { CommunityPane } from "./CommunityPane";
import { Rail } from "./Rail";

export function CommunitiesScreen(): ReactNode {
    const navigation = useAppNavigation();
    const chosen = useAppSelector(selectChosenCommunity);
    const create = {
        icon: "add",
        label: "Create",
        onPress: () => navigation.navigate("CreateCommunity"),
    } as const;
    const join = {
        icon: "link-outline",
        label: "Join by link",
        onPress: () => navigation.navigate("JoinCommunity"),
    } as const;

    return (
        <Screen
            actions={
                chosen && (
                    <>
                        <IconButton {...join} />
                        <IconButton accent {...create} />
                    </>
                )
            }
            banner={<ConnectionNotice />}
            scroll={!chosen}
            title="Communities"
        >
            {chosen ? (
                <View style={styles.columns}>
                    <Rail chosenId={chosen.id} />
                    <CommunityPane community={chosen} key={chosen.id} />
                </View>
            ) : (
                <EmptyState
                    icon="people-outline"
                    message="No communities yet. Start one, or join with an invite."
                >
                    <Button {...create} />
                    <Button kind="secondary" {...join} />
                </EmptyState>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    columns: {
        borderTopColor: colors.borderSubtle,
        borderTopWidth: 1,
        flex: 1,
        flexDirection: "row",
    },
});
