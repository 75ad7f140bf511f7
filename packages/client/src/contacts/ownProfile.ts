import { z } from "zod";

import { digest, type Primitives, toHex } from "@ecmw/crypto";
import { ringKeyFor } from "@ecmw/crypto/session";
import { DAY } from "@ecmw/wire";

import type { Chats, History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Self } from "../identity/index.ts";

import { outrank } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";
import { currentPass } from "./pass.ts";
import {
    type Contact,
    contactRecords,
    profileKind,
    relationOf,
} from "./records.ts";

/** The profile that a contact ends up with: of those that our devices sent, the one with the highest clock. */
export const sentProfiles = defineCollection({
    name: "sentProfiles",
    schema: z.object({
        publicKey: z.string(),
        digest: z.string(),
        clock: z.int(),
        /** Missing if a release from before ring keys sent it. */
        hasRingKey: z.literal(true).optional(),
    }),
    resident: true,
    key: ({ publicKey }) => publicKey,
});

/** The clock of the latest profile that a device of each contact has receipted. */
export const receiptedProfiles = defineCollection({
    name: "receiptedProfiles",
    schema: z.object({ publicKey: z.string(), clock: z.int() }),
    resident: true,
    key: ({ publicKey }) => publicKey,
});

function lacksReceipt(tx: Pick<Transaction, "peek">, chatKey: string): boolean {
    return (
        (tx.peek(sentProfiles, chatKey)?.clock ?? 0) >
        (tx.peek(receiptedProfiles, chatKey)?.clock ?? 0)
    );
}

/** What every contact is told alike. */
interface CommonFields {
    name: string;
    pass: string;
}

export interface OwnProfileDeps {
    chats: Chats;
    clock: Clock;
    db: Database;
    /** This person's own name, which contacts are told. */
    displayName: (tx: Transaction) => string;
    history: History;
    primitives: Primitives;
    self: Pick<Self, "accountSecret" | "pass">;
    sync: Sync;
    tasks: Tasks;
    /** The wallet account with this address, or the first one. Null if this device does not have it. */
    walletAccount: (
        address?: string,
    ) => null | { address: string; proof: string };
}

/** Keeps what each contact knows of this person equal to what the devices show, whichever of them changed it. */
export class OwnProfile {
    readonly #deps: OwnProfileDeps;
    /** Contacts whom two devices told different things at the same clock, so that nobody knows which they kept. */
    readonly #tied = new Set<string>();
    #pass: null | Uint8Array = null;
    /** By chat key, in monotonic time. */
    readonly #remindedAt = new Map<string, number>();

    constructor(deps: OwnProfileDeps) {
        this.#deps = deps;
        const { db, sync, tasks } = deps;
        sync.register(sentProfiles, { rank: ({ clock }) => clock });
        sync.register(receiptedProfiles, { rank: ({ clock }) => clock });
        // Only a sync can merge two devices' changes into a profile that neither has sent.
        const job = tasks.job(() => db.transact((tx) => this.sendChanges(tx)));
        sync.on("change", () => {
            if (sync.problem === null) job.wake();
        });
        db.watch(sentProfiles, (changes) => {
            for (const { after, before, key } of changes)
                if (after?.clock === before?.clock) this.#tied.add(key);
        });
        db.watch(contactRecords, () => (this.#pass = null));
    }

    get pass(): Uint8Array {
        const { db, primitives, self } = this.#deps;
        return (this.#pass ??= currentPass(primitives, self, db));
    }

    /** Whether a device of theirs has receipted the present profile, with the ring key in it. */
    hasReached(chatKey: string): boolean {
        const { db } = this.#deps;
        return (
            db.peek(sentProfiles, chatKey)?.hasRingKey === true &&
            !lacksReceipt(db, chatKey)
        );
    }

    noteReceipt(tx: Transaction, publicKey: string, clock: number): void {
        if (clock > (tx.peek(receiptedProfiles, publicKey)?.clock ?? 0))
            tx.put(receiptedProfiles, { publicKey, clock });
    }

    /** For a contact who wrote, and may lack the profile. One that is a day old is no longer on its way to them. */
    async remind(
        tx: Transaction,
        chatKey: string,
        { hasPass }: { hasPass: boolean },
    ): Promise<void> {
        const { clock } = this.#deps;
        const sentAt = tx.peek(sentProfiles, chatKey)?.clock;
        if (
            sentAt === undefined ||
            (hasPass && !lacksReceipt(tx, chatKey)) ||
            Math.abs(clock.now() - sentAt) < DAY ||
            clock.monotonic() - (this.#remindedAt.get(chatKey) ?? -DAY) < DAY
        )
            return;
        this.#remindedAt.set(chatKey, clock.monotonic());
        await this.sendChanges(tx, chatKey);
    }

    /** For a contact with a new device, since the profile may be waiting for one that they have lost. */
    async repeatIfMissed(tx: Transaction, chatKey: string): Promise<void> {
        if (lacksReceipt(tx, chatKey)) await this.sendChanges(tx, chatKey);
    }

    /** Sends the profile to each accepted contact who has another, and in any case to the one who is named. */
    async sendChanges(tx: Transaction, always?: string): Promise<void> {
        const { displayName, primitives, self } = this.#deps;
        const common = {
            name: displayName(tx),
            pass: toHex(currentPass(primitives, self, tx)),
        };
        for (const contact of tx.all(contactRecords)) {
            const { publicKey } = contact;
            if (relationOf(contact) !== "accepted") continue;
            const sent = tx.peek(sentProfiles, publicKey);
            const isCurrent =
                sent?.hasRingKey &&
                sent.digest === this.#digestOf(contact, common);
            if (!isCurrent || publicKey === always || this.#tied.has(publicKey))
                await this.#send(tx, contact, common);
        }
    }

    /** It covers only what is synced, or two devices could correct each other for ever. */
    #digestOf(contact: Contact, { name, pass }: CommonFields): string {
        const wallet = contact.shareAddress && contact.account;
        const fields = JSON.stringify([name, pass, wallet]);
        return toHex(
            digest(this.#deps.primitives, "profile", fields).subarray(0, 8),
        );
    }

    async #send(
        tx: Transaction,
        contact: Contact,
        common: CommonFields,
    ): Promise<void> {
        const { chats, history, primitives, self, walletAccount } = this.#deps;
        const { publicKey } = contact;
        outrank(
            tx,
            history.ensureConversation(tx, publicKey),
            tx.peek(sentProfiles, publicKey),
        );
        await chats.sendControlMessage(tx, publicKey, profileKind, {
            ...common,
            ringKey: toHex(
                ringKeyFor(primitives, self.accountSecret, publicKey),
            ),
            wallet: contact.shareAddress
                ? walletAccount(contact.account)
                : null,
        });
        tx.put(sentProfiles, {
            publicKey,
            digest: this.#digestOf(contact, common),
            clock: history.ensureConversation(tx, publicKey).clock,
            hasRingKey: true,
        });
        tx.afterCommit(() => this.#tied.delete(publicKey));
    }
}
