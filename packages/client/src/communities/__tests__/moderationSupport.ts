import { toHex } from "@ecmw/crypto";
import { randomUuid, until } from "@ecmw/testkit";
import { allMembers } from "@ecmw/testkit/communities";

import { sealAct } from "../formats/act.ts";
import { postRulesOf } from "../state/communityState.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import { askAs, credentialsOf, detailOf, stateOf } from "./support.ts";

export const memberKeyOf = (phone, id) =>
    toHex(credentialsOf(phone, id).keys.signing.publicKey);

/** An act as a changed app on this phone could sign it, whatever its role. */
export function craftAct(phone, id, deed, details = {}) {
    return sealAct(
        credentialsOf(phone, id),
        postRulesOf(stateOf(phone, id)),
        randomUuid(),
        {
            deed,
            details: { at: phone.clock.now(), ...details },
        },
    );
}

export function craftDeletion(phone, id, author, message) {
    const { channel } = splitConversationId(message.conversationId);
    return craftAct(
        phone,
        id,
        { type: "erase", member: memberKeyOf(author, id) },
        { post: { channel, id: message.id } },
    );
}

/** The real server's refusal of a post or act, or null. */
export async function refusalOf(phone, id, sealed) {
    await allMembers(phone, id);
    return (await askAs(phone, id, "publish", { posts: [sealed] })).refusal;
}

/** The posts whose ciphertext the server still serves, without acts. */
export async function servedPosts(phone, id) {
    await allMembers(phone, id);
    const { body } = await askAs(phone, id, "posts", {
        upTo: 10_000,
        after: 0,
    });
    return body.filter(({ act, erased }) => !act && !erased);
}

export const pinnedTexts = (phone, conversationId) =>
    phone.account.communities
        .channel(conversationId)
        ?.pinned.map(({ body }) => body);

export async function newcomer(world, id, link, name = "Cem") {
    const phone = await world.newPerson({ name });
    await phone.account.communities.join(link);
    await until(() => detailOf(phone, id).status === "member");
    return phone;
}

export async function logOf(phone, id) {
    const { lines } = await phone.account.moderation.log(id);
    return lines.map(({ by, member, what }) =>
        [by.name, what, member?.name].join(" ").trim(),
    );
}
