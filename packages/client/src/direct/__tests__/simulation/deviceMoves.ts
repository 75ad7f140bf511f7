import { PASSCODE, passTime, until, whileTimePasses } from "@ecmw/testkit";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import {
    approveAndSetUp,
    compareDigits,
} from "../../../devices/pairing/__tests__/support.ts";
import { pick } from "./chatMoves.ts";
import { Device } from "./device.ts";

const MOST_DEVICES = 3;

/** Restores from the phrase, and says of each earlier device whether it still exists. */
export async function restore({ model, world }, person) {
    const phone = await world.newPhone();
    await phone.setUp(person.phrase);
    const device = new Device(model, person, phone);
    const { devices, enrolment, sync } = device.account;
    await phone.online();
    await whileTimePasses(sync.now());
    for (const { id } of devices.list.filter((one) => one.isUnconfirmed))
        await whileTimePasses(
            person.devices.some((one) => one.id === id)
                ? devices.confirm(id)
                : enrolment.remove(id, PASSCODE),
        );
}

/** What a person does with a phone, and what happens to it. Each has a weight. */
export const DEVICE_MOVES = {
    lock: [5, ({ device }) => device.phone.client.lock()],
    restart: [2, ({ device }) => device.phone.relaunch()],
    goOffline: [4, ({ device }) => device.setOnline(false)],
    goOnline: [7, ({ device }) => device.setOnline(true)],
    setClock: [
        2,
        ({ device, number }) => {
            device.phone.clock.wrongBy = pick(
                [0, 10 * MINUTE, -10 * MINUTE, 3 * HOUR, -3 * HOUR],
                number,
            );
        },
    ],
    losePhone: [
        1,
        async (on) => {
            const { device } = on;
            await device.phone.client.close();
            device.retire();
            await restore(on, device.person);
        },
    ],
    eraseDevice: [
        1,
        async (on) => {
            const { person, phone } = on.device;
            on.device.setOnline(true);
            await whileTimePasses(phone.client.eraseDevice(PASSCODE));
            on.device.retire();
            if (person.devices.length === 0) await restore(on, person);
        },
    ],
    pair: [
        2,
        async ({ device: old, model, world }) => {
            if (old.person.devices.length === MOST_DEVICES) return;
            old.setOnline(true);
            await old.phone.online();
            const phone = await world.newPhone();
            await approveAndSetUp(await compareDigits(old.phone, phone));
            const fresh = new Device(model, old.person, phone);
            await until(
                () => fresh.account.historyCopies.all[0]?.step === "done",
                2 * MINUTE,
            );
            await whileTimePasses(fresh.account.sync.now());
            for (const act of model.acts.values())
                if (act.holders.has(old) && act.hasLeft) act.holders.add(fresh);
        },
    ],
    restartServer: [1, ({ world }) => world.restartServer()],
    wait: [
        3,
        ({ number, world }) =>
            world.advance(
                pick([30 * SECOND, 10 * MINUTE, 2 * HOUR, DAY + HOUR], number),
            ),
    ],
    waitMonth: [
        1,
        async (on) => {
            const { model, run, world } = on;
            if (run.hasWaitedMonth) return;
            run.hasWaitedMonth = true;
            // Whoever is online gets the time to read their mail.
            await passTime(MINUTE);
            for (const device of model.devices)
                if (!device.isUnlocked || !device.isOnline)
                    for (const act of model.acts.values())
                        if (act.storedFor.has(device.id))
                            act.expiredFor.add(device);
            await world.advance(32 * DAY);
        },
    ],
};
