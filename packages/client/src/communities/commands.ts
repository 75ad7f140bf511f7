import { communityRefusal, objectionTo } from "@ecmw/wire/communities";

import type { ActOrder } from "./acts/requests.ts";
import type { WriteOutcome } from "./api/views.ts";
import type { Community } from "./community.ts";
import type { OwnerCommand } from "./writes/requests.ts";

import { roleOf } from "./state/roles.ts";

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

/** Queues an act of the owner or a moderator. It throws at once for one that the server would refuse them. */
export async function submitAct(
    {
        acts,
        store,
        writeSender,
    }: Pick<Community, "acts" | "store" | "writeSender">,
    label: string,
    order: ActOrder,
): Promise<WriteOutcome> {
    const { ownKey, state } = store;
    if (!state || !store.isMember) throw communityRefusal("not_member");
    const objection = objectionTo(order.deed, ownKey, (key) =>
        roleOf(state, key),
    );
    if (objection) throw objection;
    return writeSender.outcomeOf(
        await store.transact((tx) => acts.actSender.enqueue(tx, order, label)),
    );
}
