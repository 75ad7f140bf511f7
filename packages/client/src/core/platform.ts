import type { Dialect } from "kysely";

import type { Primitives } from "@ecmw/crypto";
import type { Clock } from "@ecmw/wire";
import type { Network } from "@ecmw/wire/chain";

/** Small secrets, under 2 kB each, that stay on this device. */
export interface Keystore {
    delete(name: string): Promise<void>;
    get(name: string): Promise<null | string>;
    set(name: string, value: string): Promise<void>;
}

/** One secret that the system releases only after a fingerprint or a face. */
export interface BiometricSlot {
    delete(): Promise<void>;
    isAvailable(): Promise<boolean>;
    /** Null once the enrolled biometrics have changed. Rejects when the person cancels. */
    read(): Promise<null | string>;
    write(value: string): Promise<void>;
}

export interface Notifier {
    /** Does nothing when the permission is denied. The target says where a tap leads after the unlock, and names nobody. */
    show(text: string, target?: string): void;
}

export interface LinkRequest {
    body: Uint8Array<ArrayBuffer> | undefined;
    headers: Record<string, string>;
    method: string;
    timeoutMs: number;
    url: string;
}

export interface LinkReply {
    body: Uint8Array;
    serverTime: number;
    status: number;
}

export interface SocketEvents {
    close(code: number): void;
    message(bytes: Uint8Array): void;
}

export interface LinkSocket {
    close(): void;
    send(bytes: Uint8Array<ArrayBuffer>): void;
}

/** Everything that the client does on the network. Tests pass one that loses, records or alters traffic. */
export interface Link {
    /** What the system last said. It only chooses the words for an outage, and never stops a request. */
    hasNetwork(): boolean;
    /** Whether the phone is on Wi-Fi or a cable. */
    isUnmetered(): boolean;
    openSocket(url: string, events: SocketEvents): LinkSocket;
    request(request: LinkRequest): Promise<"slow" | "unreachable" | LinkReply>;
}

export interface Platform {
    /** Can be read while the phone is locked, once it has been unlocked after a start. */
    backgroundKeystore: Keystore;
    biometrics: BiometricSlot;
    clock: Clock;
    /** SQLite. */
    database: Dialect;
    deviceName: string;
    keystore: Keystore;
    link: Link;
    notifier: Notifier;
    primitives: Primitives;
}

/** What the transport uses of the platform. */
export type TransportPlatform = Pick<Platform, "clock" | "link" | "primitives">;

export interface ClientConfig {
    network: Network;
    serverUrl: string;
    /** Bookmarked as "Test site" on a test network. */
    testSiteUrl?: string | undefined;
}

export { type Clock, systemClock } from "@ecmw/wire";
