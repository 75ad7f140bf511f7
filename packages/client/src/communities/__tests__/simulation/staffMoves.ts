import { allMembers } from "@ecmw/testkit/communities";

import { RETRACTED_KIND } from "../../../conversations/index.ts";
import { detailOf } from "../support.ts";
import { pick } from "./pick.ts";

/** Records an act in the ledger, and keeps its refusal for `expectModeration` to judge. */
async function act(
    { ledger, refusals },
    phone,
    { against, subject, type },
    perform,
) {
    try {
        return await ledger.record(type, subject, perform);
    } catch (error) {
        if (["InputError", "Refusal"].includes(error.constructor.name))
            refusals.push({ against, phone, reason: error.message, subject });
        throw error;
    }
}

/** Somebody else's post that this phone shows. */
async function pickPost({ chatKeyOf, general }, phone, number) {
    const posts = (await phone.messages(general)).filter(
        ({ kind, state }) => state === "delivered" && kind !== RETRACTED_KIND,
    );
    const post = pick(posts, number);
    return post && { author: chatKeyOf(post.senderKey), post };
}

export const STAFF_MOVES = {
    ownerAppoints: [
        3,
        async ({ chatKeyOf, hostile, id, ledger }, phone, number) => {
            const { key } = pick(await allMembers(phone, id), number);
            const chatKey = chatKeyOf(key);
            if ([key, hostile.chatKey, phone.chatKey].includes(chatKey)) return;
            await ledger.record("appointment", chatKey, () =>
                phone.account.moderation.appoint(id, key),
            );
        },
    ],
    ownerDismisses: [
        1,
        ({ chatKeyOf, id, ledger }, phone, number) => {
            const { key } =
                pick(detailOf(phone, id).staff.slice(1), number) ?? {};
            return (
                key &&
                ledger.record("dismissal", chatKeyOf(key), () =>
                    phone.account.moderation.dismiss(id, key),
                )
            );
        },
    ],
    staffDecides: [
        6,
        async (run, phone, number) => {
            const { joinRequests } = phone.account;
            const decision = number % 5 === 0 ? "decline" : "approve";
            for (const { member } of await joinRequests.list(run.id))
                await act(
                    run,
                    phone,
                    { subject: run.chatKeyOf(member.key), type: "decision" },
                    () => joinRequests[decision](run.id, member.key),
                );
        },
    ],
    staffDeletes: [
        3,
        async (run, phone, number) => {
            const { author, post } = (await pickPost(run, phone, number)) ?? {};
            if (!post) return;
            await act(
                run,
                phone,
                { against: author, subject: post.id, type: "postDeletion" },
                () => phone.account.moderation.deletePost(post),
            );
        },
    ],
    staffPins: [
        3,
        async (run, phone, number) => {
            const { author, post } = (await pickPost(run, phone, number)) ?? {};
            if (!post) return;
            await act(
                run,
                phone,
                { against: author, subject: post.id, type: "pin" },
                () => phone.account.moderation.pin(post),
            );
        },
    ],
    staffUnpins: [
        1,
        (run, phone, number) => {
            const { pinned = [] } =
                phone.account.communities.channel(run.general) ?? {};
            const post = pick(pinned, number);
            return (
                post &&
                act(run, phone, { subject: post.id, type: "unpin" }, () =>
                    phone.account.moderation.unpin(post),
                )
            );
        },
    ],
    staffSuspends: [
        3,
        async (run, phone, number) => {
            const { chatKeyOf, id, ledger } = run;
            // Not the owner, who comes first.
            const { key } =
                pick((await allMembers(phone, id)).slice(1), number >> 1) ?? {};
            if (!key) return;
            const subject = chatKeyOf(key);
            const deletesPosts = number % 2 === 0;
            const suspend = () =>
                ledger.record("suspension", subject, () =>
                    phone.account.moderation.suspend(id, key, { deletesPosts }),
                );
            await act(
                run,
                phone,
                { against: subject, subject, type: "removal" },
                () =>
                    deletesPosts
                        ? ledger.record("purge", subject, suspend)
                        : suspend(),
            );
        },
    ],
};
