import type { ReactNode } from "react";

import type { CommunityProps } from "../parts/withCommunity";

import { Notice } from "../../../components";
import { countOf } from "../../../lib/countOf";

export function SuspensionNotice({
    community: { suspended },
}: CommunityProps): ReactNode {
    return (
        suspended.length > 0 && (
            <Notice
                message={`${countOf(suspended.length, "member")} suspended. Until the owner's app has been online to remove them, only the server keeps them from reading.`}
            />
        )
    );
}
