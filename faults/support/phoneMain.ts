// The real client as a process that can be killed, with its database and keystore on disk.
import * as fs from "node:fs";

import { toHex } from "@ecmw/crypto";
import { NO_CHAIN, PASSCODE, Phone, until } from "@ecmw/testkit";

import { peerSessions } from "../../packages/client/src/direct/sessions.ts";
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
const log = (file, text) => fs.appendFileSync(file, `${text}\0`);
phone.client.on("fault", (error) => log("trouble", error.stack));

// The client would repair a lost or unreadable envelope, and so hide it from a count of the messages.
const envelopes = new Map();
phone.link.outgoing = (frame) => {
    if (frame.toHash) envelopes.set(frame.id, toHex(frame.fromKey));
    return [frame];
};
phone.link.incoming = (frame) => {
    if (frame.type === "ack") log("acknowledged", envelopes.get(frame.id));
    if (frame.fromKey) log("received", toHex(frame.fromKey));
    return [frame];
};

await phone.client.open();
if (phone.client.status === "empty") await phone.setUp(phrase);
else await phone.client.unlock(PASSCODE);

const { chats, contacts, db, directory, messenger, socket } = phone.account;
db.watch(peerSessions, (changes) => {
    if (changes.some(({ after }) => after?.sessions.some((one) => one.broken)))
        log("trouble", "An envelope did not open.");
});

const die = () => process.kill(process.pid, "SIGKILL");
const dieAtFrame = (direction, type) => () => {
    const tap = phone.link[direction];
    phone.link[direction] = (frame) =>
        frame.type === type ? die() : tap(frame);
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
