import { type ReactNode, useState } from "react";

import { countCharacters } from "@ecmw/store/chats";
import {
    type CommunityChanges,
    type CommunityDetail,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
    MAX_RULES,
    MIN_COMMUNITY_NAME,
    parseCommunityName,
    parseDescription,
    parseRules,
} from "@ecmw/store/communities";

import {
    Button,
    Field,
    Notice,
    Screen,
    Section,
    SwitchRow,
} from "../../../components";
import { haptics } from "../../../lib/haptics";
import { parseField } from "../../../lib/parseField";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { DiscardGuard } from "./DiscardGuard";
import { ImageField } from "./ImageField";

type SavedCommunity = Pick<
    CommunityDetail,
    "description" | "id" | "imageId" | "name" | "rules" | "slowsFirstDay"
>;

const BLANK: SavedCommunity = {
    description: "",
    id: "new",
    imageId: null,
    name: "",
    rules: "",
    slowsFirstDay: true,
};

interface Props {
    title: string;
    submitLabel: string;
    saved?: SavedCommunity;
    /** Called with only the changed fields, and expected to leave the screen. A rejection shows above the button. */
    onSubmit: (changes: CommunityChanges) => Promise<void>;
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
    const [changes, setChanges] = useState<CommunityChanges>({});
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const {
        description = saved.description,
        image,
        name = saved.name,
        rules = saved.rules,
        slowsFirstDay = saved.slowsFirstDay,
    } = changes;
    const parsedName = parseField(name, parseCommunityName);
    const nameError = parsedName.value
        ? undefined
        : (parsedName.error ?? "Give the community a name.");
    const descriptionError = parseField(description, parseDescription).error;
    const rulesError = parseField(rules, parseRules).error;
    const submit = useAsyncCallback(async () => {
        setWasSubmitted(true);
        if (nameError ?? descriptionError ?? rulesError) haptics.refused();
        else await onSubmit(changes);
    });
    function change(fields: CommunityChanges): void {
        setChanges((before) => ({ ...before, ...fields }));
        submit.clearError();
    }
    const hasChanges =
        name !== saved.name ||
        description !== saved.description ||
        rules !== saved.rules ||
        slowsFirstDay !== saved.slowsFirstDay ||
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
                error={wasSubmitted ? nameError : undefined}
                hint={`${MIN_COMMUNITY_NAME} to ${MAX_COMMUNITY_NAME} characters.`}
                label="Name"
                onChangeText={(text) => change({ name: text })}
                value={name}
            />
            <Field
                error={descriptionError}
                hint={`Optional. ${countCharacters(description)} of ${MAX_DESCRIPTION} characters.`}
                label="Description"
                multiline
                onChangeText={(text) => change({ description: text })}
                value={description}
            />
            {saved !== BLANK && (
                <Field
                    error={rulesError}
                    hint={`Optional. Members see them before their first post. ${countCharacters(rules).toLocaleString()} of ${MAX_RULES.toLocaleString()} characters.`}
                    label="Rules"
                    multiline
                    onChangeText={(text) => change({ rules: text })}
                    value={rules}
                />
            )}
            {saved !== BLANK && (
                <Section title="New members">
                    <SwitchRow
                        icon="hourglass-outline"
                        onChange={(isOn) => change({ slowsFirstDay: isOn })}
                        subtitle="They post slowly, and their links are plain text"
                        title="Slow their first day"
                        value={slowsFirstDay}
                    />
                </Section>
            )}
            {children}
            <DiscardGuard hasChanges={hasChanges && !submit.busy} />
        </Screen>
    );
}
