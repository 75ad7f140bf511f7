import { InputError } from "@ecmw/client";
import {
    type ApprovalInput,
    type Deliver,
    parseWebAddress,
    type SiteRequest,
} from "@ecmw/client/browser";

import { command, type Connect } from "../command.ts";
import { browser } from "./slice.ts";

export type { Visit } from "./slice.ts";
export {
    type Bookmark,
    deliveryScript,
    FORGET_PATH,
    type PageBridge,
    PING,
    PROVIDER_SCRIPT,
    readPageMessage,
    type SitePermission,
    type SiteRequest,
    type SummaryRow,
} from "@ecmw/client/browser";

const { changed } = browser.actions;

export const reducers = { browser: browser.reducer };

export const connect: Connect = (account, dispatch) => {
    const { approvals, bookmarks, connections } = account.browser;
    const showRequests = (): void =>
        void dispatch(changed({ requests: approvals.waiting }));
    dispatch(changed({ bookmarks: bookmarks.all, sites: connections.all }));
    approvals.on("change", showRequests);
    const stops = [
        () => approvals.off("change", showRequests),
        bookmarks.watch((all) => dispatch(changed({ bookmarks: all }))),
        connections.watch(() => dispatch(changed({ sites: connections.all }))),
    ];
    return () => stops.forEach((stop) => stop());
};

/** Returns whether the address was opened. If not, the Browser tab says why. */
export const openSite = command(
    ({ account, dispatch, getState }, address: string) => {
        try {
            const url = parseWebAddress(address, account.config.network);
            const id = (getState().browser.visit?.id ?? 0) + 1;
            dispatch(
                changed({ visit: { id, url }, addressProblem: undefined }),
            );
            return true;
        } catch (error) {
            if (!(error instanceof InputError)) throw error;
            dispatch(changed({ addressProblem: error.message }));
            return false;
        }
    },
);

export const closeSite = command(({ dispatch }) => {
    dispatch(changed({ visit: undefined, addressProblem: undefined }));
});

export const clearAddressProblem = command(({ dispatch }) => {
    dispatch(changed({ addressProblem: undefined }));
});

export const attachPage = command(({ account }, deliver: Deliver) =>
    account.browser.attach(deliver),
);

export const approveRequest = command(
    ({ account }, request: SiteRequest, answer: ApprovalInput) =>
        account.browser.approvals.approve(request, answer),
);

export const rejectRequest = command(({ account }, id: number) =>
    account.browser.approvals.reject(id),
);

export const addBookmark = command(({ account }, url: string, title: string) =>
    account.browser.bookmarks.add(url, title),
);

export const removeBookmark = command(({ account }, id: string) =>
    account.browser.bookmarks.remove(id),
);

export const revokeSite = command(({ account }, origin: string) =>
    account.browser.connections.revoke(origin),
);
