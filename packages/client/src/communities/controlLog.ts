import { equalBytes, toHex } from "@ecmw/crypto";
import {
    communityIdOf,
    epochKeyCheck,
    recordHash,
    statements,
} from "@ecmw/crypto/communities";
import { tryDecode } from "@ecmw/wire";
import {
    type ActionOf,
    continuesLog,
    type ControlRecord,
    controlRecordSchema,
    type Cursor,
    type Layout,
    LOG_START,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Charter, Profile } from "./charter.ts";

import { cleanName } from "../core/names.ts";
import { type Note, openNote, type Scope } from "./formats.ts";
import {
    MAX_CHANNEL_NAME,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
} from "./views.ts";

/** A record whose place in the chain and whose owner have been checked. */
interface ChainedRecord extends ControlRecord {
    hash: Uint8Array;
    signed: SignedRecord;
}

interface OpenedRecord extends ChainedRecord {
    epochKey: Uint8Array;
    note: Note;
}

export interface Opened {
    charter: Charter;
    records: OpenedRecord[];
}

function profileOf(layout: Layout, { profile }: Note): Profile {
    const {
        channels = [],
        description = "",
        imageKey,
        name = "",
    } = profile ?? {};
    return {
        name: cleanName(name, MAX_COMMUNITY_NAME),
        description: cleanName(description, MAX_DESCRIPTION),
        image:
            layout.image && imageKey
                ? { hash: layout.image, key: imageKey }
                : null,
        channels: layout.channels.map((channel, index) => ({
            ...channel,
            name: cleanName(channels[index]?.[0] ?? "", MAX_CHANNEL_NAME),
            timer: channels[index]?.[1] ?? null,
        })),
    };
}

function blankCharter(id: string, first: ActionOf<"create">): Charter {
    return {
        id,
        ownerKey: first.ownerKey,
        ownerSalt: first.ownerSalt,
        exchangeKey: first.exchangeKey,
        kemKey: first.kemKey,
        head: LOG_START,
        signedAt: 0,
        name: "",
        description: "",
        image: null,
        channels: [],
        epoch: 0,
        epochs: [],
        eras: [],
        invites: [],
        bans: [],
        repairs: 0,
    };
}

function effectOf(before: Charter, record: OpenedRecord): Partial<Charter> {
    const { action, epoch, epochKey: key, note } = record;
    const { bans, epochs, invites } = before;
    switch (action.type) {
        case "create":
            return {
                ...profileOf(action.layout, note),
                epochs: [{ key, roster: null, invites: [] }],
            };
        case "edit":
            return profileOf(action.layout, note);
        case "erase":
            return {};
        case "invite": {
            const invite = { ...action, key: toHex(action.key) };
            return {
                invites: [...invites, invite],
                epochs: epochs.map((each, index) =>
                    index === epoch
                        ? { ...each, invites: [...each.invites, invite.key] }
                        : each,
                ),
            };
        }
        case "rotate": {
            const open = action.invites.map((invite) => toHex(invite));
            const ban = action.banned && {
                ...(note.banned ?? { chatKey: null, name: "" }),
                key: toHex(action.banned),
                epoch,
                lifted: false,
            };
            return {
                bans: ban ? [...bans, ban] : bans,
                epochs: [
                    ...epochs,
                    { key, roster: action.roster, invites: open },
                ],
                invites: invites.filter((invite) => open.includes(invite.key)),
                repairs: before.repairs + Number(note.repair === true),
            };
        }
        case "unban": {
            const freed = toHex(action.key);
            return {
                bans: bans.map((ban) =>
                    ban.key === freed ? { ...ban, lifted: true } : ban,
                ),
            };
        }
    }
}

function applyRecord(before: Charter, record: OpenedRecord): Charter {
    const { epoch, hash, lastPost, note, seq } = record;
    const charter = { ...before, ...effectOf(before, record) };
    const ownerOnly = charter.channels
        .filter((channel) => channel.ownerOnly)
        .map(({ id }) => id);
    return {
        ...charter,
        epoch,
        head: { seq, hash },
        signedAt: note.signedAt,
        eras: [
            ...before.eras.filter(({ after }) => after.seq < lastPost.seq),
            { after: lastPost, head: hash, epoch, ownerOnly },
        ],
    };
}

/** Records that continue a charter, or start one. Nothing in it is trusted until it has been checked here. */
export class Extension {
    readonly records: ChainedRecord[] = [];
    readonly #yieldToUi: () => Promise<void>;
    #ground: Charter | undefined;
    readonly #scope: Scope;

    constructor(
        scope: Scope,
        ground: Charter | undefined,
        yieldToUi: () => Promise<void>,
    ) {
        this.#yieldToUi = yieldToUi;
        this.#ground = ground;
        this.#scope = scope;
    }

    get epoch(): number {
        return (this.records.at(-1) ?? this.#ground)?.epoch ?? 0;
    }

    /** Undefined until there is a first record. */
    get ground(): Charter | undefined {
        return this.#ground;
    }

    get head(): Cursor {
        return this.records.at(-1) ?? this.#ground?.head ?? LOG_START;
    }

    /** The action that brought in the newest key, if it is among these records. */
    get newKey(): ActionOf<"create" | "rotate"> | undefined {
        return this.records
            .map(({ action }) => action)
            .findLast((action) => "keyCheck" in action);
    }

    /** Each hash covers the signature before it, so the last signature vouches for the whole page. */
    async add(page: SignedRecord[]): Promise<boolean> {
        const { id, primitives } = this.#scope;
        for (const signed of page) {
            const record = tryDecode(controlRecordSchema, signed.body);
            const { epoch, head } = this;
            if (!record || !continuesLog(record, { epoch, head, id }))
                return false;
            if (record.action.type === "create")
                this.#ground = blankCharter(id, record.action);
            const hash = recordHash(primitives, signed);
            this.records.push({ ...record, hash, signed });
            await this.#yieldToUi();
        }
        const last = page.at(-1);
        const owner = this.#ground?.ownerKey;
        if (!last || !owner) return page.length === 0;
        const { body, signature } = last;
        return (
            communityIdOf(primitives, owner) === id &&
            statements.record.verify(primitives, owner, id, body, signature)
        );
    }

    /** Each rotation holds the key before it, so the newest opens them all. Null if one does not open. */
    async open(
        newestKey: null | Uint8Array | undefined,
    ): Promise<null | Opened> {
        const { primitives } = this.#scope;
        const records: OpenedRecord[] = [];
        let epochKey = newestKey;
        for (const record of [...this.records].reverse()) {
            const note = epochKey && openNote(this.#scope, epochKey, record);
            if (!epochKey || !note) return null;
            records.push({ ...record, epochKey, note });
            if ("keyCheck" in record.action) {
                const check = epochKeyCheck(primitives, epochKey);
                if (!equalBytes(check, record.action.keyCheck)) return null;
                epochKey = note.previousKey;
            }
            await this.#yieldToUi();
        }
        let charter = this.#ground;
        if (!charter) return null;
        for (const record of records.reverse()) {
            charter = applyRecord(charter, record);
            await this.#yieldToUi();
        }
        return { charter, records };
    }

    /** For a record that this device has just signed. */
    async withOwn(signed: SignedRecord, epochKey: Uint8Array): Promise<Opened> {
        const opened =
            (await this.add([signed])) && (await this.open(epochKey));
        if (!opened) throw new Error("A new record could not be read back.");
        return opened;
    }
}

export function isSamePlace(a: Cursor, b: Cursor): boolean {
    return a.seq === b.seq && equalBytes(a.hash, b.hash);
}
