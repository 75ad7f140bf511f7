import * as fc from "fast-check";

import { PASSCODE, whileTimePasses } from "@ecmw/testkit";
import { allMembers } from "@ecmw/testkit/communities";
import { DAY } from "@ecmw/wire";

import { detailOf } from "../support.ts";
import { HOSTILE_MOVES } from "./hostileMoves.ts";
import { pick } from "./pick.ts";
import { STAFF_MOVES } from "./staffMoves.ts";

/** In all, so that the server still has every post at the end. */
const MOST_DAYS = 27;

/** Each has a weight. The start of its name says whose phones it is for: see `phonesFor`. */
export const MOVES = {
    ...HOSTILE_MOVES,
    ...STAFF_MOVES,
    post: [
        20,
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
                    (each) => each.phone === phone && each.message?.senderKey,
                ),
                number,
            );
            return (
                own &&
                detailOf(phone, id) &&
                ledger.record("edit", own.message.id, () =>
                    phone.account.edits.save(own.message, `Edit ${number}`),
                )
            );
        },
    ],
    join: [
        11,
        ({ id, ledger, owners }, phone, number) => {
            const invite = pick(
                detailOf(pick(owners, number), id).invites.slice(0, 3),
                number,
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
    goOnline: [6, (_, phone) => phone.setOnline(true)],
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
        ({ id }, phone, number) =>
            phone.account.communities.createInvite(id, {
                needsApproval: number % 4 === 0,
            }),
    ],
    ownerGoesAway: [
        2,
        ({ owners }) => owners.forEach((phone) => phone.setOnline(false)),
    ],
    ownerReturns: [5, (_, phone) => phone.setOnline(true)],
    ownerRemoves: [
        1,
        async ({ chatKeyOf, id, ledger }, phone, number) => {
            const member = pick(await allMembers(phone, id), number);
            return ledger.record("removal", chatKeyOf(member.key), () =>
                phone.account.communities.removeMember(id, member.key),
            );
        },
    ],
    ownerUnbans: [
        4,
        ({ chatKeyOf, id, ledger }, phone, number) => {
            const ban = pick(detailOf(phone, id).bans, number);
            return (
                ban &&
                ledger.record("unban", chatKeyOf(ban.key), () =>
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
};

export function phonesFor(move, { hostile, id, owners, phones }, who) {
    if (move.startsWith("owner")) return owners;
    if (move.startsWith("hostile")) return [hostile];
    if (!move.startsWith("staff")) return phones;
    // By their own phone's word, which may be out of date.
    const moderators = phones.filter(
        (phone) => detailOf(phone, id)?.role === "moderator",
    );
    return moderators.length > 0 && who % 5 > 0 ? moderators : owners;
}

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
