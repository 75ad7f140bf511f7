import {
    createCommunity,
    inviteLink,
    joinCommunity,
    openChannel,
    turnOffFirstDay,
} from "../communities/steps.ts";

/** The two kinds of conversation. `meet` leaves both people in it, `open` returns to it, and `mute` works in its details. */
export const ROOMS = {
    "a channel": {
        async meet(ana, ben) {
            await createCommunity(ana, "Hikers");
            await turnOffFirstDay(ana);
            await joinCommunity(ben, await inviteLink(ana));
            await Promise.all([openChannel(ana), openChannel(ben)]);
            await ana.send("Hello");
        },
        async mute(person) {
            await person.press(/^Notifications/);
            await person.page.getByRole("radio", { name: /^None/ }).click();
        },
        open: (person) => openChannel(person),
    },
    "a chat": {
        async meet(ana, ben) {
            await ana.startChat(await ben.chatKey());
            await ana.send("Hello");
            await ben.openChat("Ana");
            await ben.press("Accept");
        },
        mute: (person) =>
            person.page.getByRole("switch", { name: "Mute" }).click(),
        open: (person) => person.openChat(/./),
    },
};
