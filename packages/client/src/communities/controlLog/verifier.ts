import { equalBytes } from "@ecmw/crypto";
import {
    communityIdOf,
    epochKeyCheck,
    type MemberKeys,
    recordHash,
    statements,
} from "@ecmw/crypto/communities";
import { tryDecode } from "@ecmw/wire";
import {
    type ActionOf,
    continuesLog,
    controlRecordSchema,
    type Cursor,
    LOG_START,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { CommunityScope } from "../formats/sealing.ts";
import type { CommunityState } from "../state/communityState.ts";

import { openBans } from "../formats/bans.ts";
import { openPrivatePart } from "../formats/controlRecord.ts";
import { ServerProblem } from "../transport/refusals.ts";
import {
    applyRecord,
    type ChainedRecord,
    emptyState,
    type OpenedRecord,
} from "./applyRecord.ts";

/** The owner's keys also open the names of those who were removed. */
type Scope = CommunityScope & { keys?: MemberKeys };

/** Verified records, and the state that they lead to. */
export interface VerifiedRecords {
    state: CommunityState;
    records: OpenedRecord[];
}

/** Verifies records that continue the log of a known state, or start a log. Call `add` for each page, and then `open`. */
export class ControlLogVerifier {
    readonly records: ChainedRecord[] = [];
    readonly #yieldToUi: () => Promise<void>;
    #base: CommunityState | undefined;
    readonly #scope: Scope;

    constructor(
        scope: Scope,
        base: CommunityState | undefined,
        yieldToUi: () => Promise<void>,
    ) {
        this.#yieldToUi = yieldToUi;
        this.#base = base;
        this.#scope = scope;
    }

    get epoch(): number {
        return (this.records.at(-1) ?? this.#base)?.epoch ?? 0;
    }

    /** The state that the records continue. Undefined for a new log, until its first record is added. */
    get base(): CommunityState | undefined {
        return this.#base;
    }

    get head(): Cursor {
        return this.records.at(-1) ?? this.#base?.head ?? LOG_START;
    }

    /** The action that started the newest epoch, if it is among these records. */
    get newestEpochStart(): ActionOf<"create" | "rotate"> | undefined {
        return this.records
            .map(({ action }) => action)
            .findLast((action) => "keyCheck" in action);
    }

    /**
     * Returns whether the page continues the chain and is signed by the owner. Each record holds the hash
     * of the one before, with its signature, so verifying the last signature covers the whole page.
     */
    async add(page: SignedRecord[]): Promise<boolean> {
        const { id, primitives } = this.#scope;
        for (const signed of page) {
            const record = tryDecode(controlRecordSchema, signed.body);
            const { epoch, head } = this;
            if (!record && this.#isOwners(signed))
                throw new ServerProblem("outdated");
            if (!record || !continuesLog(record, { epoch, head, id }))
                return false;
            if (record.action.type === "create")
                this.#base = emptyState(id, record.action);
            const hash = recordHash(primitives, signed);
            this.records.push({ ...record, hash, signed });
            await this.#yieldToUi();
        }
        const last = page.at(-1);
        return !last || this.#isOwners(last);
    }

    /** Decrypts and applies the records, or returns null. Each rotation holds the previous key, so the newest key opens them all. */
    async open(
        newestKey: null | Uint8Array | undefined,
    ): Promise<null | VerifiedRecords> {
        const { primitives } = this.#scope;
        const records: OpenedRecord[] = [];
        let epochKey = newestKey;
        for (const record of [...this.records].reverse()) {
            const privatePart =
                epochKey && openPrivatePart(this.#scope, epochKey, record);
            if (!epochKey || !privatePart) return null;
            records.push({
                ...record,
                epochKey,
                privatePart: openBans(this.#scope, record.epoch, privatePart),
            });
            if ("keyCheck" in record.action) {
                const check = epochKeyCheck(primitives, epochKey);
                if (!equalBytes(check, record.action.keyCheck)) return null;
                epochKey = privatePart.previousKey;
            }
            await this.#yieldToUi();
        }
        let state = this.#base;
        if (!state) return null;
        for (const record of records.reverse()) {
            state = applyRecord(state, record);
            await this.#yieldToUi();
        }
        return { state, records };
    }

    /** Adds and opens a record that this device has just signed. */
    async openOwn(
        signed: SignedRecord,
        epochKey: Uint8Array,
    ): Promise<VerifiedRecords> {
        const opened =
            (await this.add([signed])) && (await this.open(epochKey));
        if (!opened) throw new Error("A new record could not be read back.");
        return opened;
    }

    #isOwners({ body, signature }: SignedRecord): boolean {
        const { id, primitives } = this.#scope;
        const owner = this.#base?.ownerKey;
        return (
            owner !== undefined &&
            communityIdOf(primitives, owner) === id &&
            statements.record.verify(primitives, owner, id, body, signature)
        );
    }
}
