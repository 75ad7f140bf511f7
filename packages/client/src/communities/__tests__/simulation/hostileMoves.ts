import { expect } from "vitest";

import { randomUuid } from "@ecmw/testkit";
import { decode, encode } from "@ecmw/wire";
import { replaceCard, signedActSchema } from "@ecmw/wire/communities";

import { signCard } from "../../formats/memberCard.ts";
import { changedApp } from "../changedApp.ts";
import { craftAct, memberKeyOf } from "../moderationSupport.ts";
import { craftPost, credentialsOf, detailOf, stateOf } from "../support.ts";
import { pick } from "./pick.ts";

const HUGE = [2 ** 48, 2 ** 50, 2 ** 52];

/** Sends past the app's own checks. `craft` runs once the phone has the newest record. */
const publish = ({ account }, id, craft) =>
    account.communities.parts.registry
        .require(id)
        .controlLog.ask("publish", () => ({ posts: [craft()] }));

function textOf({ world }, body, clock) {
    const sentAt = world.now();
    return { id: randomUuid(), body, clock, data: null, kind: "text", sentAt };
}

/** A member with a changed app, whom the owner never makes a moderator. */
export const HOSTILE_MOVES = {
    hostileForgesAct: [
        1,
        async ({ id, owners: [olga], phones }, phone, number) => {
            const member = memberKeyOf(pick(phones.slice(1, 3), number), id);
            await publish(phone, id, () => {
                const own = craftAct(
                    phone,
                    id,
                    { type: "suspend", member },
                    { purges: true },
                );
                const by = credentialsOf(olga, id).keys.signing.publicKey;
                const signed = { ...decode(signedActSchema, own.act), by };
                return number % 3 === 0 ? own : { ...own, act: encode(signed) };
            });
            expect.fail("The server took a forged act.");
        },
    ],
    hostilePostsHugeClock: [
        2,
        (run, phone, number) => {
            const { general, id, ledger } = run;
            const content = textOf(
                run,
                `Post ${ledger.attempts.length}`,
                pick(HUGE, number),
            );
            if (number % 2 === 0) content.sentAt += 2 ** 36;
            return ledger.postUnqueued(phone, general, content, () =>
                publish(phone, id, () => craftPost(phone, general, content)),
            );
        },
    ],
    // The ledger does not know these, so it fails if one shows.
    hostilePostsJunk: [
        1,
        (run, phone, number) =>
            publish(phone, run.id, () => {
                const craft = (rules) =>
                    craftPost(
                        phone,
                        run.general,
                        textOf(run, "Junk", 1),
                        rules,
                    );
                const zeros = new Uint8Array(32);
                return pick(
                    [
                        craft({ epochKey: zeros }),
                        craft({ head: zeros }),
                        { ...craft(), isControl: true },
                    ],
                    number,
                );
            }),
    ],
    hostileSpoilsCard: [
        1,
        ({ id }, phone, number) => {
            const credentials = credentialsOf(phone, id);
            const { epoch = 0 } = stateOf(phone, id) ?? {};
            const wrongKey = { epoch, epochKey: new Uint8Array(32) };
            return phone.account.anonymous.call(replaceCard, {
                body: signCard(credentials, wrongKey, {
                    name: "",
                    revision: number,
                }),
                params: { id },
                member: credentials.keys.signing,
            });
        },
    ],
    hostileChurns: [
        2,
        async ({ id, owners: [olga], puppeteer, puppets }, _, number) => {
            const [invite] = detailOf(olga, id).invites;
            if (!invite) return;
            const puppet = changedApp(puppeteer, id, `salt ${number % 3}`);
            puppets.push(puppet);
            await puppet.join(invite.link);
            await puppet.leave();
        },
    ],
};
