import { milliseconds } from "date-fns/milliseconds";
import { type ReactNode, useState } from "react";

import type { InviteView } from "@ecmw/store/communities";

import { useAccount } from "@ecmw/store";

import { Button, Notice, Sheet } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { Chips } from "./Chips";

const LIFETIMES = {
    "10 min": milliseconds({ minutes: 10 }),
    "1 hour": milliseconds({ hours: 1 }),
    "1 day": milliseconds({ days: 1 }),
    "7 days": milliseconds({ days: 7 }),
    "30 days": milliseconds({ days: 30 }),
    Never: null,
};

const USE_LIMITS = {
    "1 use": 1,
    "5 uses": 5,
    "25 uses": 25,
    "100 uses": 100,
    "500 uses": 500,
    "No limit": null,
};

const NEEDS_APPROVAL = { "At once": false, "After approval": true };

interface Props {
    communityId: string;
    /** With null if the invite waits for the network. */
    onMade: (invite: InviteView | null) => void;
    onClose: () => void;
}

export function NewInviteSheet({
    communityId,
    onMade,
    onClose,
}: Props): ReactNode {
    const { communities } = useAccount();
    const [lifetime, setLifetime] = useState<keyof typeof LIFETIMES>("7 days");
    const [limit, setLimit] = useState<keyof typeof USE_LIMITS>("No limit");
    const [entry, setEntry] = useState<keyof typeof NEEDS_APPROVAL>("At once");
    const make = useAsyncCallback(async () => {
        const invite = await communities.createInvite(communityId, {
            lifetime: LIFETIMES[lifetime],
            maxUses: USE_LIMITS[limit],
            needsApproval: NEEDS_APPROVAL[entry],
        });
        onMade(invite);
        onClose();
    });
    return (
        <Sheet
            footer={
                <>
                    <Notice message={make.error} tone="error" />
                    <Button
                        busy={make.busy}
                        label="Make invite"
                        onPress={make.run}
                    />
                </>
            }
            onClose={onClose}
            title="New invite"
            visible
        >
            <Chips
                choices={NEEDS_APPROVAL}
                onSelect={setEntry}
                selected={entry}
                title="People join"
            />
            <Chips
                choices={LIFETIMES}
                onSelect={setLifetime}
                selected={lifetime}
                title="Expires after"
            />
            <Chips
                choices={USE_LIMITS}
                onSelect={setLimit}
                selected={limit}
                title="Use limit"
            />
        </Sheet>
    );
}
