import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { openSite } from "@ecmw/store/browser";

import { Screen } from "../../components";
import { AddressBar } from "./AddressBar";
import { BookmarkList } from "./BookmarkList";
import { UnclearedDataNotice } from "./siteData/UnclearedDataNotice";
import { SiteScreen } from "./SiteScreen";

export function BrowserScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const visit = useAppSelector((state) => state.browser.visit);
    if (visit) return <SiteScreen visit={visit} />;
    return (
        <Screen title="Browser">
            <AddressBar />
            <UnclearedDataNotice />
            <BookmarkList
                onOpen={(url) => dispatch(openSite(url))}
                title="Bookmarks"
            />
        </Screen>
    );
}
