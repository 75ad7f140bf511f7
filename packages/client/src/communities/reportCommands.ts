import { toHex } from "@ecmw/crypto";
import { HOUR } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Chats, History, MessageRef } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Messenger } from "../direct/index.ts";
import type { CommunityRegistry } from "./registry.ts";

import { messages } from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { purges } from "./acts/records.ts";
import {
    type ActiveMember,
    type ReportedPost,
    type ReportReason,
    reportRecipients,
} from "./api/reports.ts";
import {
    dismissalKind,
    reportKind,
    type ReportSubject,
} from "./reports/records.ts";
import { splitConversationId } from "./state/conversationIds.ts";
import { communityStates } from "./state/records.ts";
import { standingActs } from "./state/standingActs.ts";

interface Deps {
    chats: Chats;
    db: Database;
    history: Pick<History, "compose">;
    messenger: Pick<Messenger, "registerUnlistedKind" | "sendUnlisted">;
    ownKey: string;
    registry: CommunityRegistry;
    tasks: Tasks;
}

function subjectOf(ref: MessageRef): ReportSubject {
    const { conversationId, id, senderKey } = ref;
    return { ...splitConversationId(conversationId), post: { id, senderKey } };
}

/** How trouble reaches the owner and the moderators. Reports are direct messages, so the server sees none of them as such. */
export class Reports {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, messenger, ownKey, registry, tasks } = deps;
        messenger.registerUnlistedKind(reportKind.name);
        chats.onControlMessage(reportKind, (tx, report, { senderKey }) => {
            if (senderKey === ownKey) return true;
            const list = registry.get(report.community)?.reports;
            return list?.receive(tx, report, senderKey) ?? false;
        });
        chats.onControlMessage(dismissalKind, (tx, subject, { senderKey }) => {
            if (senderKey === ownKey)
                registry.get(subject.community)?.reports.dismiss(tx, subject);
        });
        const reviewAll = (): void => {
            for (const { reports } of registry.all) reports.review();
        };
        tasks.repeat(HOUR, () => Promise.resolve().then(reviewAll));
        for (const source of [communityStates, purges, standingActs])
            db.watch<unknown>(source, reviewAll);
        db.watch(messages, (changes) => {
            for (const { after, key } of changes)
                if (after)
                    registry
                        .ofConversation(after.conversationId)
                        ?.reports.messageChanged(key);
        });
    }

    /** Takes a post off the list on this account's devices. The other moderators keep it. */
    dismiss(ref: MessageRef): Promise<void> {
        const { chats, db, ownKey } = this.#deps;
        return db.transact((tx) =>
            chats.sendControlMessage(tx, ownKey, dismissalKind, subjectOf(ref)),
        );
    }

    async list(id: string): Promise<ReportedPost[]> {
        return this.#deps.registry.require(id).reports.list();
    }

    /** Who has posted the most today, whether or not it opens. It needs the server. */
    async mostActive(id: string): Promise<ActiveMember[]> {
        const { controlLog, members } = this.#deps.registry.require(id);
        const [answer] = await controlLog.ask("mostActive", () => ({}));
        const counts = answer.map(({ bytes, key }) => ({
            bytes,
            key: toHex(key),
        }));
        await members.verifyUnknown(counts.map(({ key }) => key));
        return counts.map(({ bytes, key }) => ({
            bytes,
            member: members.viewOf(
                members.get(key) ?? { chatKey: null, key, name: "" },
            ),
        }));
    }

    /** Resolves once the report is queued, online or not. */
    async send(ref: MessageRef, reason: ReportReason): Promise<void> {
        const { history, messenger, registry } = this.#deps;
        const subject = subjectOf(ref);
        const { members, store } = registry.require(subject.community);
        if (!store.isMember) throw communityRefusal("not_member");
        await members.load();
        const author = members.bySenderKey(ref.senderKey);
        const staff = members.staff.map((each) => members.viewOf(each));
        const recipients = author ? reportRecipients(staff, author) : [];
        if (recipients.length === 0)
            throw new InputError("There is nobody to report this post to.");
        const fields = reportKind.write({
            ...subject,
            member: store.ownKey,
            reason,
        });
        await store.transact((tx) => {
            for (const { chatKey } of recipients)
                messenger.sendUnlisted(
                    tx,
                    chatKey,
                    history.compose(tx, chatKey, { ...fields, body: null }),
                );
        });
    }
}
