import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { type Message, messageKey } from "@ecmw/store/chats";
import { selectWallet } from "@ecmw/store/wallet";

import { IconButton } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { AddressWaitSheet } from "./AddressWaitSheet";

interface Props {
    contactKey: string;
    /** Those on screen, which show what has become of a request. */
    messages: Message[] | undefined;
}

/** In the header of a direct chat with an accepted contact. Without their address, it asks for it. */
export function SendAssetButton({ contactKey, messages }: Props): ReactNode {
    const { addressRequests } = useAccount();
    const navigation = useAppNavigation();
    const contact = useAppSelector(selectWallet).payees[contactKey];
    const [isWaiting, setIsWaiting] = useState(false);
    const [asked, setAsked] = useState<Message>();
    const ask = useAsyncCallback(async (send: () => Promise<Message>) => {
        setAsked(undefined);
        setIsWaiting(true);
        setAsked(await send());
    });
    const request =
        asked &&
        (messages?.find((one) => messageKey(one) === messageKey(asked)) ??
            asked);

    function open(screen: "RequestPayment" | "Send"): void {
        setIsWaiting(false);
        navigation.navigate(screen, { contactKey });
    }

    return (
        <>
            <IconButton
                icon="wallet-outline"
                label="Send asset"
                onPress={() =>
                    contact?.address
                        ? open("Send")
                        : ask.run(() => addressRequests.askOnce(contactKey))
                }
            />
            {isWaiting && (
                <AddressWaitSheet
                    error={ask.error}
                    hasAddress={!!contact?.address}
                    name={contact?.name ?? "This person"}
                    onAddress={() => open("Send")}
                    onAskAgain={() =>
                        ask.run(() => addressRequests.ask(contactKey))
                    }
                    onClose={() => setIsWaiting(false)}
                    onRequestPayment={() => open("RequestPayment")}
                    request={request}
                />
            )}
        </>
    );
}
