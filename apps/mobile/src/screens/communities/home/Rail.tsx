import { memo, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    badgeOf,
    chooseCommunity,
    hasEnded,
    selectCommunities,
} from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { UnreadPill } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { colors, space } from "../../../theme";
import { CommunityTile } from "../parts/CommunityTile";

const RAIL_WIDTH = 80;
const TILE_SIZE = 56;

interface Props {
    chosenId: string;
}

export function Rail({ chosenId }: Props): ReactNode {
    const list = useAppSelector(selectCommunities);
    return (
        <View style={styles.rail}>
            <ScrollView
                contentContainerStyle={styles.items}
                showsVerticalScrollIndicator={false}
            >
                {list.map((community) => (
                    <RailItem
                        community={community}
                        isChosen={community.id === chosenId}
                        key={community.id}
                    />
                ))}
            </ScrollView>
        </View>
    );
}

const RailItem = memo(function RailItem({
    community,
    isChosen,
}: CommunityProps & { isChosen: boolean }) {
    const dispatch = useAppDispatch();
    const { id, name } = community;
    const count = badgeOf(community);
    const labelParts = [
        name,
        count > 0 && `${count} unread`,
        isChosen && "open",
    ];
    return (
        <View>
            <Pressable
                aria-label={labelParts.filter(Boolean).join(", ")}
                onPress={() => {
                    haptics.selected();
                    dispatch(chooseCommunity(id));
                }}
                role="button"
                style={({ pressed }) => [styles.item, pressed && styles.dim]}
                testID="community-tile"
            >
                {isChosen && <View style={styles.marker} />}
                <View style={hasEnded(community) && styles.ended}>
                    <CommunityTile id={id} name={name} size={TILE_SIZE} />
                </View>
            </Pressable>
            <View aria-hidden style={styles.badge}>
                <UnreadPill count={count} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    rail: {
        backgroundColor: colors.surface,
        borderRightColor: colors.borderSubtle,
        borderRightWidth: 1,
        width: RAIL_WIDTH,
    },
    items: { paddingVertical: 6 },
    item: {
        alignItems: "center",
        justifyContent: "center",
        paddingVertical: 6,
    },
    marker: {
        backgroundColor: colors.accent,
        height: space.xxl,
        left: 0,
        position: "absolute",
        width: 3,
    },
    dim: { opacity: 0.6 },
    ended: { filter: "grayscale(1)" },
    badge: { bottom: 2, pointerEvents: "none", position: "absolute", right: 6 },
});
