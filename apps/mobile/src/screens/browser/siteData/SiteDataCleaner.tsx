import { useEffect } from "react";

import { useAppSelector } from "@ecmw/store";

import { clearSiteData, keepSiteData } from "./journal";

/** Clears site data whenever no site is open: at launch, on close, on lock and after an erase. */
export function SiteDataCleaner(): null {
    const bookmarks = useAppSelector((state) => state.browser.bookmarks);
    const isOpen = useAppSelector((state) => !!state.browser.visit);
    const isErased = useAppSelector(
        ({ session }) => session.status === "empty",
    );

    useEffect(() => {
        const kept = isErased ? [] : bookmarks?.map(({ url }) => url);
        // A failure leaves the journal as it was, so the next run of this effect tries again.
        void Promise.allSettled([
            kept && keepSiteData(kept),
            !isOpen && clearSiteData(),
        ]);
    }, [bookmarks, isErased, isOpen]);
    return null;
}
