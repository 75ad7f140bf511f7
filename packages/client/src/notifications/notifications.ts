import { derive, type Primitives, toHex } from "@ecmw/crypto";

import type { Database } from "../core/database/index.ts";
import type { Self } from "../identity/index.ts";

import { communityStates, conversationIdOf } from "../communities/index.ts";
import { contactRecords } from "../contacts/index.ts";
import {
    type DoorbellStore,
    NO_TARGET,
    type PushGateway,
    targetOf,
} from "../core/push/index.ts";
import { sharedSettingsIn } from "../settings/index.ts";

interface Deps {
    db: Database;
    gateway: PushGateway;
    primitives: Primitives;
    self: Pick<Self, "device" | "mailbox">;
    store: Pick<DoorbellStore, "heard">;
}

/** Raises the unlocked app's notifications, and finds where a tap on any notification leads. */
export class Notifications {
    readonly targetKey: Uint8Array;
    readonly #deps: Deps;
    /** By conversation, since a backlog asks for the same one with each message. */
    readonly #targets = new Map<string, string>();
    readonly #token: string;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { gateway, primitives, self } = deps;
        this.targetKey = derive(
            primitives,
            self.device.signing.secret,
            "notification targets",
        );
        this.#token = toHex(self.mailbox);
        gateway.register(this.#token);
    }

    /** Without a conversation, a tap only opens the app. What the doorbell has rung for is not announced again as it is fetched. */
    announce(conversationId?: string): void {
        const { db, gateway, store } = this.#deps;
        if (!sharedSettingsIn(db).notifications) return;
        const target = conversationId && this.#targetOf(conversationId);
        const hasRung = [store.heard.mail, ...store.heard.communities].some(
            ({ rung }) => rung.includes(target ?? NO_TARGET),
        );
        if (!hasRung) gateway.notify(this.#token, target);
    }

    /** The chat or channel that a notification was for. Null if this device no longer has it. */
    conversationOf(target: string): null | string {
        const { db } = this.#deps;
        const ids = [
            ...db.all(contactRecords).map(({ publicKey }) => publicKey),
            ...db
                .all(communityStates)
                .flatMap(({ channels, id }) =>
                    channels.map((channel) => conversationIdOf(id, channel.id)),
                ),
        ];
        return ids.find((id) => this.#targetOf(id) === target) ?? null;
    }

    #targetOf(conversationId: string): string {
        const target =
            this.#targets.get(conversationId) ??
            targetOf(this.#deps.primitives, this.targetKey, conversationId);
        this.#targets.set(conversationId, target);
        return target;
    }
}
