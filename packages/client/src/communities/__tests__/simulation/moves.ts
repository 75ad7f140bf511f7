import * as fc from "fast-check";

import { PASSCODE, whileTimePasses } from "@ecmw/testkit";
import { allMembers } from "@ecmw/testkit/communities";
import { DAY } from "@ecmw/wire";

import { detailOf } from "../support.ts";

/** In all, so that the server still has every post at the end. */
const MOST_DAYS = 27;

export const pick = (items, number) => items[number % items.length];

/** Each has a weight. One for the owner goes to either of her phones, and any other to any phone. */
export const MOVES = {
    post: [
        14,
        ({ id, ledger }, phone, number) => {
            const channel = pick(detailOf(phone, id)?.channels ?? [], number);
            const text = `Post ${ledger.attempts.length}`;
            return ledger.post(phone, channel?.conversationId, text);
        },
    ],
    edit: [
        2,
        ({ id, ledger }, phone, number) => {
            const own = pick(
                ledger.attempts.filter(
                    (each) => each.phone === phone && each.message,
                ),
                number,
            );
            return (
                own &&
                detailOf(phone, id) &&
                phone.account.edits.save(own.message, `Edit ${number}`)
            );
        },
    ],
    join: [
        8,
        ({ id, ledger, owners }, phone, number) => {
            const invite = detailOf(pick(owners, number), id).invites.find(
                ({ needsApproval }) => !needsApproval,
            );
            return (
                invite &&
                ledger.record(
                    "join",
                    phone.chatKey,
                    async () =>
                        (await phone.account.communities.join(invite.link))
                            .outcome,
                )
            );
        },
    ],
    leave: [
        2,
        ({ id, ledger }, phone) =>
            ledger.record("absence", phone.chatKey, () =>
                phone.account.communities.leave(id),
            ),
    ],
    rename: [
        1,
        (_, phone, number) =>
            phone.account.settings.update({ displayName: `Name ${number}` }),
    ],
    goOffline: [2, (_, phone) => phone.setOnline(false)],
    goOnline: [5, (_, phone) => phone.setOnline(true)],
    loseSignal: [2, (_, phone) => phone.link.cut()],
    restart: [
        1,
        async ({ running }, phone) => {
            await whileTimePasses(Promise.all(running));
            await phone.restart();
        },
    ],
    waitDays: [
        1,
        // It does not wait for what is in flight, since a real phone can fall asleep during a request.
        (run) =>
            (run.days += 3) <= MOST_DAYS &&
            run.ledger.record("jump", null, () => run.world.jump(3 * DAY)),
    ],
    ownerInvites: [
        4,
        ({ id }, phone) => phone.account.communities.createInvite(id),
    ],
    ownerRemoves: [
        2,
        async ({ id, ledger }, phone, number) => {
            const member = pick(await allMembers(phone, id), number);
            return ledger.record("removal", member.chatKey, () =>
                phone.account.communities.removeMember(id, member.key),
            );
        },
    ],
    ownerUnbans: [
        2,
        ({ id, ledger }, phone) => {
            const [ban] = detailOf(phone, id).bans;
            return (
                ban &&
                ledger.record("unban", ban.chatKey, () =>
                    phone.account.communities.unban(id, ban.key),
                )
            );
        },
    ],
    ownerAddsChannel: [
        1,
        ({ id }, phone, number) =>
            phone.account.communities.addChannel(id, {
                name: `c${number % 3}`,
            }),
    ],
    ownerClosesChannel: [
        1,
        ({ id, ledger }, phone, number) => {
            const { communities } = phone.account;
            const channel = pick(detailOf(phone, id).channels.slice(1), number);
            if (!channel) return undefined;
            return channel.ownerOnly
                ? ledger.record("channelDeletion", channel.conversationId, () =>
                      communities.deleteChannel(id, channel.id, PASSCODE),
                  )
                : ledger.record("channelClosing", channel.conversationId, () =>
                      communities.editChannel(id, channel.id, {
                          ownerOnly: true,
                      }),
                  );
        },
    ],
    ownerDeletesPost: [
        1,
        async ({ general, ledger }, phone, number) => {
            const posts = await phone.messages(general);
            const message = pick(
                posts.filter(({ state }) => state === "delivered"),
                number,
            );
            return (
                message &&
                ledger.record("postDeletion", message.id, () =>
                    phone.account.moderation.deletePost(message),
                )
            );
        },
    ],
};

export const stepArbitrary = fc.record({
    move: fc.constantFrom(
        ...Object.entries(MOVES).flatMap(([name, [weight]]) =>
            new Array(weight).fill(name),
        ),
    ),
    who: fc.nat(9999),
    number: fc.nat(9999),
    pauseMs: fc.constantFrom(0, 0, 10, 100, 500, 3000),
    /** The next step does not wait for it. */
    races: fc.boolean(),
});
