import { type ReactNode, useState } from "react";

import type { AccountSummary } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { Button, Field, Sheet } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

interface Props {
    account: AccountSummary;
    onClose: () => void;
}

export function AccountNameSheet({ account, onClose }: Props): ReactNode {
    const { wallets } = useAccount();
    const [name, setName] = useState(account.name);
    const save = useAsyncCallback(async () => {
        await wallets.rename(account.address, name);
        onClose();
    });
    return (
        <Sheet
            footer={<Button busy={save.busy} label="Save" onPress={save.run} />}
            onClose={onClose}
            title="Name this account"
            visible
        >
            <Field
                autoFocus
                error={save.error}
                hint="Only your own devices see it."
                label="Name"
                onChangeText={(next) => {
                    setName(next);
                    save.clearError();
                }}
                onSubmitEditing={save.run}
                selectTextOnFocus
                value={name}
            />
        </Sheet>
    );
}
