import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { type ChannelView, parseChannelName } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    Field,
    PasscodeDialog,
    Sheet,
    SwitchRow,
    VERBATIM_INPUT,
} from "../../../components";
import { parseField } from "../../../lib/parseField";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

interface Props extends CommunityProps {
    channel: "new" | ChannelView;
    onClose: () => void;
}

export function ChannelSheet({
    channel,
    community,
    onClose,
}: Props): ReactNode {
    const { communities } = useAccount();
    const saved = channel === "new" ? undefined : channel;
    const [name, setName] = useState(saved?.name ?? "");
    const [ownerOnly, setOwnerOnly] = useState(saved?.ownerOnly ?? false);
    const [isDeleting, setIsDeleting] = useState(false);
    const parsedName = parseField(name, parseChannelName).value;
    const save = useAsyncCallback(async () => {
        const fields = { name, ownerOnly };
        await (saved
            ? communities.editChannel(community.id, saved.id, fields)
            : communities.addChannel(community.id, fields));
        onClose();
    });

    if (saved && isDeleting) {
        return (
            <PasscodeDialog
                confirmLabel="Delete"
                message="The channel and its posts are erased for every member. This cannot be undone."
                onClose={() => setIsDeleting(false)}
                onConfirm={(passcode) =>
                    communities
                        .deleteChannel(community.id, saved.id, passcode)
                        .then(onClose)
                }
                title={`Delete #${saved.name}?`}
            />
        );
    }
    return (
        <Sheet
            footer={
                <>
                    <Button busy={save.busy} label="Save" onPress={save.run} />
                    {saved && community.channels.length > 1 && (
                        <Button
                            compact
                            kind="danger"
                            label="Delete channel"
                            onPress={() => setIsDeleting(true)}
                        />
                    )}
                </>
            }
            onClose={onClose}
            title={saved ? `Edit #${saved.name}` : "New channel"}
            visible
        >
            <Field
                autoFocus={!saved}
                error={save.error}
                hint={parsedName ? `Shown as #${parsedName}` : " "}
                label="Channel name"
                onChangeText={(text) => {
                    setName(text);
                    save.clearError();
                }}
                onSubmitEditing={save.run}
                placeholder="trail-reports"
                value={name}
                {...VERBATIM_INPUT}
            />
            <SwitchRow
                icon="megaphone-outline"
                onChange={setOwnerOnly}
                subtitle="Everyone reads, and only you post"
                title="Announcements only"
                value={ownerOnly}
            />
        </Sheet>
    );
}
