import { until } from "@ecmw/testkit";

export async function sendAll(phone, conversationId, texts) {
    const sent = [];
    for (const text of texts)
        sent.push(await phone.account.chats.send(conversationId, text));
    return sent;
}

export const numbered = (count) =>
    Array.from({ length: count }, (_, index) => `Post ${index + 1}`);

export const sendStateOf = async (phone, message) =>
    (await phone.account.history.get(message))?.state;

export const channelViewOf = (phone, conversationId) =>
    phone.account.communities.channel(conversationId);

/** Sets slow mode, and waits until these phones know. */
export async function slow(staff, conversationId, seconds, phones) {
    await staff.account.moderation.slow(conversationId, seconds);
    for (const phone of phones)
        await until(
            () => channelViewOf(phone, conversationId).pace === seconds,
        );
}
