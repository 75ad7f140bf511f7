import type { Primitives } from "@ecmw/crypto";
import type { Clock } from "@ecmw/wire";

import type { Contacts } from "../contacts/index.ts";
import type { Chats, History, Mutes } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AnonymousSocket, Connectivity } from "../core/transport/index.ts";
import type { Vault } from "../core/vault/index.ts";
import type { Enrolment, Self } from "../identity/index.ts";
import type { Settings } from "../settings/index.ts";
import type { CommunityEvents } from "./api/views.ts";
import type { NotificationLevels } from "./posts/notificationLevels.ts";
import type { CommunityPreferences } from "./state/preferences.ts";
import type { Membership } from "./state/records.ts";

import { ChannelDriver } from "./channelDriver.ts";
import { Community } from "./community.ts";
import { CommunityEraser } from "./eraser.ts";
import { NewMemberships } from "./newMemberships.ts";
import { clearMentions, Mentions, uncountMention } from "./posts/mentions.ts";
import { CommunityRegistry } from "./registry.ts";
import { QueryClient } from "./transport/queryClient.ts";

export interface CommunitiesDeps {
    chats: Chats;
    clock: Clock;
    connectivity: Connectivity;
    contacts: Contacts;
    db: Database;
    enrolment: Pick<Enrolment, "requireAccount">;
    history: History;
    anonymous: AnonymousSocket;
    levels: NotificationLevels;
    mutes: Mutes;
    preferences: CommunityPreferences;
    primitives: Primitives;
    self: Self;
    serverUrl: string;
    settings: Settings;

    sync: Sync;
    tasks: Tasks;
    vault: Pick<Vault, "verifyPasscode">;
}

interface SharedParts {
    driver: ChannelDriver;
    mentions: Mentions;
    newMemberships: NewMemberships;
    registry: CommunityRegistry;
}

/** Makes the parts that all of the account's communities share, and starts each community. */
export function wireCommunities(
    deps: CommunitiesDeps,
    announce: (event: keyof CommunityEvents, communityId: string) => void,
): SharedParts {
    const { chats, clock, contacts, db, history, anonymous, mutes } = deps;
    const { primitives, self, serverUrl, settings, sync, tasks } = deps;
    const displayName = (): string => settings.values.displayName;
    const queries = new QueryClient(anonymous, tasks);
    const mentions = new Mentions({
        db,
        deviceId: self.device.id,
        displayName,
        ownKey: self.chatKey,
        primitives,
    });
    const { levels } = deps;
    const newCommunity = (membership: Membership): Community =>
        new Community(membership, {
            announce: (event) => announce(event, membership.id),
            chats,
            clock,
            db,
            displayName: () =>
                deps.preferences.of(membership.id).ownName || displayName(),
            preferences: deps.preferences,
            history,
            anonymous,
            isBlocked: (chatKey) => contacts.relation(chatKey) === "blocked",
            isOnline: () => deps.connectivity.isReady,
            levels,
            mentions,
            mutes,
            primitives,
            queries,
            requireAccount: () => deps.enrolment.requireAccount(),
            syncDevices: () => sync.now(),
            self,
            serverUrl,
            tasks,
        });
    const registry = new CommunityRegistry({
        connectivity: deps.connectivity,
        announceChange: (id) => announce("change", id),
        db,
        newCommunity,
        settings,
        anonymous,
        sync,
        tasks,
    });
    const driver = new ChannelDriver({
        contacts,
        registry,
    });
    const eraser = new CommunityEraser({ db, history, tasks });
    const newMemberships = new NewMemberships({
        clock,
        db,
        eraser,
        history,
        anonymous,
        primitives,
        registry,
        self,
        serverUrl,
    });
    chats.registerDriver("channel", driver);
    history.onDiscard(uncountMention);
    history.onRead({
        hasUnread: (tx, id) => mentions.unreadIn(id, tx) > 0,
        onRead(tx, id) {
            clearMentions(tx, id);
            registry.ofConversation(id)?.readProgress.save(tx);
        },
    });
    return { driver, mentions, newMemberships, registry };
}
