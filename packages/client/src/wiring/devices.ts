import type { Communities } from "../communities/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Platform } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket, Http } from "../core/transport/index.ts";
import type { Vault } from "../core/vault/index.ts";
import type { Directory, Enrolment, Self } from "../identity/index.ts";
import type { Settings } from "../settings/index.ts";

import { contactRecords, type Contacts } from "../contacts/index.ts";
import {
    type Chats,
    type History,
    Prefetcher,
} from "../conversations/index.ts";
import {
    Backups,
    CopyOffers,
    Devices,
    HistoryCopies,
    PairingHost,
} from "../devices/index.ts";

interface Deps extends Pick<
    Platform,
    "clock" | "link" | "notifier" | "primitives"
> {
    chats: Chats;
    communities: Communities;
    contacts: Contacts;
    db: Database;
    directory: Directory;
    enrolment: Enrolment;
    history: History;
    http: Http;
    pairingSocket: AccountSocket;
    self: Self;
    settings: Settings;
    socket: AccountSocket;
    sync: Sync;
    tasks: Tasks;
    vault: Vault;
}

interface DeviceServices {
    backups: Backups;
    copyOffers: CopyOffers;
    devices: Devices;
    historyCopies: HistoryCopies;
}

/** Makes what pairs devices and brings history to one. The prefetcher is here since it waits for that history. */
export function wireDevices(deps: Deps): DeviceServices {
    const { contacts, db, link } = deps;
    const { accountSecret, chatKey: ownKey, device } = deps.self;
    const historyCopies = new HistoryCopies({
        ...deps,
        deviceId: device.id,
        ownKey,
    });
    const copyOffers = new CopyOffers(deps);
    const devices = new Devices({
        ...deps,
        copies: historyCopies,
        newPairing: () => new PairingHost({ ...deps, historyCopies }),
    });
    const backups = new Backups({ ...deps, accountSecret, ownKey });
    const prefetcher = new Prefetcher({
        ...deps,
        isAccepted: (chatKey) => contacts.relation(chatKey) === "accepted",
        isImporting: () =>
            backups.state.progress?.stage === "merging" ||
            historyCopies.all.some(
                ({ direction, step }) =>
                    direction === "in" && step === "copying",
            ),
        isUnmetered: () => link.isUnmetered(),
        ownKey,
    });
    db.watch(contactRecords, prefetcher.wake);
    backups.on("change", prefetcher.wake);
    historyCopies.on("change", prefetcher.wake);
    return { backups, copyOffers, devices, historyCopies };
}
