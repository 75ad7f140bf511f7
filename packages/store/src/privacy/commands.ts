import { command } from "../shared/command.ts";
import { privacySlice } from "./slice.ts";

const { hostsCounted, tablesChanged } = privacySlice.actions;

export const countContactedHosts = command(({ client, dispatch }) => {
    dispatch(
        hostsCounted(
            [...client.contactedHosts].map(([host, count]) => ({
                count,
                host,
            })),
        ),
    );
});

/** Drops the earlier answer first, so that a failed request leaves no stale tables on screen. */
export const fetchServerTables = command(async ({ account, dispatch }) => {
    dispatch(tablesChanged(null));
    dispatch(tablesChanged(await account.privacy.serverTables()));
});
