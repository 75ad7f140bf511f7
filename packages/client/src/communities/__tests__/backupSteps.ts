import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

import { hikers } from "./support.ts";

export async function comeOnline(...phones) {
    for (const phone of phones) {
        phone.setOnline(true);
        await phone.online();
    }
}

/** The hikers, on a server whose database is a file that can be copied. */
export function hikersWithBackups() {
    const folder = mkdtempSync(join(tmpdir(), "ecmw-communities-"));
    afterAll(() => rmSync(folder, { recursive: true }));

    let live;
    const scene = hikers(() => {
        live = join(mkdtempSync(join(folder, "server-")), "server.db");
        return { database: live };
    });

    function copyWhileDown(from, to) {
        for (const phone of scene.world.phones) phone.setOnline(false);
        return scene.world.restartServer(() => copyFileSync(from, to));
    }

    return {
        async backUp() {
            await copyWhileDown(live, `${live}.backup`);
            await comeOnline(...scene.world.phones);
        },
        /** Every phone is offline afterwards. */
        restore: () => copyWhileDown(`${live}.backup`, live),
        scene,
    };
}
