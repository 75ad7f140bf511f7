import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";

import type { CommunityProps } from "../communities/parts/withCommunity";

import { Button, Field, Sheet } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

interface Props extends CommunityProps {
    onClose: () => void;
}

export function RenameSheet({ community, onClose }: Props): ReactNode {
    const { groups } = useAccount();
    const [name, setName] = useState(community.name);
    const rename = useAsyncCallback(() =>
        groups.rename(community.id, name).then(onClose),
    );
    return (
        <Sheet
            footer={
                <Button busy={rename.busy} label="Save" onPress={rename.run} />
            }
            onClose={onClose}
            title="Rename group"
            visible
        >
            <Field
                autoFocus
                error={rename.error}
                hint="Everyone in the group sees it."
                label="Name"
                onChangeText={setName}
                onSubmitEditing={rename.run}
                value={name}
            />
        </Sheet>
    );
}
