import { EventEmitter } from "eventemitter3";

import { DAY } from "@ecmw/wire";
import { may, POST_DAYS } from "@ecmw/wire/communities";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { ReportedPost } from "../api/reports.ts";
import type { CommunityDetail } from "../api/views.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";

import {
    type Message,
    messageKey,
    messages,
    RETRACTED_KIND,
} from "../../conversations/index.ts";
import { purgeKey, purges } from "../acts/records.ts";
import {
    postOf,
    type Report,
    reportKey,
    reports,
    type ReportSubject,
    type SentReport,
} from "./records.ts";

/** How many may wait in one community: from one sender, from senders who are not yet known as members, and in all. */
export const MOST_REPORTS = { each: 20, unknown: 200, all: 1000 };

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    db: Database;
    jobs: CommunityJobs;
    members: VerifiedMembers;
    store: CommunityStore;
    tasks: Tasks;
}

const postKeyOf = (subject: ReportSubject): string =>
    messageKey(postOf(subject));

/** The reports that have reached this device about one community. */
export class ReportList extends EventEmitter<{ change: [] }> {
    /** Drops the reports that no longer stand. It needs no network. */
    readonly review: () => void;
    readonly #check: () => void;
    readonly #deps: Deps;
    #postKeys = new Set<string>();
    #revision = 0;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.#check = deps.jobs.add(() => this.#checkSenders());
        this.review = deps.tasks.job(() => this.#review()).wake;
        this.review();
    }

    get summary(): CommunityDetail["reports"] {
        const count = new Set(this.#open.map(postKeyOf)).size;
        return { count, revision: this.#revision };
    }

    get #mayRead(): boolean {
        return may(this.#deps.store.role, "readReports");
    }

    get #open(): Report[] {
        return this.#all().filter(
            ({ state }) => this.#mayRead && state === "open",
        );
    }

    dismiss(tx: Transaction, subject: ReportSubject): void {
        for (const report of this.#all(tx))
            if (postKeyOf(report) === postKeyOf(subject))
                tx.put(reports, { ...report, state: "dismissed" });
        tx.afterCommit(this.review);
    }

    /** The most reported first, and then the newest. */
    async list(): Promise<ReportedPost[]> {
        const { db, members, store } = this.#deps;
        await members.load();
        const byPost = new Map<string, ReportedPost>();
        const open = this.#open.sort((a, b) => b.receivedAt - a.receivedAt);
        const found = await db.getMany(messages, open.map(postKeyOf));
        const stored = new Map(found.map((each) => [messageKey(each), each]));
        for (const report of open) {
            const key = postKeyOf(report);
            const known = stored.get(key);
            const by = members.get(report.member);
            if (!by || !this.#stands(db, report, known)) continue;
            const message = known?.deleted ? undefined : known;
            const author = message && members.bySenderKey(message.senderKey);
            const post = byPost.get(key) ?? {
                author: author && members.viewOf(author),
                channelName:
                    store.state?.channels.find(
                        ({ id }) => id === report.channel,
                    )?.name ?? "",
                message,
                ref: postOf(report),
                reports: [],
            };
            post.reports.push({
                by: members.viewOf(by),
                reason: report.reason,
            });
            byPost.set(key, post);
        }
        return [...byPost.values()].sort(
            (a, b) => b.reports.length - a.reports.length,
        );
    }

    messageChanged(key: string): void {
        if (this.#postKeys.has(key)) this.review();
    }

    /** Returns false to refuse it. It shows once it is checked, since mail can come before the news of an appointment or a join. */
    async receive(
        tx: Transaction,
        sent: SentReport,
        chatKey: string,
    ): Promise<boolean> {
        const { clock, members, store } = this.#deps;
        if (!store.isMember || store.isGroup) return false;
        if (tx.peek(reports, reportKey({ ...sent, chatKey }))) return true;
        await members.load();
        const report: Report = {
            ...sent,
            chatKey,
            receivedAt: clock.now(),
            state: "unchecked",
        };
        const waiting = this.#all(tx).filter(
            ({ state }) => state !== "dismissed",
        );
        const theirs = waiting.filter((each) => each.chatKey === chatKey);
        const unknown = waiting.filter((each) => !this.#isFromMember(each));
        if (
            theirs.length >= MOST_REPORTS.each ||
            waiting.length >= MOST_REPORTS.all ||
            (unknown.length >= MOST_REPORTS.unknown &&
                !this.#isFromMember(report))
        )
            return false;
        tx.put(reports, report);
        tx.afterCommit(this.#check);
        return true;
    }

    #all(records: Pick<Transaction, "all"> = this.#deps.db): Report[] {
        const { id } = this.#deps.store;
        return records.all(reports).filter(({ community }) => community === id);
    }

    async #checkSenders(): Promise<void> {
        const { controlLog, members, store } = this.#deps;
        const due = this.#all().filter(({ state }) => state === "unchecked");
        if (due.length === 0 || !store.isMember) return;
        await controlLog.ensureSynced();
        await members.load();
        if (this.#mayRead)
            await members.verify(due.map(({ member }) => member));
        await store.transact(async (tx) => {
            for (const key of due.map(reportKey)) {
                const report = tx.peek(reports, key);
                if (report?.state !== "unchecked") continue;
                const post = await tx.get(messages, postKeyOf(report));
                if (
                    this.#isFromMember(report) &&
                    !members.get(report.member)?.hasLeft &&
                    this.#stands(tx, report, post)
                )
                    tx.put(reports, { ...report, state: "open" });
                else tx.delete(reports, key);
            }
        });
        this.review();
    }

    #isFromMember({ chatKey, member }: Report): boolean {
        return this.#deps.members.get(member)?.chatKey === chatKey;
    }

    async #review(): Promise<void> {
        const { members, store } = this.#deps;
        if (store.isGone || this.#all().length + this.#postKeys.size === 0)
            return;
        await members.load();
        await store.transact(async (tx) => {
            const all = this.#all(tx);
            const checked = all.filter(({ state }) => state !== "unchecked");
            this.#postKeys = new Set(all.map(postKeyOf));
            await tx.load(messages, [...this.#postKeys]);
            for (const report of checked) {
                const post = tx.loaded(messages, postKeyOf(report));
                if (!this.#stands(tx, report, post))
                    tx.delete(reports, reportKey(report));
            }
        });
        this.#revision++;
        this.emit("change");
    }

    #stands(
        records: Pick<Transaction, "peek">,
        { channel, community, member, post, receivedAt }: Report,
        message: Message | undefined,
    ): boolean {
        const { clock, members, store } = this.#deps;
        const reporter = members.get(member);
        const status = reporter && members.viewOf(reporter).status;
        const author = members.bySenderKey(post.senderKey)?.key ?? "";
        // A purged post that was never fetched leaves nothing behind.
        const isDeleted =
            message?.kind === RETRACTED_KIND ||
            (message && !message.awaited
                ? message.deleted
                : !!records.peek(
                      purges,
                      purgeKey({ community, member: author }),
                  ));
        return (
            this.#mayRead &&
            !isDeleted &&
            (status === "member" || status === "left") &&
            !!store.state?.channels.some(({ id }) => id === channel) &&
            clock.now() < receivedAt + POST_DAYS * DAY
        );
    }
}
