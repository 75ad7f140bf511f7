import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";

import { historyCsvOf, type WalletView } from "@ecmw/store/wallet";

import { Button, Notice, Sheet, Text } from "../../../components";
import { saveDocument } from "../../../lib/documents";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { HistoryCoverage, OlderHistory } from "./HistoryCoverage";

interface Props {
    wallet: WalletView;
    onClose: () => void;
}

export function ExportHistorySheet({ wallet, onClose }: Props): ReactNode {
    const [savedName, setSavedName] = useState<string>();
    const save = useAsyncCallback(async () => {
        const name = `history-${wallet.address.slice(0, 8)}-${format(Date.now(), "yyyy-MM-dd")}.csv`;
        setSavedName(undefined);
        if (await saveDocument(name, historyCsvOf(wallet))) setSavedName(name);
    });
    const { hasOlder, isLoading } = wallet.history;
    return (
        <Sheet
            footer={
                <Button busy={save.busy} label="Save CSV" onPress={save.run} />
            }
            onClose={onClose}
            title="Export history"
            visible
        >
            <Text color="secondary">
                The file has this account's transactions and orders, with exact
                amounts, fees and your names for people. It is not encrypted.
            </Text>
            <Notice
                message={
                    hasOlder || isLoading
                        ? "Older history is not loaded yet, so the file would leave it out."
                        : undefined
                }
                tone="warning"
            />
            <HistoryCoverage wallet={wallet} />
            <OlderHistory wallet={wallet} />
            <Notice message={save.error} tone="error" />
            <Notice
                message={savedName && `Saved ${savedName}.`}
                tone="success"
            />
        </Sheet>
    );
}
