import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";

import {
    EmptyState,
    IconButton,
    Notice,
    Row,
    Section,
    singleTap,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { SITE_DATA_NOTE } from "./siteData/erase";

interface Props {
    title?: string | undefined;
    onOpen: (url: string) => void;
}

export function BookmarkList({ title, onOpen }: Props): ReactNode {
    const { browser } = useAccount();
    const bookmarks = useAppSelector((state) => state.browser.bookmarks);
    const remove = useAsyncCallback((id: string) =>
        browser.bookmarks.remove(id),
    );

    if (!bookmarks?.length) {
        return (
            <EmptyState
                icon="star-outline"
                message={`Open a site and tap the star to keep it here. ${SITE_DATA_NOTE}`}
                title="No bookmarks yet"
            />
        );
    }
    return (
        <Section note={SITE_DATA_NOTE} title={title}>
            <Notice message={remove.error} tone="error" />
            {bookmarks.map(({ id, title, url }) => (
                <View key={id} style={styles.row}>
                    <View style={styles.bookmark}>
                        <Row
                            icon="globe-outline"
                            oneLine
                            onPress={singleTap(() => onOpen(url))}
                            subtitle={new URL(url).host}
                            title={title}
                            trailing={null}
                        />
                    </View>
                    <IconButton
                        color="muted"
                        icon="trash-outline"
                        label={`Remove ${title}`}
                        onPress={singleTap(() => remove.run(id))}
                    />
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row" },
    bookmark: { flex: 1 },
});
