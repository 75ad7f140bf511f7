import { fromHex, toHex } from "@ecmw/crypto";
import { noteSecretOf, wrapNoteSecret } from "@ecmw/crypto/communities";
import { MINUTE, mutex } from "@ecmw/wire";
import {
    type Action,
    changeCommunity,
    communityRefusal,
    type RecordSubmission,
    removeMember,
} from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { StandingSync } from "../acts/standingSync.ts";
import type { ControlLogSync, SyncPoint } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { OpenInvites } from "../invites/openInvites.ts";
import type { RosterRow } from "../members/records.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { ImageCache } from "../transport/images.ts";
import type { OwnerCommand } from "../writes/requests.ts";
import type { RecordPlanner, RotationPlan, SameEpochPlan } from "./planner.ts";
import type { RekeyRecipients } from "./rekeyRecipients.ts";

import { InputError } from "../../core/errors.ts";
import { pacer } from "../../core/tasks/index.ts";
import { compareAndSwap } from "../../core/transport/index.ts";
import { ControlLogVerifier } from "../controlLog/verifier.ts";
import { sealBans } from "../formats/bans.ts";
import { newEpochKey, signRecord } from "../formats/controlRecord.ts";
import { postRulesOf } from "../state/communityState.ts";
import { moderatorsOf } from "../state/roles.ts";
import { actsToAdopt, bansDue } from "./adoption.ts";

const LOST_RACE = {
    attempts: 5,
    codes: ["community_moved", "roster_differs"],
    exhausted: (): Error => communityRefusal("community_busy"),
};

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    anonymous: AnonymousSocket;
    image: ImageCache;
    invites: OpenInvites;
    members: VerifiedMembers;
    planner: RecordPlanner;
    rekeyRecipients: RekeyRecipients;
    standing: StandingSync;
    store: CommunityStore;
}

/** A record's contents, and what is sent with it. */
interface UnsignedRecord extends SameEpochPlan {
    epochKey: Uint8Array;
    recipients?: RosterRow[];
    rotation: RecordSubmission["rotation"];
}

/** Turns the owner's commands into signed control records, and appends them to the server's log. */
export class ControlLogWriter {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** The server accepts a record only if it names the newest record and the newest post. After a lost race it is built again. */
    execute(command: OwnerCommand): Promise<void> {
        return this.#mutex(() =>
            compareAndSwap(LOST_RACE, (isRetry) =>
                this.#attempt(command, { holdFirst: isRetry }),
            ),
        );
    }

    /** A hold makes the server pause posts, joins and card changes, so that the record can land in a busy community. */
    async #attempt(
        command: OwnerCommand,
        { holdFirst }: { holdFirst: boolean },
    ): Promise<void> {
        const { controlLog, planner } = this.#deps;
        controlLog.markStale();
        const syncPoint = await controlLog.ensureSynced();
        await this.#deps.standing.catchUp(syncPoint);
        const plan = planner.plan(syncPoint, command);
        if (!plan) return;
        if (holdFirst) {
            await controlLog.ask("hold", () => ({}));
            return this.#attempt(command, { holdFirst: false });
        }
        const unsigned =
            "action" in plan
                ? {
                      ...plan,
                      privatePart: await this.#privatePartOf(plan),
                      epochKey: postRulesOf(syncPoint.state).epochKey,
                      rotation: null,
                  }
                : await this.#prepareRotation(syncPoint, plan);
        await this.#signAndAppend(syncPoint, unsigned);
    }

    async #prepareRotation(
        { damaged, state }: SyncPoint,
        { ban, dismissed, stayOpen }: RotationPlan,
    ): Promise<UnsignedRecord> {
        const { credentials, image, rekeyRecipients } = this.#deps;
        const bans = await bansDue(this.#deps, ban);
        await rekeyRecipients.update();
        const { recipients, rosterVersion, strays } =
            await rekeyRecipients.partition(state, bans);
        const moderators = moderatorsOf(state).filter(
            (key) =>
                key !== dismissed && recipients.some((row) => row.key === key),
        );
        const adopted = actsToAdopt(this.#deps.store, state, moderators, bans);
        const repair =
            (await rekeyRecipients.resendLost(recipients)) || damaged;
        const { epochKey, keyCheck, keySalt } = newEpochKey(credentials);
        // A group has no approval links. A removal closes its links, and `InviteSender` replaces them.
        const stillOpen = state.isGroup && bans.length > 0 ? [] : stayOpen;
        const { root, wraps } = await rekeyRecipients.wrap(
            recipients,
            epochKey,
            keyCheck,
        );
        return {
            action: {
                type: "rotate",
                keySalt,
                keyCheck,
                roster: root,
                banned: bans.map(({ key }) => fromHex(key)),
                ...(moderators.length < moderatorsOf(state).length && {
                    moderators: moderators.map((key) => fromHex(key)),
                }),
                invites: stillOpen.map(({ key }) => fromHex(key)),
            },
            epochKey,
            image: repair ? await image.stored(state.image) : undefined,
            privatePart: {
                previousKey: postRulesOf(state).epochKey,
                ...sealBans(credentials, state.epoch + 1, bans),
                ...(adopted && { adopted }),
                ...(repair && { repair }),
            },
            recipients,
            rotation: {
                rosterVersion,
                wraps,
                strays: strays.map(({ key }) => fromHex(key)),
            },
        };
    }

    /** An appointment hands the moderator the secret that opens joiners' notes. */
    async #privatePartOf({
        action,
        privatePart,
    }: SameEpochPlan): Promise<SameEpochPlan["privatePart"]> {
        if (action.type !== "appoint") return privatePart;
        const { credentials, rekeyRecipients } = this.#deps;
        const { keys, primitives } = credentials;
        const pairwiseKey = await rekeyRecipients.pairwiseKeyOf(
            toHex(action.key),
        );
        if (!pairwiseKey) throw new InputError("They are no longer a member.");
        const secret = noteSecretOf(primitives, keys);
        return {
            ...privatePart,
            noteSecret: wrapNoteSecret(primitives, pairwiseKey, secret),
        };
    }

    /** A removal has a route of its own, which names the member. */
    async #send(action: Action, body: RecordSubmission): Promise<void> {
        const { credentials, anonymous } = this.#deps;
        const { id, keys } = credentials;
        const request = { body, member: keys.signing, timeoutMs: MINUTE };
        const [banned] = action.type === "rotate" ? action.banned : [];
        await (banned
            ? anonymous.call(removeMember, {
                  ...request,
                  params: { id, key: toHex(banned) },
              })
            : anonymous.call(changeCommunity, { ...request, params: { id } }));
    }

    async #signAndAppend(
        { lastPost, state }: SyncPoint,
        {
            action,
            epochKey,
            image: sealedImage,
            privatePart,
            recipients,
            rotation,
        }: UnsignedRecord,
    ): Promise<void> {
        const {
            clock,
            controlLog,
            credentials,
            image,
            invites,
            rekeyRecipients,
        } = this.#deps;
        const epoch = state.epoch + Number(rotation !== null);
        const signedAt = Math.max(Math.floor(clock.now()), state.signedAt + 1);
        const record = signRecord(
            credentials,
            epochKey,
            {
                seq: state.head.seq + 1,
                previous: state.head.hash,
                epoch,
                lastPost,
                action,
            },
            { ...privatePart, signedAt },
        );
        const verifier = new ControlLogVerifier(
            credentials,
            state,
            pacer(clock),
        );
        const after = await verifier.openOwn(record, epochKey);
        const previews = await invites.sealPreviews(after.state);
        await this.#send(action, {
            record,
            previews,
            image: sealedImage ?? null,
            rotation,
        });
        if (!(await controlLog.appendOwn(record)))
            throw communityRefusal("community_moved");
        if (recipients) await rekeyRecipients.confirm(epoch, recipients);
        if (sealedImage) await image.save(sealedImage);
    }
}
