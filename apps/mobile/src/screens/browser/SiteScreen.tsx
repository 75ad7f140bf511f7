import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { useAccount, useAppDispatch, useAppSelector } from "@ecmw/store";
import { closeSite, openSite, type Visit } from "@ecmw/store/browser";

import type { PageState, SiteControls } from "./siteView/types";

import {
    ErrorState,
    IconButton,
    Notice,
    Screen,
    Sheet,
    singleTap,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { colors, space } from "../../theme";
import { AddressBar } from "./AddressBar";
import { BookmarkList } from "./BookmarkList";
import { RequestSheet } from "./RequestSheet";
import { SiteSettings } from "./SiteSettings";
import { SiteHost } from "./siteView/SiteHost";

const BLANK: PageState = {
    url: "",
    title: "",
    progress: 0,
    canGoBack: false,
    canGoForward: false,
};

export function SiteScreen({ visit }: { visit: Visit }): ReactNode {
    const dispatch = useAppDispatch();
    const { browser } = useAccount();
    const isFocused = useIsFocused();
    const controls = useRef<SiteControls>(null);
    const [page, setPage] = useState({ ...BLANK, url: visit.url, visit });
    const [sheet, setSheet] = useState<"bookmarks" | "settings">();
    const closeSheet = singleTap(() => setSheet(undefined));
    const { failure } = page;
    if (page.visit !== visit)
        setPage({ ...(failure ? { ...BLANK, url: visit.url } : page), visit });

    const url = failure?.url ?? page.url;
    const request = useAppSelector((state) => state.browser.requests[0]);
    const bookmark = useAppSelector((state) =>
        state.browser.bookmarks?.find((each) => each.url === url),
    );
    const toggleBookmark = useAsyncCallback(() =>
        bookmark
            ? browser.bookmarks.remove(bookmark.id)
            : browser.bookmarks.add(url, failure ? "" : page.title),
    );

    // The error page replaces the WebView, so there Back and Reload open the address again.
    const canGoBack = failure ? page.url !== url : page.canGoBack;
    const goBack = (): unknown =>
        failure ? dispatch(openSite(page.url)) : controls.current?.goBack();
    const reload = (): unknown =>
        failure ? dispatch(openSite(url)) : controls.current?.reload();

    useEffect(() => {
        if (Platform.OS !== "android" || !isFocused || !canGoBack) return;
        const listener = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                goBack();
                return true;
            },
        );
        return () => listener.remove();
    });

    const isLoading = !failure && page.progress < 1;
    const percent = Math.round(Math.max(page.progress, 0.1) * 100);
    return (
        <Screen scroll={false}>
            <View style={styles.address}>
                <AddressBar failed={!!failure} url={url} />
            </View>
            <View style={styles.track}>
                {isLoading && (
                    <View
                        aria-label="Loading the page"
                        aria-valuenow={percent}
                        role="progressbar"
                        style={[styles.progress, { width: `${percent}%` }]}
                    />
                )}
            </View>
            <Notice message={toggleBookmark.error} tone="error" />
            <Notice message={failure ? undefined : page.notice} />
            <View style={styles.page}>
                {failure ? (
                    <ErrorState
                        message={`${failure.reason}\nCheck the address and your connection.`}
                        onRetry={reload}
                        title="This page didn't open"
                    />
                ) : (
                    <SiteHost
                        controls={controls}
                        isInFront={isFocused && !sheet && !request}
                        onChange={(change) =>
                            setPage((before) => ({ ...before, ...change }))
                        }
                        visit={visit}
                    />
                )}
            </View>
            <View style={styles.toolbar}>
                <IconButton
                    disabled={!canGoBack}
                    icon="chevron-back"
                    label="Go back"
                    onPress={goBack}
                />
                <IconButton
                    disabled={!!failure || !page.canGoForward}
                    icon="chevron-forward"
                    label="Go forward"
                    onPress={() => controls.current?.goForward()}
                />
                <IconButton icon="refresh" label="Reload" onPress={reload} />
                <IconButton
                    color={bookmark ? "owner" : undefined}
                    disabled={!url}
                    icon={bookmark ? "star" : "star-outline"}
                    label={bookmark ? "Remove bookmark" : "Add bookmark"}
                    onPress={singleTap(toggleBookmark.run)}
                />
                <IconButton
                    icon="bookmarks-outline"
                    label="Bookmarks"
                    onPress={singleTap(() => setSheet("bookmarks"))}
                />
                <IconButton
                    disabled={!url}
                    icon="options-outline"
                    label="Site settings"
                    onPress={singleTap(() => setSheet("settings"))}
                />
                <IconButton
                    icon="close"
                    label="Close site"
                    onPress={singleTap(() => dispatch(closeSite()))}
                />
            </View>
            <Sheet
                onClose={closeSheet}
                title="Bookmarks"
                visible={sheet === "bookmarks"}
            >
                <BookmarkList
                    onOpen={(chosen) => {
                        setSheet(undefined);
                        dispatch(openSite(chosen));
                    }}
                />
            </Sheet>
            {sheet === "settings" && !!url && (
                <SiteSettings
                    onClose={closeSheet}
                    origin={new URL(url).origin}
                />
            )}
            {/* Over another tab, a site's request could pass for the app's own. */}
            {isFocused && request && (
                <RequestSheet key={request.id} request={request} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    address: { padding: space.sm },
    track: { backgroundColor: colors.borderSubtle, height: 2 },
    progress: { backgroundColor: colors.accent, height: 2 },
    page: { flex: 1 },
    toolbar: {
        backgroundColor: colors.surface,
        flexDirection: "row",
        justifyContent: "space-around",
    },
});
