import { EventEmitter } from "eventemitter3";

import { fromHex, orNull, toHex } from "@ecmw/crypto";
import {
    greetOwner,
    noteSecretOf,
    statements,
    unwrapNoteSecret,
    wrapForJoiner,
} from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import {
    type Approval,
    communityRefusal,
    type Deed,
    JOIN_REQUESTS_PER_PAGE,
    type JoinRequest,
    may,
} from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";

import { randomUuid } from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import { cleanName } from "../../core/names.ts";
import { pacer } from "../../core/tasks/index.ts";
import {
    type JoinQueueSummary,
    type JoinRequestView,
    MAX_NOTE,
} from "../api/views.ts";
import { sealAct } from "../formats/act.ts";
import { openJoinRequest } from "../formats/joinRequest.ts";
import { takesRequestsBy } from "../state/admissions.ts";
import {
    type CommunityState,
    isBanned,
    postRulesOf,
} from "../state/communityState.ts";

const OBSTACLES = {
    banned: "They were removed or suspended from this community.",
    unverified: "This request could not be verified, so it cannot be approved.",
};

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    jobs: CommunityJobs;
    members: VerifiedMembers;
    serverNow: () => number;
    store: CommunityStore;
}

interface OpenedRequest {
    /** Null if the request does not verify. */
    chatKey: null | string;
    key: string;
    name: string;
    note: string;
    request: JoinRequest;
}

/** The people who wait for approval, on the devices of the owner and the moderators. The server keeps the queue. */
export class JoinQueue extends EventEmitter<{ change: [] }> {
    readonly wake: () => void;
    readonly #deps: Deps;
    /** The requests of the last listing, by member key. An approval is for exactly what was shown. */
    #opened = new Map<string, OpenedRequest>();
    #summary: JoinQueueSummary = { count: 0, revision: 0 };

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.wake = deps.jobs.add(() => this.#count());
    }

    get summary(): JoinQueueSummary {
        return this.#isStaff ? this.#summary : { count: 0, revision: 0 };
    }

    get #isStaff(): boolean {
        const { isMember, role } = this.#deps.store;
        return isMember && may(role, "approveJoiners");
    }

    async approve(key: string): Promise<void> {
        const opened = this.#opened.get(key);
        if (!opened) throw communityRefusal("no_join_request");
        await this.#decide((state) => ({
            ...this.#approvalOf(opened, state),
            type: "approve",
            member: key,
        }));
    }

    decline(key: string): Promise<void> {
        return this.#decide(() => ({ type: "decline", member: key }));
    }

    declineAll(): Promise<void> {
        return this.#decide(() => ({ type: "declineAll" }));
    }

    async list(limit: number): Promise<JoinRequestView[]> {
        const { clock, controlLog, members, store } = this.#deps;
        const yieldToUi = pacer(clock);
        const opened = new Map<string, OpenedRequest>();
        let { state } = await controlLog.ensureSynced();
        const noteSecret = this.#noteSecret(state);
        for (let offset = 0; offset < limit; offset += JOIN_REQUESTS_PER_PAGE) {
            const [{ requests }, current] = await controlLog.ask(
                "joinRequests",
                () => ({
                    limit: Math.min(limit - offset, JOIN_REQUESTS_PER_PAGE),
                    offset,
                }),
            );
            state = current;
            for (const { key, ...request } of requests) {
                opened.set(toHex(key), this.#open(noteSecret, key, request));
                await yieldToUi();
            }
            if (requests.length < JOIN_REQUESTS_PER_PAGE) break;
        }
        this.#opened = opened;
        await members.verifyUnknown(store.suspendedKeys());
        return [...opened.values()].map((each) => ({
            member: members.viewOf(each),
            note: each.note,
            obstacle: this.#obstacleTo(each, state),
        }));
    }

    #approvalOf(opened: OpenedRequest, state: CommunityState): Approval {
        const { id, keys, primitives } = this.#deps.credentials;
        const obstacle = this.#obstacleTo(opened, state);
        if (obstacle) throw new InputError(OBSTACLES[obstacle]);
        const { epoch, epochKey } = postRulesOf(state);
        const member = fromHex(opened.key);
        const wrap = orNull(() =>
            wrapForJoiner(
                primitives,
                { community: id, member },
                opened.request,
                epochKey,
            ),
        );
        if (!wrap) throw new InputError(OBSTACLES.unverified);
        const { secret } = keys.signing;
        return {
            signature: statements.admission.sign(primitives, secret, id, {
                epoch,
                member,
            }),
            wrap,
        };
    }

    async #count(): Promise<void> {
        const { controlLog, store } = this.#deps;
        if (!store.isMember) return;
        await controlLog.ensureSynced();
        if (!this.#isStaff) return;
        const [{ total }] = await controlLog.ask("joinRequests", () => ({
            limit: 0,
            offset: 0,
        }));
        if (total === 0 && this.#summary.count === 0) return;
        this.#summary = { count: total, revision: this.#summary.revision + 1 };
        this.emit("change");
    }

    /** A decision is an act that is never queued: an approval is for the epoch in which it is sent. */
    async #decide(deedOf: (state: CommunityState) => Deed): Promise<void> {
        const { controlLog, credentials, serverNow } = this.#deps;
        const actId = randomUuid(credentials.primitives);
        const details = { at: Math.floor(serverNow()) };
        await controlLog.ask("publish", (state) => ({
            posts: [
                sealAct(credentials, postRulesOf(state), actId, {
                    deed: deedOf(state),
                    details,
                }),
            ],
        }));
    }

    /** The owner derives it, and a moderator finds it in the record that appointed them. */
    #noteSecret(state: CommunityState): null | Uint8Array {
        const { credentials, store } = this.#deps;
        const { id, keys, primitives } = credentials;
        if (store.isOwner) return noteSecretOf(primitives, keys);
        const wrap = state.terms.findLast(
            ({ key }) => key === store.ownKey,
        )?.noteSecret;
        if (!wrap) return null;
        const { pairwiseKey } = greetOwner(primitives, id, keys, state);
        return unwrapNoteSecret(primitives, pairwiseKey, wrap);
    }

    #obstacleTo(
        opened: OpenedRequest,
        state: CommunityState,
    ): JoinRequestView["obstacle"] {
        if (
            opened.chatKey === null ||
            !takesRequestsBy(state, toHex(opened.request.invite))
        )
            return "unverified";
        const { members, store } = this.#deps;
        const isSuspended = store
            .suspendedKeys()
            .some(
                (key) =>
                    key === opened.key ||
                    members.get(key)?.chatKey === opened.chatKey,
            );
        return isSuspended ||
            isBanned(this.#deps.credentials, state, opened, state.epoch)
            ? "banned"
            : null;
    }

    #open(
        noteSecret: null | Uint8Array,
        member: Uint8Array,
        request: JoinRequest,
    ): OpenedRequest {
        const key = toHex(member);
        const known = this.#opened.get(key);
        if (
            known?.chatKey &&
            toHex(known.request.signature) === toHex(request.signature)
        )
            return known;
        const content =
            noteSecret &&
            openJoinRequest(
                this.#deps.credentials,
                noteSecret,
                member,
                request,
            );
        return {
            chatKey: content && formatChatKey(content.chatKey),
            key,
            name: cleanName(content?.name ?? ""),
            note: cleanName(content?.note ?? "", MAX_NOTE),
            request,
        };
    }
}
