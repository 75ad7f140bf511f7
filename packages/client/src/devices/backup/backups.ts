import { EventEmitter } from "eventemitter3";

import { type Primitives, release } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";

import type { Communities } from "../../communities/index.ts";
import type { History } from "../../conversations/index.ts";
import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Vault } from "../../core/vault/index.ts";

import { ONLY } from "../../core/database/index.ts";
import {
    InputError,
    LockedError,
    StorageFullError,
} from "../../core/errors.ts";
import { pacer } from "../../core/tasks/index.ts";
import { exportParts } from "./backupExport.ts";
import { BackupImporter, checkPart, parsePart } from "./backupImport.ts";
import {
    BackupFileError,
    beginFile,
    type FileReader,
    type FileWriter,
    readParts,
} from "./file.ts";
import {
    type BackupAction,
    type BackupOutcome,
    type BackupStatus,
    backupStatus,
    type PartOf,
    releaseFiles,
} from "./records.ts";

const PROGRESS_STEP = 0.01;
const INTERRUPTED = "The app was locked or closed before it finished.";

export interface BackupProgress {
    fraction: number;
    /** An import checks the whole file, then asks the server what was deleted since, and only then merges. */
    stage: "checking" | "merging" | "saving" | "syncing";
}

export interface BackupState extends BackupStatus {
    progress: BackupProgress | null;
}

/** Awaited between parts. It reports progress, yields to the screen, and throws after Cancel or a lock. */
type Checkpoint = (progress: BackupProgress) => Promise<void>;

interface Deps {
    accountSecret: Uint8Array;
    clock: Clock;
    communities: Pick<Communities, "catchUp" | "isInChannel">;
    db: Database;
    history: History;
    ownKey: string;
    primitives: Primitives;
    sync: Sync;
    tasks: Tasks;
    vault: Pick<Vault, "verifyPasscode">;
}

/** Saves the history to a file that the person keeps, and imports one. The work goes on in the background, one file at a time. */
export class Backups extends EventEmitter<{ change: [] }> {
    readonly #deps: Deps;
    #isCancelled = false;
    #progress: BackupProgress | null = null;
    #status: BackupStatus;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.#status = deps.db.peek(backupStatus, ONLY) ?? {
            lastMadeAt: null,
            outcome: null,
        };
    }

    get state(): BackupState {
        const progress = this.#progress;
        const { lastMadeAt, outcome } = this.#status;
        return { lastMadeAt, outcome: progress ? null : outcome, progress };
    }

    cancel(): void {
        this.#isCancelled = true;
    }

    async dismiss(): Promise<void> {
        if (!this.#progress) await this.#record({ outcome: null });
    }

    /** Starts an import, which closes the file when it ends. */
    import(file: FileReader): void {
        this.#start(
            "import",
            (checkpoint) => this.#import(file, checkpoint),
            () => file.close(),
        );
    }

    /** Resolves once the save has started, or `createFile` has given null because the person chose no place. */
    async save(
        passcode: string,
        createFile: () => Promise<FileWriter | null>,
    ): Promise<void> {
        await this.#deps.vault.verifyPasscode(passcode);
        const file = await createFile();
        if (!file) return;
        let isWhole = false;
        const save = async (checkpoint: Checkpoint): Promise<void> => {
            const lastMadeAt = this.#deps.clock.now();
            await this.#write(file, checkpoint);
            isWhole = true;
            const outcome = { type: "saved", name: file.name } as const;
            await this.#record({ lastMadeAt, outcome });
        };
        this.#start("save", save, () => (isWhole ? undefined : file.abort()));
    }

    /** Reads the whole file, and changes nothing. */
    async #check(
        file: FileReader,
        checkpoint: Checkpoint,
    ): Promise<PartOf<"manifest">> {
        let manifest: PartOf<"manifest"> | undefined;
        for await (const { fraction, part } of readParts(this.#deps, file)) {
            const parsed = parsePart(part);
            checkPart(parsed);
            releaseFiles(parsed);
            if (parsed.type === "manifest") manifest = parsed;
            await checkpoint({ fraction, stage: "checking" });
        }
        if (!manifest) throw new BackupFileError("damaged");
        return manifest;
    }

    async #import(file: FileReader, checkpoint: Checkpoint): Promise<void> {
        const { clock, communities, db, history, ownKey } = this.#deps;
        const manifest = await this.#check(file, checkpoint);
        await this.#learnDeletions(manifest, checkpoint);
        await checkpoint({ fraction: 0, stage: "merging" });
        await this.#markUnfinished("import");
        const isInChannel = (id: string): boolean =>
            communities.isInChannel(id);
        const importer = new BackupImporter(
            { clock, history, isInChannel, ownKey },
            manifest,
        );
        for await (const { fraction, part } of readParts(this.#deps, file)) {
            await checkpoint({ fraction, stage: "merging" });
            const parsed = parsePart(part);
            await db.transact((tx) => importer.merge(tx, parsed));
            releaseFiles(parsed);
        }
        const { added, leftOut } = importer;
        await this.#record({
            lastMadeAt: Math.max(manifest.madeAt, this.#status.lastMadeAt ?? 0),
            outcome: { type: "imported", added, leftOut },
        });
    }

    /** A restored device knows nothing yet of its contacts, its communities, or what was deleted in them. */
    async #learnDeletions(
        { channels }: PartOf<"manifest">,
        checkpoint: Checkpoint,
    ): Promise<void> {
        const { communities, sync } = this.#deps;
        await checkpoint({ fraction: 0, stage: "syncing" });
        await sync.now().catch((error: unknown) => {
            if (sync.lastSyncAt() !== null) return;
            throw new InputError(
                `This device has to reach the server once before an import. ${(error as Error).message}`,
            );
        });
        for (const [index, id] of channels.entries()) {
            const fraction = index / channels.length;
            do await checkpoint({ fraction, stage: "syncing" });
            while (await communities.catchUp(id));
        }
    }

    /** What the next unlock shows, unless the work ends first. */
    #markUnfinished(action: BackupAction): Promise<void> {
        return this.#record({
            outcome: { type: "unfinished", action, reason: INTERRUPTED },
        });
    }

    /** A phone that is full can still save a backup elsewhere, and then knows of it until the lock. */
    async #record(change: Partial<BackupStatus>): Promise<void> {
        const status = (this.#status = { ...this.#status, ...change });
        this.emit("change");
        await this.#deps.db
            .transact((tx) => tx.put(backupStatus, status))
            .catch((error: unknown) => {
                if (!(error instanceof StorageFullError)) throw error;
            });
    }

    #show(progress: BackupProgress | null): void {
        this.#progress = progress;
        this.emit("change");
    }

    #start(
        action: BackupAction,
        work: (checkpoint: Checkpoint) => Promise<void>,
        finish: () => Promise<void> | void,
    ): void {
        const { clock, tasks } = this.#deps;
        if (this.#progress) {
            tasks.run(finish);
            throw new InputError("Another backup or import is running.");
        }
        const yieldToUi = pacer(clock);
        const checkpoint: Checkpoint = async (progress) => {
            await yieldToUi();
            if (tasks.stopped) throw new LockedError();
            if (this.#isCancelled) throw new Error("You cancelled it.");
            const { fraction = 0, stage } = this.#progress ?? {};
            if (
                progress.stage !== stage ||
                progress.fraction >= fraction + PROGRESS_STEP
            )
                this.#show(progress);
        };
        this.#isCancelled = false;
        this.#show({
            fraction: 0,
            stage: action === "save" ? "saving" : "checking",
        });
        tasks.run(async () => {
            try {
                await work(checkpoint);
            } catch (error) {
                if (!tasks.stopped) await this.#fail(action, error as Error);
            } finally {
                tasks.run(finish);
                this.#show(null);
            }
        });
    }

    async #fail(action: BackupAction, { message }: Error): Promise<void> {
        const isRefused =
            action === "import" && this.#progress?.stage !== "merging";
        const outcome: BackupOutcome = isRefused
            ? { type: "refused", reason: message }
            : { type: "unfinished", action, reason: message };
        if (isRefused) this.#status = { ...this.#status, outcome };
        else await this.#record({ outcome });
    }

    async #write(file: FileWriter, checkpoint: Checkpoint): Promise<void> {
        await this.#markUnfinished("save");
        const writePart = await beginFile(this.#deps, file);
        for await (const { fraction, isLast, part } of exportParts(
            this.#deps,
        )) {
            await checkpoint({ fraction, stage: "saving" });
            const encoded = encode(part);
            await writePart(encoded, isLast);
            release(encoded);
            releaseFiles(part);
        }
        await file.close();
    }
}
