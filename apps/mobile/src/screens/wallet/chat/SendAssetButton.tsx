import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { Button, IconButton, Notice, Sheet, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

interface Props {
    contactKey: string;
}

/** In the header of a direct chat with an accepted contact. */
export function SendAssetButton({ contactKey }: Props): ReactNode {
    const { chatPayments } = useAccount();
    const navigation = useAppNavigation();
    const contact = useAppSelector(selectWallet).payees[contactKey];
    const [isOpen, setIsOpen] = useState(false);
    const ask = useAsyncCallback(async () => {
        await chatPayments.requestAddress(contactKey);
        setIsOpen(false);
    });

    function request(): void {
        setIsOpen(false);
        navigation.navigate("RequestPayment", { contactKey });
    }

    return (
        <>
            <IconButton
                icon="wallet-outline"
                label="Send asset"
                onPress={() =>
                    contact?.address
                        ? navigation.navigate("Send", { contactKey })
                        : setIsOpen(true)
                }
            />
            <Sheet
                footer={
                    <>
                        <Button
                            busy={ask.busy}
                            label="Ask for their address"
                            onPress={ask.run}
                        />
                        <Button
                            kind="secondary"
                            label="Request a payment"
                            onPress={request}
                        />
                    </>
                }
                onClose={() => setIsOpen(false)}
                title="No wallet address yet"
                visible={isOpen}
            >
                <Text color="secondary">
                    {contact?.name ?? "This person"} has not shared a wallet
                    address with you, and a chat key cannot be paid.
                </Text>
                <Notice message={ask.error} tone="error" />
            </Sheet>
        </>
    );
}
