import type { Account } from "@ecmw/client";
import type { CommunityDetail } from "@ecmw/client/communities";

import { isTransient } from "@ecmw/client/core/tasks";

import type { AppDispatch, Mirror } from "../shared/command.ts";

import { throttled } from "../shared/throttled.ts";
import { communitiesChanged, type CommunitiesState } from "./slice.ts";

/** Returns a function that loads the images which have changed. If the server refuses one, the initials show. */
function imageLoader(
    { communities, tasks }: Pick<Account, "communities" | "tasks">,
    dispatch: AppDispatch,
): () => void {
    const loadedIds = new Map<string, null | string>();
    let images: CommunitiesState["images"] = {};

    async function load(id: string, imageId: null | string): Promise<void> {
        if ((loadedIds.get(id) ?? null) === imageId) return;
        const image = await communities.image(id).catch((error: unknown) => {
            if (isTransient(error)) throw error;
            return null;
        });
        loadedIds.set(id, imageId);
        images = { ...images, [id]: image ?? undefined };
        dispatch(communitiesChanged({ images }));
    }
    return tasks.job(async () => {
        await Promise.all(
            communities.list().map(({ id, imageId }) => load(id, imageId)),
        );
    }).wake;
}

export const mirrorCommunities: Mirror = (account, dispatch) => {
    const { communities } = account;
    const loadImages = imageLoader(account, dispatch);
    // A post in one community must not redraw the screens of another.
    const cache = new Map<string, CommunityDetail>();

    function publish(): void {
        const list = communities
            .list()
            .flatMap(({ id }) => cache.get(id) ?? communities.detail(id) ?? []);
        for (const community of list) cache.set(community.id, community);
        dispatch(communitiesChanged({ list }));
        loadImages();
    }
    const publishSoon = throttled(account.tasks, publish);
    function onChange(id: string): void {
        cache.delete(id);
        publishSoon();
    }
    communities.on("change", onChange);
    publish();
    return () => void communities.off("change", onChange);
};
