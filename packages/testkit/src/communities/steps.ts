import type {
    CommunityFields,
    InviteTerms,
    MemberView,
} from "@ecmw/client/communities";
import type { Message, OutgoingMessage } from "@ecmw/client/conversations";

import type { Phone } from "../phone.ts";

import { until } from "../time/until.ts";

export interface Gathering {
    /** The conversation id of #general. */
    general: string;
    id: string;
    link: string;
}

export async function inviteLink(
    owner: Phone,
    id: string,
    terms?: InviteTerms,
): Promise<string> {
    const invite = await owner.account.communities.createInvite(id, terms);
    if (!invite) throw new Error("The invite was only queued.");
    return invite.link;
}

/** Waits until the phone has the channel, and gives its conversation id. */
export async function channelOf(
    phone: Phone,
    id: string,
    name = "general",
): Promise<string> {
    const channel = await until(() =>
        phone.account.communities
            .detail(id)
            ?.channels.find((each) => each.name === name),
    );
    return channel.conversationId;
}

/** Makes a community, and has the members join it. */
export async function gather(
    owner: Phone,
    members: Phone[],
    fields: CommunityFields = { name: "Hikers" },
): Promise<Gathering> {
    const { id } = await owner.account.communities.create(fields);
    const link = await inviteLink(owner, id);
    for (const member of members) {
        await member.account.communities.join(link);
        await channelOf(member, id);
    }
    return { general: await channelOf(owner, id), id, link };
}

/** Posts, and waits until the server and these readers have it. */
export async function post(
    author: Phone,
    conversationId: string,
    content: OutgoingMessage | string,
    readers: Phone[] = [],
): Promise<Message> {
    const message = await author.account.chats.send(conversationId, content);
    await until(
        async () =>
            (await author.account.history.get(message))?.state === "sent",
    );
    for (const reader of readers)
        await until(() => reader.account.history.get(message));
    return message;
}

export async function allMembers(
    phone: Phone,
    id: string,
): Promise<MemberView[]> {
    const all: MemberView[] = [];
    for (let after: null | number = 0; after !== null;) {
        const page = await phone.account.communities.members(id, { after });
        all.push(...page.members);
        after = page.next;
    }
    return all;
}

/** Their member key, once the asker lists them. */
export async function memberKeyIn(
    asker: Phone,
    id: string,
    { chatKey }: Pick<Phone, "chatKey">,
): Promise<string> {
    const { key } = await until(async () =>
        (await allMembers(asker, id)).find((each) => each.chatKey === chatKey),
    );
    return key;
}

/** Makes a moderator, and waits until their phone knows. */
export async function appoint(
    owner: Phone,
    id: string,
    member: Phone,
): Promise<void> {
    await owner.account.moderation.appoint(
        id,
        await memberKeyIn(owner, id, member),
    );
    await until(
        () => member.account.communities.detail(id)?.role === "moderator",
    );
}

export async function removeFrom(
    owner: Phone,
    id: string,
    member: Pick<Phone, "chatKey">,
): Promise<void> {
    await owner.account.communities.removeMember(
        id,
        await memberKeyIn(owner, id, member),
    );
}
