/** A value that several devices write. It knows only which write was made in sight of which. */
export class Register {
    writes = [];

    constructor(initial) {
        this.initial = initial;
    }

    /** The writes that were made in sight of this value, or of one that replaced it. */
    replacing(value) {
        const own = this.writes.findLast((write) => write.value === value);
        if (!own) return this.writes;
        return this.writes.filter(({ saw }) => saw.includes(own));
    }

    /** `act` is the mail that carries it, if any does. */
    write(value, shown, act) {
        const seen = this.writes.filter((write) => write.value === shown);
        // Of a value that was written twice, nobody can tell which one showed.
        const isKnown = seen.length === 1 && shown !== this.initial;
        const saw = isKnown ? [seen[0], ...seen[0].saw] : [];
        this.writes.push({ act, saw, value });
    }
}

/** Something that a person said or changed, and what was seen of its way. */
export class Act {
    /** Whether its recipient blocked its author at some time while it was on its way. */
    mayBeBlocked = false;
    /** Devices that were away for longer than the server keeps mail. */
    expiredFor = new Set();
    /** Devices that made it, saved it, or were paired from one that had it. */
    holders = new Set();
    /** Ids of the devices for which the server acknowledged an envelope. */
    storedFor = new Set();

    constructor(source, to, { id, kind }, label) {
        Object.assign(this, {
            from: source.person,
            id,
            kind,
            label,
            source,
            to,
        });
        /** The devices that existed when it was made. */
        this.present = new Set([...this.from.devices, ...to.devices]);
        /** The recipient's devices for which its author asked. */
        this.audience = new Set(to.devices);
        this.holders.add(source);
    }

    get hasArrived() {
        return [...this.holders].some(({ person }) => person === this.to);
    }

    get hasLeft() {
        return this.to.everyDevice.some(({ id }) => this.storedFor.has(id));
    }

    /** Whether the device must have it once all is quiet. */
    isOwedTo(device) {
        if (this.holders.has(device)) return true;
        const diedWithSource =
            this.source.isGone && !this.storedFor.has(device.id);
        return (
            this.present.has(device) &&
            !diedWithSource &&
            !this.expiredFor.has(device)
        );
    }
}

/** What was done and what was seen on the wire. It asks the apps nothing about how things should end. */
export class Model {
    acts = new Map();
    log = [];
    people = [];
    problems = new Set();
    #registers = new Map();

    get devices() {
        return this.people.flatMap(({ devices }) => devices);
    }

    get honestDevices() {
        return this.devices.filter(({ person }) => !person.isHostile);
    }

    actsBetween(one, other) {
        return [...this.acts.values()].filter(
            ({ from, to }) =>
                (from === one && to === other) ||
                (from === other && to === one),
        );
    }

    /** Notes a problem unless the claim holds. */
    expect(holds, problem) {
        if (!holds) this.problems.add(problem);
    }

    nameOf({ name }) {
        return this.#register(`name ${name}`, name);
    }

    #register(name, initial) {
        if (!this.#registers.has(name))
            this.#registers.set(name, new Register(initial));
        return this.#registers.get(name);
    }

    reactionOn(message, person) {
        return this.#register(`reaction ${message.id} ${person.name}`, null);
    }

    timerOf(one, other) {
        return this.#register(`timer ${[one.name, other.name].sort()}`, 0);
    }
}
