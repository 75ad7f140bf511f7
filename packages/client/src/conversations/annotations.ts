import { z } from "zod";

import { registerOnce } from "@ecmw/wire";

import type { Database } from "../core/database/index.ts";
import type { Changes } from "./changes.ts";
import type { Chats } from "./chats.ts";
import type { History } from "./history.ts";

import { InputError } from "../core/errors.ts";
import { type Target, targetSchema } from "./extras.ts";
import { defineKind, type Kind } from "./kind.ts";
import { outrank } from "./logicalClock.ts";
import {
    annotationsOf,
    isMessageField,
    type Message,
    messageKey,
    type MessageRef,
    messages,
} from "./records.ts";

/** What one person has attached to a message. */
type Annotation<Value> = Value & {
    clock: number;
    /** Where it stands in its channel's log. It has none before it is sent, or if release 0.1.0 stored it. */
    place?: number | undefined;
    senderKey: string;
};

/** Something that people attach to a message, such as a reaction. Each person has one, and their latest counts. */
export interface AnnotationKind<Value extends object> {
    /** The stored message's field that lists them. */
    field: string;
    /** If given, each person's first so many are all kept, in the log's order, and any later one is ignored. */
    keepsFirst: number | undefined;
    kind: Kind<Value & { to: Target }>;
    /** Those on a message, without any whose value this release cannot read. */
    on(message: Message): Annotation<Value>[];
    schema: z.ZodType<Value>;
}

const fields = new Map<string, string>();

/** The kind's name and the field's name are stored, so neither can change once released. */
export function defineAnnotation<Value extends object>({
    field,
    keepsFirst,
    name,
    schema,
}: {
    field: string;
    keepsFirst?: number;
    name: string;
    schema: z.ZodType<Value>;
}): AnnotationKind<Value> {
    if (isMessageField(field))
        throw new Error(`A message has a field "${field}" of its own.`);
    registerOnce(fields, field, name);
    return {
        field,
        keepsFirst,
        kind: defineKind(name, z.object({ to: targetSchema }).and(schema)),
        on: (message) =>
            (annotationsOf(message)[field] ?? []).flatMap(
                ({ clock, place, senderKey, ...stored }) => {
                    const value = schema.safeParse(stored).data;
                    return value
                        ? [
                              {
                                  ...value,
                                  clock,
                                  ...(place && { place }),
                                  senderKey,
                              },
                          ]
                        : [];
                },
            ),
        schema,
    };
}

interface Deps {
    changes: Changes;
    chats: Chats;
    db: Database;
    history: History;
    ownKey: string;
}

/** Two with one clock are ranked by their values, so that every reader keeps the same one. */
function outranks(a: Annotation<object>, b: Annotation<object>): boolean {
    const valueOf = ({ clock, place, senderKey, ...value }: typeof a): string =>
        JSON.stringify(value);
    return a.clock === b.clock ? valueOf(a) > valueOf(b) : a.clock > b.clock;
}

/** One that waits to be sent comes last, until its own post or a newer one replaces it. */
function withKept(
    all: Annotation<object>[],
    latest: Annotation<object>,
    count: number,
): Annotation<object>[] {
    const rank = ({ place }: Annotation<object>): number =>
        place ?? Number.MAX_SAFE_INTEGER;
    const stays = ({ clock, place }: Annotation<object>): boolean =>
        place === undefined
            ? latest.place !== undefined && clock > latest.clock
            : place !== latest.place;
    const others: Annotation<object>[] = [];
    const theirs = [latest];
    for (const one of all) {
        if (one.senderKey !== latest.senderKey) others.push(one);
        else if (stays(one)) theirs.push(one);
    }
    return others.concat(
        theirs.sort((a, b) => rank(a) - rank(b)).slice(0, count),
    );
}

/**
 * Each person's latest. Their own clock decides, since a restored server gives out places again.
 * Of two with one clock, it is the one listed later.
 */
export function latestOfEach<One extends { clock: number; senderKey: string }>(
    all: One[],
): Map<string, One> {
    const latest = new Map<string, One>();
    for (const one of all)
        if (one.clock >= (latest.get(one.senderKey)?.clock ?? -Infinity))
            latest.set(one.senderKey, one);
    return latest;
}

/** Sends and applies annotations of every kind. They give the same result in any order of arrival. */
export class Annotations {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    register<Value extends object>(annotation: AnnotationKind<Value>): void {
        const { changes, history } = this.#deps;
        const { field, keepsFirst } = annotation;
        changes.register(annotation.kind, {
            messageOf: ({ to }) => to,
            apply(tx, { to, ...value }, { content, place, senderKey }, ref) {
                const latest = {
                    senderKey,
                    ...value,
                    clock: content.clock,
                    ...(place && { place }),
                };
                const annotate = (message: Message): Message => {
                    const all = annotationsOf(message)[field] ?? [];
                    if (keepsFirst)
                        return {
                            ...message,
                            [field]: withKept(all, latest, keepsFirst),
                        };
                    const earlier = all.find(
                        (one) => one.senderKey === senderKey,
                    );
                    if (earlier && outranks(earlier, latest)) return message;
                    const others = all.filter((one) => one !== earlier);
                    return {
                        ...message,
                        [field]: [...others, latest],
                    };
                };
                return history.amend(tx, ref, annotate, senderKey);
            },
        });
    }

    /** Replaces this person's annotation of that kind on the message. A function gets the one that it replaces, which may be newer than a screen shows. */
    set<Value extends object>(
        ref: MessageRef,
        { field, keepsFirst = Infinity, kind, schema }: AnnotationKind<Value>,
        value: ((own: Value | undefined) => Value) | Value,
    ): Promise<void> {
        const { chats, db, history, ownKey } = this.#deps;
        const { conversationId, id, senderKey } = ref;
        return db.transact(async (tx) => {
            const message = await tx.get(messages, messageKey(ref));
            const all = (message && annotationsOf(message)[field]) ?? [];
            const sent = all.filter((one) => one.senderKey === ownKey);
            if (sent.filter(({ place }) => place).length >= keepsFirst)
                throw new InputError("This cannot be changed any more.");
            const own = latestOfEach(sent).get(ownKey);
            const { data, error } = schema.safeParse(
                typeof value === "function"
                    ? value(schema.safeParse(own).data)
                    : value,
            );
            if (error) throw new InputError(error.issues[0]?.message);
            if (own)
                outrank(
                    tx,
                    history.ensureConversation(tx, conversationId),
                    own,
                );
            const to = { id, senderKey };
            return chats.sendControlMessage(tx, conversationId, kind, {
                to,
                ...data,
            });
        });
    }
}
