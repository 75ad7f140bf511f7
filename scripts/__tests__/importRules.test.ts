import { cruise } from "dependency-cruiser";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "vitest";

import config from "../../dependency-cruiser.config.js";

const CLIENT = "packages/client/src";
const SERVER = "apps/server/src";

/** The rules that a tree breaks when each file imports a type from the next. */
async function brokenBy(...files) {
    using tree = fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-imports-"));
    const baseDir = fs.realpathSync(tree.path);
    for (const [index, file] of files.entries()) {
        const next = files[index + 1];
        const from = next && `./${path.relative(path.dirname(file), next)}`;
        fs.mkdirSync(path.join(baseDir, path.dirname(file)), {
            recursive: true,
        });
        fs.appendFileSync(
            path.join(baseDir, file),
            from ? `import type { Next } from "${from}";\n` : "",
        );
    }
    const { output } = await cruise(files, {
        ...config.options,
        baseDir,
        ruleSet: config,
        validate: true,
    });
    return [...new Set(output.summary.violations.map(({ rule }) => rule.name))];
}

test.each([
    [
        `${CLIENT}/account.ts`,
        `${CLIENT}/direct/a.ts`,
        `${CLIENT}/direct/b.ts`,
        `${CLIENT}/core/errors.ts`,
    ],
    [`${CLIENT}/core/__tests__/a.test.ts`, `${CLIENT}/account.ts`],
    [
        `${SERVER}/relay/a.ts`,
        `${SERVER}/identity/a.ts`,
        "packages/wire/src/a.ts",
    ],
])("%s may import %s", async (...files) => {
    expect(await brokenBy(...files)).toEqual([]);
});

test.each([
    [
        "no-circle",
        `${CLIENT}/direct/a.ts`,
        `${CLIENT}/direct/b.ts`,
        `${CLIENT}/direct/a.ts`,
    ],
    [
        "no-circle",
        "apps/mobile/src/a.tsx",
        "apps/mobile/src/b.ts",
        "apps/mobile/src/a.tsx",
    ],
    ["no-upward-import", `${CLIENT}/core/sync/a.ts`, `${CLIENT}/contacts/a.ts`],
    ["no-upward-import", `${CLIENT}/contacts/a.ts`, `${CLIENT}/settings/a.ts`],
    ["no-upward-import", `${CLIENT}/direct/a.ts`, `${CLIENT}/account.ts`],
    ["no-upward-import", `${SERVER}/http/a.ts`, `${SERVER}/relay/a.ts`],
    ["not-in-a-layer", `${CLIENT}/helpers/a.ts`, `${CLIENT}/core/errors.ts`],
    [
        "browser-sees-only-a-wallet",
        `${CLIENT}/browser/a.ts`,
        `${CLIENT}/contacts/a.ts`,
    ],
    [
        "wallet-knows-no-chats",
        `${CLIENT}/wallet/send/a.ts`,
        `${CLIENT}/conversations/a.ts`,
    ],
    ["no-upward-package", `${SERVER}/relay/a.ts`, `${CLIENT}/core/errors.ts`],
    ["no-upward-package", "apps/mobile/src/a.ts", `${CLIENT}/index.ts`],
])("%s stops %s from importing %s", async (rule, ...files) => {
    expect(await brokenBy(...files)).toEqual([rule]);
});
