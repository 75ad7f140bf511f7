import type { ReactNode } from "react";

import type { Draft, WalletView, Warning } from "@ecmw/store/wallet";

import { type Detail, DetailPanel, Notice } from "../../../components";
import { draftRows } from "./draftRows";

interface Props {
    draft: Draft;
    wallet: WalletView;
    /** Shown first, such as a quote. */
    leadingRows?: Detail[] | undefined;
}

export function Warnings({ warnings }: { warnings: Warning[] }): ReactNode {
    return warnings.map(({ grave, kind, message }) => (
        <Notice
            key={kind}
            message={message}
            tone={grave ? "error" : "warning"}
        />
    ));
}

export function DraftReview({
    draft,
    wallet,
    leadingRows = [],
}: Props): ReactNode {
    return (
        <>
            <Warnings warnings={draft.warnings} />
            <DetailPanel rows={[...leadingRows, ...draftRows(draft, wallet)]} />
        </>
    );
}
