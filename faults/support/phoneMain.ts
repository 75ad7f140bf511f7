// The real client as a process that can be killed, with its database and keystore on disk.
import * as fs from "node:fs";

import { NO_CHAIN, PASSCODE, Phone, until } from "@ecmw/testkit";

import { letters } from "../../packages/client/src/messaging/letters.ts";
import { peerSessions } from "../../packages/client/src/messaging/sessions.ts";
import { PATIENCE_MS } from "./run.ts";

const MOST_OUTSTANDING = 500;

class DiskKeystore {
    delete = (name) => fs.rmSync(name, { force: true });
    get = (name) =>
        fs.existsSync(name) ? fs.readFileSync(name, "utf8") : null;
    set(name, value) {
        fs.writeFileSync("unfinished", value);
        fs.renameSync("unfinished", name);
    }
}

const [serverUrl, phrase] = process.argv.slice(2);
const phone = new Phone({ network: NO_CHAIN, serverUrl }, { file: "phone.db" });
phone.keystore = new DiskKeystore();
const complain = (text) => fs.appendFileSync("trouble", `${text}\0`);
phone.client.on("fault", (error) => complain(error.stack));
await phone.client.open();
if (phone.client.status === "empty") await phone.setUp(phrase);
else await phone.client.unlock(PASSCODE);

const { chats, contacts, db, directory, messenger, socket } = phone.account;
// The client would repair both, and so hide them from a count of what arrived.
db.watch(peerSessions, (changes) => {
    if (changes.some(({ after }) => after?.sessions.some((one) => one.broken)))
        complain("An envelope did not open.");
});
db.watch(letters, (changes) => {
    if (changes.some(({ after }) => after?.parcels?.some((one) => one.resends)))
        complain("An envelope was taken for lost.");
});

const die = () => process.kill(process.pid, "SIGKILL");
const dieAtFrame = (direction, type) => () => {
    phone.link[direction] = (frame) => (frame.type === type ? die() : [frame]);
};
const DEATHS = {
    "in a transaction"() {
        let rows = 0;
        phone.sqlite.function("written", () => void (++rows === 3 && die()));
        phone.sqlite.exec(
            "create temp trigger death after insert on records begin select written(); end",
        );
    },
    "before a send": dieAtFrame("outgoing", "send"),
    "before a confirmation": dieAtFrame("outgoing", "confirm"),
    "before saving an ack": dieAtFrame("incoming", "ack"),
};

const commands = {
    add: (chatKey) => contacts.add(chatKey, { shareAddress: false }),
    chatKey: () => phone.chatKey,
    /** If the traffic ends before that moment comes, it dies anyway. */
    dieAt(moment) {
        DEATHS[moment]();
        setTimeout(die, 3000);
    },
    async knows(chatKey, devices) {
        await until(
            () =>
                contacts.profile(chatKey) &&
                directory.get(chatKey).devices.length === devices,
            PATIENCE_MS,
        );
    },
    async messages(chatKey) {
        const all = await phone.messages(chatKey);
        return all
            .filter(({ kind }) => kind === "text")
            .map(({ body, state }) => ({ body, state }));
    },
    async online() {
        phone.client.networkChanged(true);
        await until(() => socket.isReady, PATIENCE_MS);
    },
    outstanding: () => messenger.outstanding,
    async send(chatKey, texts) {
        await until(
            () => messenger.outstanding < MOST_OUTSTANDING,
            PATIENCE_MS,
        );
        await Promise.all(texts.map((text) => chats.send(chatKey, text)));
    },
};

process.on("message", async ({ args, id, name }) =>
    process.send({ id, result: await commands[name](...args) }),
);
process.on("disconnect", die);
process.send({ id: 0 });
