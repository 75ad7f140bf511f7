import type { Mirror } from "../shared/command.ts";

import { browserSlice } from "./slice.ts";

const { changed } = browserSlice.actions;

export const mirrorBrowser: Mirror = (account, dispatch) => {
    const { approvals, bookmarks, connections, metaMaskSites } =
        account.browser;
    const publishRequests = (): void =>
        void dispatch(changed({ requests: approvals.waiting }));
    dispatch(
        changed({
            bookmarks: bookmarks.all,
            sites: connections.all,
            metaMaskSites: metaMaskSites.all,
        }),
    );
    approvals.on("change", publishRequests);
    const unsubscribes = [
        () => approvals.off("change", publishRequests),
        bookmarks.watch((all) => dispatch(changed({ bookmarks: all }))),
        connections.watch(() => dispatch(changed({ sites: connections.all }))),
        metaMaskSites.watch(() =>
            dispatch(changed({ metaMaskSites: metaMaskSites.all })),
        ),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
};
