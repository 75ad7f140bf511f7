import {
    createCommunity,
    inviteLink,
    joinCommunity,
    openChannel,
    turnOffFirstDay,
} from "../communities/steps.ts";

/** The two kinds of conversation. `meet` leaves both people in it, and `open` returns to it. */
export const ROOMS = {
    "a channel": {
        async meet(ana, ben) {
            await createCommunity(ana, "Hikers");
            await turnOffFirstDay(ana);
            await joinCommunity(ben, await inviteLink(ana));
            await Promise.all([openChannel(ana), openChannel(ben)]);
            await ana.send("Hello");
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
        open: (person) => person.openChat(/./),
    },
};
