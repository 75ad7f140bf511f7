import { mutex, SECOND } from "@ecmw/wire";

import type { Job, Tasks } from "../core/tasks/index.ts";
import type { Messenger } from "../direct/index.ts";

import {
    channelLevels,
    communityStates,
    lacksNews,
    memberships,
    postLogProgress,
    verifiedMembers,
} from "../communities/index.ts";
import {
    contactRecords,
    receiptedProfiles,
    sentProfiles,
} from "../contacts/index.ts";
import { muteRecords } from "../conversations/index.ts";
import { type DoorbellStore, noteEnvelope } from "../core/push/index.ts";
import { peerSessions, type PeerSessions } from "../direct/index.ts";
import { sharedSettings, sharedSettingsIn } from "../settings/index.ts";
import { type DoorbellKeyDeps, DoorbellKeyMaker } from "./doorbellKeys.ts";

/** The first change is saved at once. A run of them must not cost a write each. */
const SAVE_EVERY = SECOND;

interface Deps extends DoorbellKeyDeps {
    inbox: Messenger["inbox"];
    store: DoorbellStore;
    tasks: Tasks;
}

function sessionIdsOf(peer: PeerSessions | undefined): string | undefined {
    return peer?.sessions
        .map(({ session }) => session.id)
        .sort()
        .join();
}

/** Keeps the doorbell's records current while the app is unlocked, since it can be killed at any time. */
export class DoorbellKeeper {
    readonly #deps: Deps;
    #areKeysStale = true;
    #isClosed = false;
    readonly #job: Job;
    readonly #maker: DoorbellKeyMaker;
    /** The communities whose log this app has read further. */
    readonly #moved = new Set<string>();
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, inbox, store, tasks } = deps;
        this.#maker = new DoorbellKeyMaker(deps);
        this.#job = tasks.job(async () => {
            await this.save();
            await new Promise<void>((resolve) =>
                tasks.after(SAVE_EVERY, resolve),
            );
        });
        this.#job.wake();
        this.#watchKeys();
        db.watch(postLogProgress, (changes) => {
            for (const { key } of changes) this.#moved.add(key);
            this.#job.wake();
        });
        inbox.onContent((envelopeId) => {
            noteEnvelope(store.heard, envelopeId);
            this.#job.wake();
        });
        inbox.afterMail((tx) =>
            tx.afterCommit(() => {
                store.heard.mail.rung = [];
                this.#job.wake();
            }),
        );
    }

    /** Saves what the last transactions changed. A failure must not keep the app from locking. */
    async close(): Promise<void> {
        await this.#deps.db
            .transact(() => undefined)
            .then(() => this.save())
            .catch(() => undefined);
        this.#isClosed = true;
    }

    /** Call it before the app may be suspended. */
    save(): Promise<void> {
        const { db, store } = this.#deps;
        return this.#mutex(async () => {
            if (this.#isClosed) return;
            if (this.#areKeysStale) {
                this.#areKeysStale = false;
                try {
                    await (sharedSettingsIn(db).notifications
                        ? store.saveKeys(await this.#maker.make())
                        : store.clear());
                } catch (error) {
                    this.#areKeysStale = true;
                    throw error;
                }
            }
            this.#noteProgress();
            await store.saveHeard();
        });
    }

    /** The doorbell may be ahead of this app, until the app has read the log to its end. */
    #noteProgress(): void {
        const { db, store } = this.#deps;
        const { heard, keys } = store;
        heard.communities = (keys?.communities ?? []).flatMap(({ id }) => {
            const known = heard.communities.find((each) => each.id === id);
            const progress = db.peek(postLogProgress, id);
            if (!progress) return known ?? [];
            const after = progress.newest.seq;
            const isCurrent =
                known &&
                !lacksNews(progress) &&
                (after >= known.after || this.#moved.has(id));
            return !known || isCurrent ? { id, after, rung: [] } : known;
        });
        this.#moved.clear();
    }

    #watchKeys(): void {
        const { contacts, db } = this.#deps;
        const renew = (): void => {
            this.#areKeysStale = true;
            this.#job.wake();
        };
        for (const source of [
            channelLevels,
            communityStates,
            contactRecords,
            memberships,
            muteRecords,
            receiptedProfiles,
            sentProfiles,
            sharedSettings,
        ])
            db.watch<unknown>(source, renew);
        db.watch(peerSessions, (changes) => {
            const hasNewTagKeys = changes.some(
                ({ after, before }) =>
                    after &&
                    db.peek(contactRecords, after.chatKey) &&
                    !contacts.ownProfile.hasReached(after.chatKey) &&
                    sessionIdsOf(after) !== sessionIdsOf(before),
            );
            if (hasNewTagKeys) renew();
        });
        db.watch(verifiedMembers, (changes) => {
            if (
                changes.some(
                    ({ after }) =>
                        db.peek(contactRecords, after?.chatKey ?? "")?.blocked,
                )
            )
                renew();
        });
    }
}
