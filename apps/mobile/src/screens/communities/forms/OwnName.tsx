import { type ComponentProps, type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { selectCommunity } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { Button, Field, Sheet } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

interface FieldProps extends Omit<ComponentProps<typeof Field>, "label"> {
    communityId: string;
}

/** Without a value, it shows the name that is saved. */
export function OwnNameField({
    communityId,
    value,
    ...field
}: FieldProps): ReactNode {
    const displayName = useAppSelector(({ settings }) => settings.displayName);
    const saved = useAppSelector(
        (state) => selectCommunity(state, communityId)?.ownName,
    );
    return (
        <Field
            hint="For this community alone. Leave it empty to use your display name. Members still see your chat key."
            label="Your name here"
            placeholder={displayName}
            value={value ?? saved ?? ""}
            {...field}
        />
    );
}

export function OwnNameSheet({
    community,
    onClose,
}: CommunityProps & { onClose: () => void }): ReactNode {
    const { communityPreferences } = useAccount();
    const [text, setText] = useState(community.ownName);
    const save = useAsyncCallback(async () => {
        await communityPreferences.setOwnName(community.id, text);
        onClose();
    });
    return (
        <Sheet
            footer={<Button busy={save.busy} label="Save" onPress={save.run} />}
            onClose={onClose}
            title="Change your name"
            visible
        >
            <OwnNameField
                autoFocus
                communityId={community.id}
                error={save.error}
                onChangeText={(typed) => {
                    setText(typed);
                    save.clearError();
                }}
                onSubmitEditing={save.run}
                value={text}
            />
        </Sheet>
    );
}
