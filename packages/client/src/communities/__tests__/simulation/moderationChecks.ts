import { expect } from "vitest";

import { communityRefusal } from "@ecmw/wire/communities";

import { REMOVED } from "../../posts/permissions.ts";
import { detailOf } from "../support.ts";
import { DROPPED } from "./postLedger.ts";

const reason = (code) => communityRefusal(code).message;
const isDone = ({ doneAt }) => doneAt < Infinity;
const wasOut = ({ by, had }) => had("absence", by) || had("removal", by);
const wasDeleted = ({ against, had, subject }) =>
    had("postDeletion", subject) || had("purge", against);

/** The only reasons for which an act may be refused, and what must have been asked for at some time for each. */
const CAUSES = {
    [DROPPED]: wasOut,
    [REMOVED]: wasOut,
    [reason("not_member")]: wasOut,
    [reason("suspended")]: ({ by, had }) => had("suspension", by),
    [reason("not_moderator")]: (act) =>
        act.had("dismissal", act.by) || wasOut(act),
    [reason("outranked")]: ({ against, had, ownerKey }) =>
        against === ownerKey || had("appointment", against),
    [reason("already_removed")]: ({ had, subject }) => had("removal", subject),
    [reason("banned")]: ({ had, subject }) => had("removal", subject),
    "They were removed or suspended from this community.": ({ had }) =>
        had("removal"),
    // The joiner took it back, someone else decided, or it lapsed.
    [reason("no_join_request")]: () => true,
    "That post is gone.": wasDeleted,
    // An edit on its way to this phone has replaced it.
    "The server does not have this post. Post it again, and pin that.": (act) =>
        wasDeleted(act) || act.had("edit", act.subject),
};

function expectRefusalsDue({ id, ledger, owners, phones, refusals }) {
    const had = (type, subject) => ledger.eventsOf(type, subject).length > 0;
    // These were refused after they had waited, and say only what they were. The owner's own commands are not acts.
    const late = phones.flatMap((phone) =>
        (detailOf(phone, id)?.writes ?? [])
            .filter(({ label }) =>
                /^(Delete (a|their) post|Pin|Suspend|Unpin)/.test(label),
            )
            .map(({ refusal }) => ({ phone, reason: refusal })),
    );
    for (const { phone, ...act } of [...refusals, ...late]) {
        const known = {
            ...act,
            by: phone.chatKey,
            had,
            ownerKey: owners[0].chatKey,
        };
        if (!CAUSES[act.reason]?.(known))
            expect.fail(`An act was refused without cause: ${act.reason}`);
    }
}

/**
 * Checks the roles, bans and pins on which the members agree against what was asked for.
 * Each must have been asked for, and must hold if it was done and nothing could have undone it since.
 */
export function expectModeration(run, view, shown) {
    const { ledger } = run;
    function expectDue(held, type, undoneBy, among = () => true) {
        const asked = ledger.eventsOf(type);
        const lasting = asked.filter(
            (event) =>
                isDone(event) &&
                among(event.subject) &&
                !undoneBy
                    .flatMap((other) => ledger.eventsOf(other, event.subject))
                    .some(({ doneAt }) => doneAt > event.begunAt),
        );
        const subjects = (events) => events.map(({ subject }) => subject);
        expect(subjects(asked), type).toEqual(expect.arrayContaining(held));
        expect(held, type).toEqual(expect.arrayContaining(subjects(lasting)));
    }
    const isPerson = (key) => run.phones.some(({ chatKey }) => chatKey === key);

    expect(view.suspended).toEqual([]);
    // The owner's app also bans the other keys of a banned puppet.
    expectDue(view.bans.filter(isPerson), "removal", ["unban"], isPerson);
    expectDue(view.moderators, "appointment", [
        "absence",
        "dismissal",
        "removal",
    ]);
    expectDue(view.pins, "pin", ["edit", "unpin"], (post) =>
        shown.includes(post),
    );
    expect(shown).toEqual(expect.arrayContaining(view.pins));
    expectRefusalsDue(run);
}
