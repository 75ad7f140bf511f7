import type { ReactNode } from "react";

import type { HistoryCopy } from "@ecmw/store/devices";

import { LoadingState, Notice } from "../../components";
import { describeCopy, shareCopied } from "./wording";

export function HistoryProgress({ copy }: { copy: HistoryCopy }): ReactNode {
    return copy.step === "copying" ? (
        <LoadingState label={describeCopy(copy)} progress={shareCopied(copy)} />
    ) : (
        <Notice message={describeCopy(copy)} tone="warning" />
    );
}
