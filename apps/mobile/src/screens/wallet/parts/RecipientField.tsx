import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { formatAddress, selectWallet } from "@ecmw/store/wallet";

import { Button, Field, IconButton, QrScanner } from "../../../components";
import { RecipientSheet } from "../addressBook/RecipientSheet";
import { SaveAddressSheet } from "../addressBook/SaveAddressSheet";

interface Props {
    value: string;
    /** The address that the text holds, if it is valid. */
    address: string | undefined;
    /** A chat key comes with a contact who was chosen from the list. */
    onChange: (text: string, contactKey?: string) => void;
    error: string | undefined;
    locked: boolean;
}

function useDescription(address: string | undefined): string | undefined {
    const { accounts, payees, savedAddresses } = useAppSelector(selectWallet);
    const nameIn = (
        list: { address: null | string; name: string }[],
    ): string | undefined =>
        list.find((known) => known.address === address)?.name;
    const [own, saved, contact] = [
        accounts,
        savedAddresses,
        Object.values(payees),
    ].map(nameIn);
    if (own) return `Your own account: ${own}`;
    return saved ? `Saved as ${saved}` : contact && `Your contact: ${contact}`;
}

/** Two lines high, so that a whole address is in view. */
export function RecipientField({
    value,
    address,
    onChange,
    error,
    locked,
}: Props): ReactNode {
    const [sheet, setSheet] = useState<"choose" | "save" | "scan">();
    const description = useDescription(address);
    const close = (): void => setSheet(undefined);
    return (
        <View>
            <Field
                error={error}
                hint={description}
                label="Recipient"
                mono
                multiline
                onChangeText={(text) => onChange(text)}
                placeholder="Address or payment request"
                readOnly={locked}
                style={styles.input}
                trailing={
                    !locked && (
                        <View>
                            <IconButton
                                icon="people-outline"
                                label="Choose a contact or saved address"
                                onPress={() => setSheet("choose")}
                            />
                            <IconButton
                                icon="scan-outline"
                                label="Scan QR code"
                                onPress={() => setSheet("scan")}
                            />
                        </View>
                    )
                }
                value={value}
            />
            {address !== undefined && description === undefined && (
                <View style={styles.save}>
                    <Button
                        compact
                        icon="bookmark-outline"
                        kind="quiet"
                        label="Save this address"
                        onPress={() => setSheet("save")}
                    />
                </View>
            )}
            <QrScanner
                onClose={close}
                onScan={(text) => onChange(text)}
                subject="address"
                visible={sheet === "scan"}
            />
            {sheet === "choose" && (
                <RecipientSheet
                    onChoose={(chosen, contactKey) =>
                        onChange(formatAddress(chosen), contactKey)
                    }
                    onClose={close}
                />
            )}
            {sheet === "save" && (
                <SaveAddressSheet address={address} onClose={close} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 88 },
    save: { alignItems: "flex-end" },
});
