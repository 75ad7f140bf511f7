import type { Account } from "@ecmw/client";
import type { CommunityDetail } from "@ecmw/client/communities";

import { isTransient } from "@ecmw/client/core/tasks";

import type { AppDispatch, Connect } from "../command.ts";

import { batched } from "../chats/batched.ts";
import { communitiesChanged, type CommunitiesState } from "./slice.ts";

/** Gives how to ask for another look. An image that the server refuses leaves the initials showing. */
function followImages(
    { communities, tasks }: Account,
    dispatch: AppDispatch,
): () => void {
    const shownIds = new Map<string, null | string>();
    let images: CommunitiesState["images"] = {};

    async function load(id: string, imageId: null | string): Promise<void> {
        if ((shownIds.get(id) ?? null) === imageId) return;
        const image = await communities.image(id).catch((error: unknown) => {
            if (isTransient(error)) throw error;
            return null;
        });
        shownIds.set(id, imageId);
        images = { ...images, [id]: image ?? undefined };
        dispatch(communitiesChanged({ images }));
    }
    return tasks.job(async () => {
        await Promise.all(
            communities.list().map(({ id, imageId }) => load(id, imageId)),
        );
    }).wake;
}

export const connect: Connect = (account, dispatch) => {
    const { communities } = account;
    const loadImages = followImages(account, dispatch);
    // A post in one community must not redraw the screens of another.
    const unchanged = new Map<string, CommunityDetail>();

    function show(): void {
        const list = communities
            .list()
            .flatMap(
                ({ id }) => unchanged.get(id) ?? communities.detail(id) ?? [],
            );
        for (const community of list) unchanged.set(community.id, community);
        dispatch(communitiesChanged({ list }));
        loadImages();
    }
    const showSoon = batched(account, show);
    function onChange(id: string): void {
        unchanged.delete(id);
        showSoon();
    }
    communities.on("change", onChange);
    show();
    return () => void communities.off("change", onChange);
};
