import type { ReactNode } from "react";

import type {
    PreparedTransaction,
    WalletOverview,
    Warning,
} from "@ecmw/store/wallet";

import { type Detail, DetailPanel, Notice } from "../../../components";
import { reviewRows } from "./reviewRows";

interface Props {
    prepared: PreparedTransaction;
    wallet: WalletOverview;
    /** Shown first, such as a quote. */
    leadingRows?: Detail[] | undefined;
}

export function Warnings({ warnings }: { warnings: Warning[] }): ReactNode {
    return warnings.map(({ severe, message }) => (
        <Notice
            key={message}
            message={message}
            tone={severe ? "error" : "warning"}
        />
    ));
}

export function TransactionReview({
    prepared,
    wallet,
    leadingRows = [],
}: Props): ReactNode {
    return (
        <>
            <Warnings warnings={prepared.warnings} />
            <DetailPanel
                rows={[...leadingRows, ...reviewRows(prepared, wallet)]}
            />
        </>
    );
}
