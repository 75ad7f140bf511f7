import { RETRACTED_KIND } from "../../../conversations/index.ts";
import { shownWith } from "./checks.ts";
import { reactionOf } from "./device.ts";

/** Each device shows a value that was written and that nothing owed to it replaced. Those owed every write agree. */
function checkRegister(model, name, register, values, isOwed) {
    const complete = [];
    for (const [device, value] of values) {
        const later = register
            .replacing(value)
            .find((write) => isOwed(write, device));
        const isWritten =
            value === register.initial ||
            register.writes.some((write) => write.value === value);
        model.expect(
            isWritten && !later,
            `${device.name} has ${value} as ${name}, in place of ${later?.act?.label ?? later?.value}`,
        );
        if (register.writes.every((write) => isOwed(write, device)))
            complete.push([device, value]);
    }
    expectSame(model, name, complete);
}

function expectSame(model, name, values) {
    model.expect(
        new Set(values.map(([, value]) => value)).size <= 1,
        `devices disagree on ${name}: ${values.map(([device, value]) => `${device.name} ${value}`).join(", ")}`,
    );
}

const isOwed = ({ act }, device) => act.isOwedTo(device) && !isGivenUp(act);

/** Deleting a message, in any way, stops what its author still had to send of it. */
function isGivenUp(act) {
    const { deletions = [], disappears, retractions = [] } = act.target ?? act;
    if (act.kind === "retract") return false;
    return disappears || retractions.length > 0 || deletions.length > 0;
}

/** A message that nobody deleted is on every device that could have it. */
function checkKept(model, act, person, shown) {
    // A deletion also takes what its own device will never have.
    const deletions = [
        ...act.deletions,
        ...act.unseenBy.filter(
            ({ source }) => !act.holders.has(source) || source.isGone,
        ),
    ];
    if (deletions.some(({ from }) => from === person)) return;
    const has = person.devices
        .filter((device) =>
            deletions.some(({ from }) => from === act.from)
                ? act.holders.has(device)
                : act.isOwedTo(device),
        )
        .map((device) => [device, shown.has(device)]);
    if (act.mayBeBlocked && person === act.to)
        expectSame(model, `having ${act.label}`, has);
    else
        for (const [device, isShown] of has)
            model.expect(isShown, `${device.name} lacks ${act.label}`);
}

function checkMessage(model, act, shown) {
    const readable = [...shown].filter(
        ([, { kind }]) => kind !== RETRACTED_KIND,
    );
    for (const [device] of readable) {
        const remover = [...act.retractions, ...act.deletions].find(
            (each) => each.isOwedTo(device) && each.present.has(device),
        );
        model.expect(
            !remover,
            `${device.name} shows ${act.label} after ${remover?.label}`,
        );
        model.expect(
            !act.isBlocked || device.person === act.from,
            `${device.name} shows ${act.label}, which was blocked`,
        );
        model.expect(
            !act.disappears,
            `${device.name} shows ${act.label} after its timer`,
        );
    }
    if (act.disappears || act.retractions.length > 0) return;

    for (const person of [act.from, act.to])
        checkKept(model, act, person, shown);

    const valuesOf = (read) =>
        readable.map(([device, message]) => [device, read(message)]);
    checkRegister(
        model,
        `the text of ${act.label}`,
        act.text,
        valuesOf(({ body }) => body),
        isOwed,
    );
    for (const person of [act.from, act.to])
        checkRegister(
            model,
            `${person.name}'s reaction to ${act.label}`,
            model.reactionOn(act, person),
            valuesOf((message) => reactionOf(message, person)),
            isOwed,
        );
}

export function checkBlocks(model) {
    for (const person of model.people)
        for (const peer of person.contacts)
            expectSame(
                model,
                `the block of ${peer.name}`,
                person.devices.map((device) => [device, device.blocks(peer)]),
            );
}

/** Run once nobody is blocked and all is quiet. */
export async function checkAgreement(model) {
    const shown = new Map(
        [...model.acts.values()].map((act) => [act, new Map()]),
    );
    for (const device of model.devices)
        for (const peer of device.person.contacts)
            for (const { act, message } of await shownWith(model, device, peer))
                shown.get(act).set(device, message);
    for (const [act, on] of shown) if (act.text) checkMessage(model, act, on);

    for (const person of model.people.filter(({ isHostile }) => !isHostile)) {
        const names = person.devices.map((device) => [
            device,
            device.account.settings.values.displayName,
        ]);
        for (const peer of person.contacts) {
            for (const device of peer.devices)
                names.push([
                    device,
                    device.account.contacts.nameOf(person.key),
                ]);
            const name = `the timer of ${[person.name, peer.name].sort().join(" and ")}`;
            const timers = person.devices.map((device) => [
                device,
                device.timerWith(peer),
            ]);
            expectSame(model, name, timers);
            if (peer.isHostile) continue;
            for (const device of peer.devices)
                timers.push([device, device.timerWith(person)]);
            checkRegister(
                model,
                name,
                model.timerOf(person, peer),
                timers,
                ({ act }) => act.hasArrived || !act.source.isGone,
            );
        }
        // A name that was changed on a phone which is now gone may never have left it.
        checkRegister(
            model,
            `${person.name}'s name`,
            model.nameOf(person),
            names,
            ({ act }) => !act.source.isGone,
        );
        expectSame(model, `${person.name}'s name`, names);
    }
}
