import { useReducer, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { type InvitePreview, OfflineError } from "@ecmw/store/communities";

import { describeError } from "../../../lib/useAsyncCallback";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const TYPING_PAUSE_MS = 150;

type InviteLookup =
    | { state: "blank" | "loading" | "offline" }
    | { state: "found"; preview: InvitePreview }
    | { state: "refused"; reason: string };

/** Looks up the community that a link invites to. A result is returned only for the link that it was fetched for. */
export function useInvitePreview(
    link: string,
): [InviteLookup, retry: () => void] {
    const { communities } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [tries, retry] = useReducer((count: number) => count + 1, 0);
    const [answer, setAnswer] = useState<{
        link: string;
        lookup: InviteLookup;
    }>();

    useDebouncedEffect(
        link === "" ? undefined : [link, isOnline, tries],
        TYPING_PAUSE_MS,
        (signal) => {
            void communities
                .preview(link)
                .then(
                    (preview): InviteLookup => ({ state: "found", preview }),
                    (error: unknown): InviteLookup =>
                        error instanceof OfflineError
                            ? { state: "offline" }
                            : {
                                  state: "refused",
                                  reason: describeError(error),
                              },
                )
                .then((lookup) => {
                    if (!signal.aborted) setAnswer({ link, lookup });
                });
        },
    );

    if (answer?.link === link) return [answer.lookup, retry];
    return [{ state: link === "" ? "blank" : "loading" }, retry];
}
