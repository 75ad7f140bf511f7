import { AccountCore } from "./accountCore.ts";
import { Browser } from "./browser/index.ts";
import { Communities } from "./communities/index.ts";
import { Contacts } from "./contacts/index.ts";
import {
    Amendments,
    Chats,
    Disappearing,
    Files,
    History,
} from "./conversations/index.ts";
import { Sync } from "./core/sync/index.ts";
import { Devices } from "./devices/index.ts";
import { Messenger } from "./direct/index.ts";
import { Directory, Enrolment, Prekeys } from "./identity/index.ts";
import { Privacy } from "./privacy/index.ts";
import { Settings } from "./settings/index.ts";
import { ChatPayments, Wallet } from "./wallet/index.ts";

/** The unlocked account. A service's constructor may use the services above it. */
export class Account extends AccountCore {
    readonly directory = new Directory(this);
    readonly prekeys = new Prekeys(this);
    readonly enrolment = new Enrolment(this);
    readonly privacy = new Privacy(this);
    readonly settings = new Settings(this);
    readonly history = new History(this);
    readonly chats = new Chats(this);
    readonly amendments = new Amendments(this);
    readonly disappearing = new Disappearing(this);
    readonly files = new Files(this);
    readonly contacts = new Contacts(this);
    readonly messenger = new Messenger(this);
    readonly sync = new Sync(this);
    readonly communities = new Communities(this);
    readonly devices = new Devices(this);
    readonly wallet = new Wallet(this);
    readonly chatPayments = new ChatPayments({
        addressProof: this.self.addressProof,
        chats: this.chats,
        clock: this.clock,
        contacts: this.contacts,
        db: this.db,
        primitives: this.primitives,
        serverNow: () => this.http.serverNow(),
        tasks: this.tasks,
        wallet: this.wallet,
    });
    readonly browser = new Browser(this);
}
