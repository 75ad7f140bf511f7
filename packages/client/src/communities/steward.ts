import { fromHex } from "@ecmw/crypto";
import { isRefusal, MINUTE } from "@ecmw/wire";
import {
    type Change,
    changeCommunity,
    communityRefusal,
    removeMember,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Community } from "./community.ts";
import type { Step } from "./follower.ts";
import type { Decision } from "./intents.ts";

import { mutex, pacer } from "../core/tasks/index.ts";
import { Census } from "./census.ts";
import { type Charter, rulesOf } from "./charter.ts";
import { Extension } from "./controlLog.ts";
import { sealPreview, signRecord } from "./formats.ts";
import { heldImage } from "./images.ts";
import {
    type Amendment,
    inviteKeysOf,
    newEpochKey,
    planOf,
    type Rotation,
} from "./plans.ts";
import { images, type Listing } from "./records.ts";
import { Upkeep } from "./upkeep.ts";

const RACES = 5;

interface Draft extends Amendment {
    epochKey: Uint8Array;
    kept?: Listing[];
    rotation: Change["rotation"];
}

/** Turns the owner's decisions into signed records. */
export class Steward {
    readonly wake: () => void;
    readonly #census: Census;
    readonly #community: Community;
    readonly #mutex = mutex();

    constructor(community: Community) {
        this.#census = new Census(community);
        this.#community = community;
        this.wake = new Upkeep(community, this.#census, this).wake;
    }

    /** A compare-and-swap on both logs. The loser of a race starts again, with a fresh key. */
    carryOut(decision: Decision): Promise<void> {
        return this.#mutex(async () => {
            for (let race = 0; race < RACES; race++) {
                try {
                    if (await this.#attempt(decision, race > 0)) return;
                } catch (error) {
                    const isRace =
                        isRefusal(error, "community_moved") ||
                        isRefusal(error, "roster_differs");
                    if (!isRace) throw error;
                }
            }
            throw communityRefusal("community_busy");
        });
    }

    async #attempt(decision: Decision, isBusy: boolean): Promise<boolean> {
        const community = this.#community;
        const { account, follower, id, keys } = community;
        follower.refresh();
        const step = await follower.inStep();
        const { charter, lastPost } = step;
        const plan = planOf(community, step, decision);
        if (!plan) return true;
        if (isBusy) {
            await follower.ask("hold", () => ({}));
            return this.#attempt(decision, false);
        }
        const { action, epochKey, image, kept, note, rotation }: Draft =
            "action" in plan
                ? { ...plan, ...rulesOf(charter), rotation: null }
                : await this.#rotate(step, plan);
        const epoch = charter.epoch + Number(rotation !== null);
        const now = Math.floor(account.clock.now());
        const record = signRecord(
            community,
            epochKey,
            {
                seq: charter.head.seq + 1,
                previous: charter.head.hash,
                epoch,
                lastPost,
                action,
            },
            { ...note, signedAt: Math.max(now, charter.signedAt + 1) },
        );
        const previews = await this.#previews(charter, record, epochKey);
        const request = {
            body: { record, previews, image: image ?? null, rotation },
            proof: keys.signing,
            timeoutMs: MINUTE,
        };
        await (decision.type === "remove"
            ? account.http.call(removeMember, {
                  ...request,
                  params: { id, key: decision.key },
              })
            : account.http.call(changeCommunity, {
                  ...request,
                  params: { id },
              }));
        if (!(await follower.append(record))) return false;
        if (kept) await this.#census.confirm(epoch, kept);
        if (image)
            await community.transact((tx) =>
                tx.put(images, { community: id, sealed: image }),
            );
        return true;
    }

    /** What each open invite shows once the record has landed. */
    async #previews(
        before: Charter,
        record: SignedRecord,
        epochKey: Uint8Array,
    ): Promise<Change["previews"]> {
        const community = this.#community;
        const yieldToUi = pacer(community.account.clock);
        const extension = new Extension(community, before, yieldToUi);
        const after = await extension.withOwn(record, epochKey);
        const { description, epoch, image, invites, name } = after.charter;
        const previews: Change["previews"] = [];
        for (const { expiresAt, salt } of invites) {
            const invite = inviteKeysOf(community, salt);
            const preview = {
                name,
                description,
                image,
                expiresAt,
                epoch,
                epochKey,
            };
            previews.push({
                key: invite.signing.publicKey,
                sealed: sealPreview(community, invite, preview),
            });
            await yieldToUi();
        }
        return previews;
    }

    async #rotate(
        { charter, damaged }: Step,
        { ban, stayOpen }: Rotation,
    ): Promise<Draft> {
        const community = this.#community;
        const census = this.#census;
        await census.update();
        const { kept, strays } = await census.divide(charter, ban);
        const repair = (await census.putBack(kept)) || damaged;
        const { epochKey, keyCheck, keySalt } = newEpochKey(community);
        const { root, wraps } = await census.wrap(kept, epochKey, keyCheck);
        return {
            action: {
                type: "rotate",
                keySalt,
                keyCheck,
                roster: root,
                banned: ban ? fromHex(ban.key) : null,
                invites: stayOpen.map(({ key }) => fromHex(key)),
            },
            epochKey,
            image: repair
                ? await heldImage(community, charter.image)
                : undefined,
            kept,
            note: {
                previousKey: rulesOf(charter).epochKey,
                ...(ban && {
                    banned: { chatKey: ban.chatKey, name: ban.name },
                }),
                ...(repair && { repair }),
            },
            rotation: { wraps, strays: strays.map(({ key }) => fromHex(key)) },
        };
    }
}
