import {
    type ReactNode,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { useAccount, useAppDispatch } from "@ecmw/store";
import {
    type Chat,
    completeMention,
    countCharacters,
    MAX_BODY_CHARACTERS,
    mentionAt,
    type OutgoingFile,
    type OutgoingMessage,
    watchDeletion,
} from "@ecmw/store/chats";

import type { ChannelParts } from "../../communities/useChannelParts";
import type { AttachOption, NameOf } from "../../messages/kindView";
import type { ComposerMode } from "../hooks/useComposerMode";

import { IconButton, type InputHandle, Notice } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { haptics } from "../../../lib/haptics";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { colors, space } from "../../../theme";
import { attachOptionsIn, previewOf } from "../../messages/viewOf";
import { useDraft } from "../hooks/useDraft";
import { AttachButton } from "./AttachButton";
import { ComposerBanner } from "./ComposerBanner";
import { DraftFileBanner } from "./DraftFileBanner";
import { LengthCounter } from "./LengthCounter";
import { MentionPicker } from "./MentionPicker";
import { MessageInput } from "./MessageInput";

interface Props {
    conversationId: string;
    draftFile: Chat["draftFile"];
    mode: ComposerMode | undefined;
    nameOf: NameOf;
    suggestMentions: ChannelParts["suggestMentions"];
    onModeEnd: () => void;
    onSent: () => void;
}

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export function Composer({
    conversationId,
    draftFile,
    mode,
    nameOf,
    suggestMentions,
    onModeEnd,
    onSent,
}: Props): ReactNode {
    const dispatch = useAppDispatch();
    const { chats, drafts, edits, files } = useAccount();
    const input = useRef<InputHandle>(null);
    const draft = useDraft(conversationId);
    // An edit has a text of its own, so the draft is still there afterwards.
    const [editText, setEditText] = useState<{
        of: ComposerMode;
        text: string;
    }>();

    const [form, setForm] =
        useState<Extract<AttachOption, { Form: unknown }>>();
    const [afterCaret, setAfterCaret] = useState(0);

    const edit = mode?.type === "edit" ? mode : undefined;
    const text =
        editText && editText.of === edit
            ? editText.text
            : (edit?.message.body ?? draft.text);

    const length = countCharacters(text.trim());
    const caret = Math.max(0, text.length - afterCaret);
    const mention = suggestMentions && mentionAt(text, caret);

    const attach = useAsyncCallback(async (option: AttachOption) => {
        if ("Form" in option) setForm(option);
        else {
            const chosen = await option.pick();
            if (chosen) await drafts.attach(conversationId, chosen);
        }
    });
    const detach = useAsyncCallback(() => drafts.detach(conversationId));
    function finish(): void {
        haptics.committed();
        if (mode) onModeEnd();
    }
    async function sendFromForm(
        message: OutgoingMessage,
        attached?: OutgoingFile,
    ): Promise<void> {
        const outgoing = { ...message, replyTo: mode?.message };
        await (attached
            ? files.send(conversationId, attached, outgoing)
            : chats.send(conversationId, outgoing));
        onSent();
        finish();
    }
    const submit = useAsyncCallback(async () => {
        attach.clearError();
        if (edit) {
            await edits.save(edit.message, text);
        } else {
            await draft.send();
            onSent();
        }
        finish();
    });
    // Once Send is pressed the file is on its way, and can no longer be taken off.
    const file = edit || submit.busy ? null : draftFile;

    function change(typed: string): void {
        if (edit) setEditText({ of: edit, text: typed });
        else draft.setText(typed);
        submit.clearError();
        attach.clearError();
    }

    const endMode = useEffectEvent(onModeEnd);
    useEffect(() => {
        if (!mode) return;
        input.current?.focus();
        return dispatch(watchDeletion(mode.message, () => endMode()));
    }, [dispatch, mode]);

    return (
        <View style={styles.composer}>
            {suggestMentions && mention !== undefined && (
                <MentionPicker
                    onChoose={(name) => {
                        change(completeMention(text, caret, name));
                        input.current?.focus();
                    }}
                    suggest={suggestMentions}
                    typed={mention}
                />
            )}
            <Notice
                message={submit.error ?? attach.error ?? detach.error}
                tone="error"
            />
            {mode && (
                <ComposerBanner
                    closeLabel={edit ? "Cancel edit" : "Cancel reply"}
                    detail={previewOf(mode.message)}
                    icon={edit ? "pencil-outline" : "arrow-undo-outline"}
                    onClose={onModeEnd}
                    title={
                        edit
                            ? "Editing"
                            : `Replying to ${bidiIsolate(nameOf(mode.message.senderKey))}`
                    }
                />
            )}
            {file && (
                <DraftFileBanner
                    conversationId={conversationId}
                    file={file}
                    key={file.data}
                    onRemove={detach.run}
                />
            )}
            {form && (
                <form.Form
                    onClose={() => setForm(undefined)}
                    send={sendFromForm}
                />
            )}
            <LengthCounter length={length} />
            <View style={styles.row}>
                {!edit && (
                    <AttachButton
                        busy={attach.busy || (submit.busy && !!draftFile)}
                        onChoose={attach.run}
                        options={attachOptionsIn(conversationId)}
                    />
                )}
                <MessageInput
                    onCaretMove={setAfterCaret}
                    onChangeText={change}
                    ref={input}
                    value={text}
                />
                <IconButton
                    accent
                    disabled={
                        attach.busy ||
                        (length === 0 && !file) ||
                        length > MAX_BODY_CHARACTERS
                    }
                    icon={edit ? "checkmark" : "arrow-up"}
                    label={edit ? "Save edit" : "Send message"}
                    onPress={submit.run}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: {
        borderTopColor: colors.borderSubtle,
        borderTopWidth: 1,
        gap: space.sm,
        padding: space.sm,
    },
    row: { alignItems: "flex-end", flexDirection: "row", gap: 6 },
});
