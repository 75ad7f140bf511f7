import { Wallet } from "ethers";
import path from "node:path";

import { type ClientConfig, parsePhrase } from "@ecmw/client";
import { toHex } from "@ecmw/crypto";
import { Phone } from "@ecmw/testkit";

import { filesIn, type Subject } from "../evidence.ts";
import { Markers } from "../markers.ts";
import {
    hexSecret,
    type Place,
    place,
    type Secret,
    secret,
} from "../search.ts";
import { ownerMark } from "./wiretap.ts";

/** The story's phones, each with its database on disk, and all that is to be kept secret about them. */
export class Cast implements AsyncDisposable {
    readonly keys: Secret[] = [];
    readonly known: Secret[] = [];
    readonly markers = new Markers();
    readonly phones = new Map<string, Phone>();
    readonly subjects: Subject[] = [];
    readonly #config: ClientConfig;
    readonly #folder: string;

    constructor(folder: string, config: ClientConfig) {
        this.#config = config;
        this.#folder = folder;
    }

    /** A fresh install. Its name starts with its owner's. */
    async newPhone(name: string): Promise<Phone> {
        const phone = new Phone(this.#config, {
            deviceName: this.markers.mark(`the name of ${name}`),
            file: path.join(this.#folder, `${name}.sqlite`),
        });
        const [owner = name] = name.split("'");
        const openSocket = phone.link.openSocket.bind(phone.link);
        phone.link.openSocket = (url, events) =>
            openSocket(`${url}&${ownerMark(owner)}`, events);
        this.phones.set(name, phone);
        await phone.client.open();
        return phone;
    }

    async newPerson(name: string): Promise<Phone> {
        const phone = await this.newPhone(`${name}'s phone`);
        await phone.setUp();
        const { account, phrase } = phone;
        const { accountSecret, address, chat, chatKey } = account.self;
        await account.settings.update({
            displayName: this.markers.mark(`${name}'s name`),
        });
        this.keys.push(
            secret(`${name}'s phrase`, phrase, parsePhrase(phrase).entropy),
            secret(`${name}'s private keys`, accountSecret, chat.secret),
            hexSecret(
                `${name}'s wallet key`,
                Wallet.fromPhrase(phrase).privateKey,
            ),
        );
        this.known.push(hexSecret(`${name}'s chat key`, chatKey));
        this.recognise("wallet", `${name}'s wallet`, address);
        await this.enrolled(name, phone);
        return phone;
    }

    /** Notes a device of the named person's. */
    async enrolled(name: string, phone: Phone): Promise<void> {
        await phone.online();
        const { account, chat, device, mailbox, pass } = phone.account.self;
        const pairs = [device.exchange, device.signing, device.transport];
        this.keys.push(
            secret(
                `${name}'s device keys`,
                ...pairs.map((pair) => pair.secret),
            ),
        );
        // A key's first half is enough, and is all that its compressed form has.
        const values = [
            account,
            chat.publicKey.subarray(1, 33),
            mailbox,
            pass,
            ...pairs.map((pair) => pair.publicKey),
        ];
        this.recognise(
            "account",
            `${name}'s account`,
            device.id,
            ...values.map(toHex),
        );
    }

    recognise(
        kind: Subject["kind"],
        name: string,
        ...hexValues: string[]
    ): void {
        this.subjects.push({ ...hexSecret(name, ...hexValues), kind });
    }

    /** Whether everything in the outboxes has its receipt. */
    get isSettled(): boolean {
        return [...this.phones.values()].every(
            ({ client }) => !client.account?.messenger.outstanding,
        );
    }

    /** All that the phones have handed to their operating systems. */
    storage(): Place[] {
        return [
            ...filesIn("the device", this.#folder),
            ...[...this.phones].flatMap(
                ([name, { biometricSecret, keystore, notifications }]) => [
                    place(
                        `the keystore of ${name}`,
                        ...[...keystore].flat(),
                        biometricSecret ?? "",
                    ),
                    place(`the notifications of ${name}`, ...notifications),
                ],
            ),
        ];
    }

    async [Symbol.asyncDispose](): Promise<void> {
        const phones = [...this.phones.values()];
        await Promise.all(phones.map((phone) => phone.close()));
        const faults = phones.flatMap((phone) => phone.faults);
        if (faults.length > 0) throw faults[0];
    }
}
