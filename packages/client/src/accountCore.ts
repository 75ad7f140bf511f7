import { type Primitives, toHex } from "@ecmw/crypto";

import type { Database } from "./core/database/index.ts";
import type { ClientConfig, Clock, Platform } from "./core/platform.ts";
import type { PushGateway } from "./core/push/index.ts";
import type { Vault } from "./core/vault/index.ts";
import type { Self } from "./identity/index.ts";

import { Tasks } from "./core/tasks/index.ts";
import { Http, Socket } from "./core/transport/index.ts";
import { sharedSettingsIn } from "./settings/records.ts";

export interface AccountParts {
    config: ClientConfig;
    db: Database;
    gateway: PushGateway;
    onFault: (error: unknown) => void;
    platform: Platform;
    self: Self;
    vault: Vault;
}

/** What every service of an unlocked account builds on. */
export class AccountCore {
    readonly clock: Clock;
    readonly config: ClientConfig;
    readonly db: Database;
    /** Signs with the chat key, on the routes that ask for it. */
    readonly http: Http;
    readonly platform: Platform;
    readonly primitives: Primitives;
    readonly push: { ring: () => void };
    readonly self: Self;
    readonly socket: Socket;
    readonly tasks: Tasks;
    readonly vault: Vault;

    constructor({
        config,
        db,
        gateway,
        onFault,
        platform,
        self,
        vault,
    }: AccountParts) {
        this.clock = platform.clock;
        this.config = config;
        this.db = db;
        this.http = new Http(platform, config.serverUrl, self.chat);
        this.platform = platform;
        this.primitives = platform.primitives;
        this.self = self;
        this.socket = new Socket(platform, config.serverUrl, {
            mailbox: self.mailbox,
            transportSecret: self.device.transport.secret,
        });
        this.tasks = new Tasks(platform.clock, platform.primitives, onFault);
        this.vault = vault;
        const token = toHex(self.mailbox);
        gateway.register(token);
        this.push = {
            ring() {
                if (sharedSettingsIn(db).notifications) gateway.notify(token);
            },
        };
        this.socket.on("ready", () => this.tasks.retryNow());
    }

    async close(): Promise<void> {
        this.tasks.stop();
        this.socket.stop();
        this.http.forgetIdentity();
        await this.db.close();
    }
}
