import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { MemberView } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    EmptyState,
    Field,
    LoadingState,
    Notice,
    RowList,
    Screen,
    VERBATIM_INPUT,
} from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { describeError } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { ConnectionNotice } from "../../devices/ConnectionNotice";
import { PendingWrites } from "../parts/PendingWrites";
import { MemberCard } from "./MemberCard";
import { MemberRow } from "./MemberRow";
import { useMembers } from "./useMembers";

const PAGE_SIZE = 50;

export function MembersScreen({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const { bans, id: communityId, memberCount, name } = community;
    const [text, setText] = useState("");
    const search = text.trim();
    const { list, showMore } = useMembers(communityId, PAGE_SIZE, search);
    const [chosen, setChosen] = useState<MemberView>();

    function choose(member: MemberView): void {
        Keyboard.dismiss();
        setChosen(member);
    }

    function listFooter(): ReactNode {
        if (list?.search !== search || (list.hasMore && !list.error))
            return (
                <LoadingState
                    label={search ? "Searching" : "Loading members"}
                />
            );
        if (list.error)
            return (
                <Notice
                    action={{ label: "Try again", onPress: showMore }}
                    message={describeError(list.error)}
                    tone="error"
                />
            );
        return (
            list.members.length === 0 && (
                <EmptyState
                    icon="search-outline"
                    message={
                        search
                            ? "Nobody here has that name or tag."
                            : "Members show once you're online."
                    }
                />
            )
        );
    }

    return (
        <Screen
            actions={
                bans.length > 0 && (
                    <Button
                        compact
                        kind="quiet"
                        label="Banned"
                        onPress={() =>
                            navigation.navigate("Banned", { communityId })
                        }
                    />
                )
            }
            banner={
                <>
                    <ConnectionNotice />
                    <PendingWrites community={community} />
                </>
            }
            scroll={false}
            subtitle={`${memberCount.toLocaleString()} in ${bidiIsolate(name)}`}
            title="Members"
        >
            <View style={styles.search}>
                <Field
                    enterKeyHint="search"
                    label="Search members"
                    onChangeText={setText}
                    placeholder="Name or tag"
                    value={text}
                    {...VERBATIM_INPUT}
                />
            </View>
            <RowList
                data={list?.members}
                // A new search starts at the top.
                key={list?.search ?? ""}
                keyExtractor={({ key }) => key}
                ListFooterComponent={
                    <View style={styles.listFooter}>{listFooter()}</View>
                }
                onEndReached={showMore}
                onEndReachedThreshold={2}
                renderItem={({ item }) => (
                    <MemberRow member={item} onPress={() => choose(item)} />
                )}
            />
            {chosen && (
                <MemberCard
                    community={community}
                    member={chosen}
                    onClose={() => setChosen(undefined)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { padding: space.lg, paddingBottom: space.sm },
    listFooter: { paddingTop: space.sm },
});
