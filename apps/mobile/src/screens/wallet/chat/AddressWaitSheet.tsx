import { type ReactNode, useEffect } from "react";

import type { Message } from "@ecmw/store/chats";

import { closingOf } from "@ecmw/store/wallet";

import { Button, LoadingState, Notice, Sheet, Text } from "../../../components";
import { bidiIsolate } from "../../../lib/format";

type Stage = "declined" | Message["state"];

const STAGES = {
    declined: { message: "They declined your request.", tone: "warning" },
    delivered: {
        message: "They have your request. Send opens when they say yes.",
        tone: "info",
    },
    failed: { message: "Your request did not reach them.", tone: "error" },
    queued: {
        message:
            "Your request is queued, and leaves when the server can be reached.",
        tone: "offline",
    },
    sent: {
        message: "Your request is sent. Send opens when they say yes.",
        tone: "info",
    },
} as const satisfies Record<Stage, object>;

function stageOf(request: Message): Stage {
    return closingOf(request) === "declined" ? "declined" : request.state;
}

interface Props {
    error: string | undefined;
    hasAddress: boolean;
    name: string;
    /** Undefined until it is saved. */
    request: Message | undefined;
    onAddress: () => void;
    onAskAgain: () => void;
    onClose: () => void;
    onRequestPayment: () => void;
}

/** Follows a request for a contact's wallet address, until they share it. */
export function AddressWaitSheet({
    error,
    hasAddress,
    name,
    onAddress,
    onAskAgain,
    onClose,
    onRequestPayment,
    request,
}: Props): ReactNode {
    useEffect(() => {
        if (hasAddress) onAddress();
    }, [hasAddress, onAddress]);
    const stage = request && stageOf(request);
    const hasEnded = !!error || stage === "declined" || stage === "failed";
    return (
        <Sheet
            footer={
                <>
                    {hasEnded && (
                        <Button
                            kind="secondary"
                            label="Ask again"
                            onPress={onAskAgain}
                        />
                    )}
                    <Button
                        kind="secondary"
                        label="Request a payment"
                        onPress={onRequestPayment}
                    />
                </>
            }
            onClose={onClose}
            title="No wallet address yet"
            visible
        >
            <Text color="secondary">
                {bidiIsolate(name)} has to share a wallet address before you can
                pay them.
                {!hasEnded &&
                    " You can close this: their answer shows in the chat."}
            </Text>
            {stage && <Notice {...STAGES[stage]} />}
            {!stage && !error && <LoadingState label="Asking" />}
            <Notice message={error} tone="error" />
        </Sheet>
    );
}
