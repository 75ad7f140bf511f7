import { useReducer, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { type InvitePreview, OfflineError } from "@ecmw/store/communities";

import { describeError } from "../../../lib/useCommand";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const TYPING_PAUSE_MS = 150;

type Lookup =
    | { state: "blank" | "loading" | "offline" }
    | { state: "found"; preview: InvitePreview }
    | { state: "refused"; reason: string };

/** What a link invites to. An answer is given only for the link that it belongs to. */
export function usePreview(link: string): [Lookup, retry: () => void] {
    const { communities } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [tries, retry] = useReducer((count: number) => count + 1, 0);
    const [answer, setAnswer] = useState<{ link: string; lookup: Lookup }>();

    useDebouncedEffect(
        link === "" ? undefined : [link, isOnline, tries],
        TYPING_PAUSE_MS,
        (signal) => {
            void communities
                .preview(link)
                .then(
                    (preview): Lookup => ({ state: "found", preview }),
                    (error: unknown): Lookup =>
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
