import { communityRefusal } from "@ecmw/wire/communities";

import type { WriteOutcome } from "./api/views.ts";
import type { Community } from "./community.ts";
import type { OwnerCommand } from "./writes/requests.ts";

/** Queues one of the owner's commands. `label` names it while it waits. */
export async function submitCommand(
    {
        planner,
        queue,
        store,
        writeSender,
    }: Pick<Community, "planner" | "queue" | "store" | "writeSender">,
    label: string,
    command: OwnerCommand,
): Promise<WriteOutcome> {
    const { isOwner, state } = store;
    if (!isOwner) throw communityRefusal("not_owner");
    // Planning throws for a command that is not allowed, so that shows at once, even offline.
    if (state && queue.all.length === 0)
        planner.plan({ damaged: false, state }, command);
    return writeSender.submit(command, label);
}
