import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "./withCommunity";

import { Notice } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

/** Changes that wait for the network, and those that the server then refused. */
export function PendingWrites({ community }: CommunityProps): ReactNode {
    const { communities } = useAccount();
    const dismiss = useAsyncCallback((id: string) => communities.dismiss(id));
    return (
        <>
            {community.writes.map(({ id, label, refusal }) => (
                <Notice
                    action={{
                        label: refusal ? "OK" : "Undo",
                        onPress: () => dismiss.run(id),
                    }}
                    key={id}
                    message={
                        refusal
                            ? `Not done: ${label}. ${refusal}`
                            : `Waiting to send: ${label}`
                    }
                    tone={refusal ? "error" : "offline"}
                />
            ))}
            <Notice message={dismiss.error} tone="error" />
        </>
    );
}
