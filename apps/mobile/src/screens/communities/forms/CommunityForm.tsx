import { type ReactNode, useState } from "react";

import { countCharacters } from "@ecmw/store/chats";
import {
    type CommunityDetail,
    type CommunityFields,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
    MIN_COMMUNITY_NAME,
    parseCommunityName,
    parseDescription,
} from "@ecmw/store/communities";

import { Button, Field, Notice, Screen } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { readField } from "../../../lib/readField";
import { useCommand } from "../../../lib/useCommand";
import { DiscardGuard } from "./DiscardGuard";
import { ImageField } from "./ImageField";

type Saved = Pick<CommunityDetail, "description" | "id" | "imageId" | "name">;

const BLANK: Saved = { description: "", id: "new", imageId: null, name: "" };

interface Props {
    title: string;
    submitLabel: string;
    saved?: Saved;
    /** Gets only what was touched, and leaves the screen. A rejection shows above the button. */
    onSubmit: (changes: Partial<CommunityFields>) => Promise<void>;
    /** Below the fields. */
    children?: ReactNode;
}

/** The whole screen of Create and of Edit. */
export function CommunityForm({
    title,
    submitLabel,
    saved = BLANK,
    onSubmit,
    children,
}: Props): ReactNode {
    const [changes, setChanges] = useState<Partial<CommunityFields>>({});
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const {
        description = saved.description,
        image,
        name = saved.name,
    } = changes;
    const parsedName = readField(name, parseCommunityName);
    const nameFault = parsedName.value
        ? undefined
        : (parsedName.error ?? "Give the community a name.");
    const descriptionFault = readField(description, parseDescription).error;
    const submit = useCommand(async () => {
        setWasSubmitted(true);
        if (nameFault ?? descriptionFault) haptics.refused();
        else await onSubmit(changes);
    });
    function change(fields: Partial<CommunityFields>): void {
        setChanges((before) => ({ ...before, ...fields }));
        submit.clearError();
    }
    const hasChanges =
        name !== saved.name ||
        description !== saved.description ||
        (image !== undefined && image !== saved.imageId);

    return (
        <Screen
            footer={
                <>
                    <Notice message={submit.error} tone="error" />
                    <Button
                        busy={submit.busy}
                        label={submitLabel}
                        onPress={submit.run}
                    />
                </>
            }
            title={title}
        >
            <ImageField
                hasImage={!!(image === undefined ? saved.imageId : image)}
                id={saved.id}
                image={image}
                name={name.trim() || "#"}
                onChange={(chosen) => change({ image: chosen })}
            />
            <Field
                error={wasSubmitted ? nameFault : undefined}
                hint={`${MIN_COMMUNITY_NAME} to ${MAX_COMMUNITY_NAME} characters.`}
                label="Name"
                onChangeText={(text) => change({ name: text })}
                value={name}
            />
            <Field
                error={descriptionFault}
                hint={`Optional. ${countCharacters(description)} of ${MAX_DESCRIPTION} characters.`}
                label="Description"
                multiline
                onChangeText={(text) => change({ description: text })}
                value={description}
            />
            {children}
            <DiscardGuard hasChanges={hasChanges && !submit.busy} />
        </Screen>
    );
}
