import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { formatAddress, parseAddress, selectWallet } from "@ecmw/store/wallet";

import { Button, Field, Notice, Sheet } from "../../../components";
import { parseField } from "../../../lib/parseField";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

interface Props {
    /** Without one, the person enters it. */
    address: string | undefined;
    onClose: () => void;
}

/** Names a new address, or renames or removes a saved one. */
export function SaveAddressSheet({ address, onClose }: Props): ReactNode {
    const { addressBook } = useAccount();
    const { network, savedAddresses } = useAppSelector(selectWallet);
    const [typedAddress, setTypedAddress] = useState(
        address ? formatAddress(address) : "",
    );
    const parsed = parseField(typedAddress, (text) =>
        parseAddress(text, network),
    );
    const saved = savedAddresses.find((one) => one.address === parsed.value);
    const [name, setName] = useState(saved?.name ?? "");
    const change = useAsyncCallback(async (apply: () => Promise<void>) => {
        await apply();
        onClose();
    });
    const save = (): void =>
        change.run(() => addressBook.save(typedAddress, name));
    const edit = (set: (text: string) => void) => (text: string) => {
        change.clearError();
        set(text);
    };

    return (
        <Sheet
            footer={
                <>
                    <Button
                        busy={change.busy}
                        disabled={!parsed.value}
                        label="Save"
                        onPress={save}
                    />
                    {saved && (
                        <Button
                            kind="danger"
                            label="Remove"
                            onPress={() =>
                                change.run(() =>
                                    addressBook.remove(saved.address),
                                )
                            }
                        />
                    )}
                </>
            }
            onClose={onClose}
            title={saved ? "Saved address" : "Save an address"}
            visible
        >
            <Field
                label="Name"
                onChangeText={edit(setName)}
                onSubmitEditing={save}
                value={name}
            />
            <Field
                error={parsed.error}
                hint={
                    saved && address === undefined
                        ? `It is saved as ${saved.name}. Saving renames it.`
                        : undefined
                }
                label="Address"
                mono
                multiline
                onChangeText={edit(setTypedAddress)}
                readOnly={address !== undefined}
                value={typedAddress}
            />
            <Notice message={change.error} tone="error" />
        </Sheet>
    );
}
