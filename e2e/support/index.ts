import { test as base, expect } from "@playwright/test";
import { mkdtempDisposableSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { type Stack, startStack } from "../../scripts/lib/stack.ts";
import { WEB_ROOT } from "../../scripts/lib/webBuild.ts";
import { LAUNCH_OPTIONS, PHONE } from "./browser.ts";
import { Person } from "./Person.ts";

export { PASSCODE, Person } from "./Person.ts";
export { expect };

interface Fixtures {
    /** Seconds between blocks. With 0, a block comes only on `stack.node.send("evm_mine", [])`. */
    blockSeconds: number;
    /** Opens the app on a new phone. `options` go to Playwright's `newContext`, and `url` can name a proxy. */
    newPerson: (options?: object, url?: string) => Promise<Person>;
    /** A new phone with a new identity of this name. */
    newUser: (name: string) => Promise<Person>;
    /** This test's own server and chain. */
    stack: Stack;
}

export const test = base.extend<Fixtures>({
    blockSeconds: [1, { option: true }],
    launchOptions: [LAUNCH_OPTIONS, { scope: "worker" }],

    stack: async ({ blockSeconds }, use) => {
        using data = mkdtempDisposableSync(path.join(tmpdir(), "ecmw-e2e-"));
        await using stack = await startStack({
            blockSeconds,
            dataDir: data.path,
            webRoot: WEB_ROOT,
        });
        await use(stack);
    },

    newUser: ({ newPerson }, use) =>
        use(async (name) => {
            const person = await newPerson();
            await person.createIdentity();
            await person.setDisplayName(name);
            return person;
        }),

    newPerson: async ({ browser, stack }, use, testInfo) => {
        const people: Person[] = [];
        const pageErrors: string[] = [];
        await use(async (options, url = stack.url) => {
            const context = await browser.newContext({ ...PHONE, ...options });
            context.on("weberror", (failure) => {
                const error = failure.error();
                pageErrors.push(error.stack ?? error.message);
            });
            const person = await Person.arrive(context, url);
            people.push(person);
            return person;
        });

        const failed = testInfo.status !== testInfo.expectedStatus;
        for (const [index, { context, page }] of people.entries()) {
            if (failed && !page.isClosed()) {
                const file = testInfo.outputPath(`person-${index + 1}.png`);
                await page.screenshot({ path: file });
                await testInfo.attach(`person ${index + 1}`, { path: file });
            }
            await context.close();
        }
        expect(pageErrors, "uncaught errors in the app").toEqual([]);
    },
});
