import { InputError } from "@ecmw/client";
import { parseWebAddress } from "@ecmw/client/browser";

import { command } from "../shared/command.ts";
import { browserSlice } from "./slice.ts";

const { changed, siteOpened } = browserSlice.actions;

export const { clearAddressProblem, closeSite } = browserSlice.actions;

/** Returns whether the address was opened. If not, the Browser tab says why. */
export const openSite = command(({ account, dispatch }, address: string) => {
    try {
        dispatch(siteOpened(parseWebAddress(address, account.wallet.network)));
        return true;
    } catch (error) {
        if (!(error instanceof InputError)) throw error;
        dispatch(changed({ addressProblem: error.message }));
        return false;
    }
});
