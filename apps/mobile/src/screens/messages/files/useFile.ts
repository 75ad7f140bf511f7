import { useEffect, useEffectEvent, useState } from "react";

import type { Message } from "@ecmw/store/chats";

import { useAccount, useAppSelector } from "@ecmw/store";

import { saveDocument } from "../../../lib/documents";
import { jpegUri } from "../../../lib/jpeg";
import {
    type AsyncCallback,
    describeError,
    useAsyncCallback,
} from "../../../lib/useAsyncCallback";

type PhotoState =
    | { status: "failed"; reason: string }
    | { status: "loading" | "waiting" }
    | { status: "ready"; uri: string };

/** Decrypts a photo into memory. With `loadsByItself`, it tries again when the connection returns. */
export function usePhoto(
    message: Message,
    loadsByItself: boolean,
): [PhotoState, () => void] {
    const { files } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [state, setState] = useState<PhotoState>({ status: "waiting" });
    function load(): void {
        if (state.status === "loading" || state.status === "ready") return;
        setState({ status: "loading" });
        files
            .read(message)
            .then((bytes) => setState({ status: "ready", uri: jpegUri(bytes) }))
            .catch((error: unknown) =>
                setState({ status: "failed", reason: describeError(error) }),
            );
    }
    const loadNow = useEffectEvent(load);
    useEffect(() => {
        if (loadsByItself) loadNow();
    }, [isOnline, loadsByItself]);
    return [state, load];
}

export function useIsDropped(message: Message): boolean {
    const { files } = useAccount();
    const [dropped, setDropped] = useState<Message>();
    useEffect(() => {
        // If the look fails, as it does after a lock, a tap still tells.
        (async () => {
            if (await files.isDropped(message)) setDropped(message);
        })().catch(() => undefined);
    }, [files, message]);
    return dropped?.id === message.id;
}

export function useSaveFile(
    message: Message,
    name: string,
): AsyncCallback<[]> & { isSaved: boolean } {
    const { files } = useAccount();
    const [isSaved, setIsSaved] = useState(false);
    const save = useAsyncCallback(async () => {
        setIsSaved(await saveDocument(name, await files.read(message)));
    });
    return { ...save, isSaved };
}
