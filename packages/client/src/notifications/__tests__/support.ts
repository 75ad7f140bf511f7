import { passTime, type Phone } from "@ecmw/testkit";
import { SECOND } from "@ecmw/wire";

import { Storage } from "../../core/database/index.ts";
import { DoorbellStore } from "../../core/push/index.ts";

/** The targets that the phone rang for during the steps. Each step is outside the quiet that follows a notification. */
export async function rungBy(
    phone: Phone,
    ...steps: (() => unknown)[]
): Promise<(string | undefined)[]> {
    await passTime(3 * SECOND);
    const before = phone.targets.length;
    for (const step of steps) {
        await step();
        await passTime(3 * SECOND);
    }
    return phone.targets.slice(before);
}

/** Starts the app again on its files as they are now, with no chance to save anything first. */
export function kill(phone: Phone): Promise<void> {
    return phone.relaunch(phone.copyFiles());
}

export function reconnect(phone: Phone): void {
    phone.setOnline(false);
    phone.setOnline(true);
}

export function framesTo(phone: Phone): string[] {
    const types: string[] = [];
    phone.link.incoming = (frame) => (types.push(frame.type), [frame]);
    return types;
}

/** What someone with the phone's files and its keystore can read without the passcode. */
export async function extract({
    client: { platform },
}: Phone): Promise<DoorbellStore> {
    const store = new DoorbellStore(platform, new Storage(platform.database));
    await store.load();
    return store;
}
