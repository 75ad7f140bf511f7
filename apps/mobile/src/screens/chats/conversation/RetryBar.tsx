import type { ReactNode } from "react";

import type { Chat } from "@ecmw/store/chats";

import { useAccount } from "@ecmw/store";

import { Notice } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

/** One Retry for all that a new device lacks, and for changes whose message is gone. */
export function RetryBar({ chat }: { chat: Chat }): ReactNode {
    const { chats } = useAccount();
    const retry = useAsyncCallback(() => chats.retryAll(chat.id));
    const { hasNewDevice, sharingRetry } = chat.sendStates;
    if (sharingRetry === 0) return null;
    const message = hasNewDevice
        ? `${countOf(sharingRetry, "message")} did not reach them. Retry sends ${sharingRetry === 1 ? "it" : "them all"} to their new device.`
        : "A deletion or timer of yours did not reach the others.";
    return (
        <Notice
            action={{ label: "Retry", onPress: retry.run }}
            message={retry.error ?? message}
            tone={retry.error ? "error" : "warning"}
        />
    );
}
