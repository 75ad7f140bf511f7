// The real server and the other people's phones, in a process of their own, whose timers are never held.
import {
    PASSCODE,
    REAL_TIME,
    until,
    World,
} from "../../../../../packages/testkit/src/index.ts";

const world = await World.start({ timing: REAL_TIME });
let friend, appKey, guest, tablet;

const commands = {
    async newFriend(chatKey) {
        appKey = chatKey;
        friend = await world.newPerson({ name: "Bea" });
        await friend.account.contacts.add(chatKey, { shareAddress: false });
        return friend.chatKey;
    },
    async say(text) {
        await until(() => friend.account.contacts.profile(appKey));
        await friend.account.chats.send(appKey, text);
    },
    texts: () => friend.texts(appKey),
    async lastFileSize() {
        const message = (await friend.messages(appKey)).at(-1);
        return (await friend.account.files.read(message)).length;
    },
    async enterPairingCode(code) {
        tablet = await world.newPhone();
        guest = tablet.client.pair(code);
    },
    async finishPairing() {
        await until(() => guest.state.step === "approved");
        await guest.setUp(PASSCODE);
        return tablet.chatKey;
    },
};

process.on("message", ({ id, name, argument }) => {
    commands[name](argument).then(
        (result) => process.send({ id, result }),
        (error) => process.send({ id, error: String(error) }),
    );
});
process.on("disconnect", () => process.exit());
process.send(world.server.url);
