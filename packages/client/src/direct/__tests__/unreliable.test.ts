import * as fc from "fast-check";
import { expect, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";

const RELAY_FRAMES = ["send", "ack", "message", "deliver", "confirm"];

/** Drops, repeats and holds back frames, by a list of fates that it goes round. */
function unreliable(fates) {
    let count = 0;
    let held = [];
    return (frame) => {
        if (!RELAY_FRAMES.includes(frame.type)) return [frame];
        const fate = fates[count++ % fates.length];
        if (fate === "hold") held.push(frame);
        if (fate === "hold" || fate === "drop") return [];
        const late = held.toReversed();
        held = [];
        return fate === "repeat" ? [frame, ...late, frame] : [frame, ...late];
    };
}

const fates = fc.array(
    fc.constantFrom("pass", "pass", "pass", "drop", "repeat", "hold"),
    { maxLength: 11, minLength: 5 },
);
const step = fc.record({
    action: fc.constantFrom(
        "send",
        "send",
        "send",
        "send",
        "burst",
        "pause",
        "pause",
        "cut",
        "restart",
    ),
    phone: fc.nat(2),
});

test("every message shows exactly once and in order on every device, whatever the network and restarts do", async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(fates, { maxLength: 6, minLength: 6 }),
            fc.array(step, { maxLength: 50, minLength: 25 }),
            async (allFates, steps) => {
                const world = await World.start();
                try {
                    const [ann, bob] = [
                        await world.newPerson(),
                        await world.newPerson(),
                    ];
                    const bobsOther = await world.newPerson({
                        phrase: bob.phrase,
                    });
                    await until(
                        () => bob.account.enrolment.devices.length === 2,
                    );
                    const phones = [ann, bob, bobsOther];
                    const peerKeys = [bob.chatKey, ann.chatKey, ann.chatKey];
                    const written = [[], [], []];
                    for (const [index, phone] of phones.entries()) {
                        phone.link.incoming = unreliable(allFates[index]);
                        phone.link.outgoing = unreliable(allFates[index + 3]);
                        await phone.account.contacts.add(peerKeys[index], {
                            shareAddress: false,
                        });
                    }
                    for (const { action, phone: index } of steps) {
                        const phone = phones[index];
                        const send = () =>
                            phone.account.chats.send(
                                peerKeys[index],
                                `${index}:${written[index].push(`${index}:${written[index].length + 1}`)}`,
                            );
                        if (action === "send") await send();
                        if (action === "burst")
                            await Promise.all([send(), send(), send()]);
                        if (action === "pause") await passTime(15);
                        if (action === "restart") await phone.restart();
                        if (action === "cut") {
                            phone.link.cut();
                            phone.client.networkChanged(true);
                        }
                    }
                    for (const phone of phones) {
                        phone.link.incoming = phone.link.outgoing = null;
                        phone.link.cut();
                        phone.client.networkChanged(true);
                    }
                    await world.settle();

                    const shown = await Promise.all(
                        phones.map((phone, index) =>
                            phone.texts(peerKeys[index]),
                        ),
                    );
                    expect(shown[1]).toEqual(shown[0]);
                    expect(shown[2]).toEqual(shown[0]);
                    for (const [index, texts] of written.entries())
                        expect(
                            shown[0].filter((text) =>
                                text.startsWith(`${index}:`),
                            ),
                        ).toEqual(texts);
                    expect(
                        (await ann.messages(bob)).filter(
                            ({ state }) => state !== "delivered",
                        ),
                    ).toEqual([]);
                    expect(
                        ann.account.history.conversation(bob.chatKey)
                            .unreadCount,
                    ).toBe(written[1].length + written[2].length);
                } finally {
                    await world.close();
                }
            },
        ),
        {
            endOnFailure: true,
            numRuns: Math.ceil(10 * Number(process.env.FUZZ_SCALE ?? 1)),
            seed: Number(process.env.FUZZ_SEED ?? 1),
        },
    );
}, 600_000);
