import { command } from "../shared/command.ts";

/** Creates an invite with the default terms, unless the community has one. */
export const ensureInvite = command(
    async ({ account: { communities } }, communityId: string) => {
        if (communities.detail(communityId)?.invites.length === 0)
            await communities.createInvite(communityId);
    },
);
