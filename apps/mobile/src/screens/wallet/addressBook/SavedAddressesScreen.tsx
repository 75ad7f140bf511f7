import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { formatAddress, selectWallet } from "@ecmw/store/wallet";

import {
    Avatar,
    Button,
    EmptyState,
    Row,
    RowList,
    Screen,
} from "../../../components";
import { SaveAddressSheet } from "./SaveAddressSheet";

export function SavedAddressesScreen(): ReactNode {
    const { savedAddresses } = useAppSelector(selectWallet);
    const [edited, setEdited] = useState<{ address?: string }>();
    return (
        <Screen
            footer={
                <Button label="Add an address" onPress={() => setEdited({})} />
            }
            scroll={false}
            title="Saved addresses"
        >
            {savedAddresses.length === 0 ? (
                <EmptyState
                    icon="bookmark-outline"
                    message="Save an address that you pay often. Send then offers it by name, and warns you of any that only looks like it."
                    title="No saved addresses"
                />
            ) : (
                <RowList
                    data={savedAddresses}
                    keyExtractor={({ address }) => address}
                    renderItem={({ item: { address, name } }) => (
                        <Row
                            leading={<Avatar colorKey={address} name={name} />}
                            onPress={() => setEdited({ address })}
                            subtitle={formatAddress(address)}
                            title={name}
                        />
                    )}
                />
            )}
            {edited && (
                <SaveAddressSheet
                    address={edited.address}
                    onClose={() => setEdited(undefined)}
                />
            )}
        </Screen>
    );
}
