import { once } from "node:events";
import * as fs from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { assertCanListen, lockDataDir } from "../lib/claim.ts";
import { readSettings } from "../lib/settings.ts";
import { playwrightReport, tallyRun, unitReport } from "../lib/testReports.ts";
import { hashWebInputs } from "../lib/webBuild.ts";

const scratch = () => fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-"));

describe("settings", () => {
    it("listens on loopback unless told otherwise", () => {
        expect(readSettings({ HOST: "laptop.lan", PORT: "" })).toMatchObject({
            host: "127.0.0.1",
            port: 8080,
        });
        expect(readSettings({ PORT: " 3000\n" }).port).toBe(3000);
    });

    it.each(["http", "-1", "80.5", "1e3", "65536"])(
        "names the fault in PORT=%s",
        (PORT) => {
            expect(() => readSettings({ PORT })).toThrow(`PORT is "${PORT}"`);
        },
    );
});

describe("claims", () => {
    it("says that a port is taken", async () => {
        await using other = createServer().listen(0, "127.0.0.1");
        await once(other, "listening");
        const { port } = other.address();
        await expect(assertCanListen("127.0.0.1", port)).rejects.toThrow(
            `Port ${port} is in use`,
        );
    });

    it("lets one run at a time use a data folder", () => {
        using folder = scratch();
        const first = lockDataDir(folder.path);
        expect(() => lockDataDir(folder.path)).toThrow("another run");
        first[Symbol.dispose]();
        expect(() => lockDataDir(folder.path)[Symbol.dispose]()).not.toThrow();
    });
});

describe("the web build's inputs", () => {
    it.each([
        ["apps/mobile/src/App.tsx", true],
        ["apps/mobile/assets/icon.png", true],
        ["packages/client/src/core/vault/open.ts", true],
        ["pnpm-lock.yaml", true],
        ["apps/mobile/dist/web/index.html", false],
        ["apps/mobile/src/__tests__/App.test.tsx", false],
        ["apps/mobile/node_modules/x/index.js", false],
        ["apps/server/src/index.ts", false],
    ])("editing %s calls for a rebuild: %s", (name, rebuilds) => {
        using root = scratch();
        const file = path.join(root.path, name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, "one");
        const before = hashWebInputs(root.path);
        fs.writeFileSync(file, "two");
        expect(hashWebInputs(root.path) !== before).toBe(rebuilds);
    });
});

describe("the test total", () => {
    it("counts a file that did not load as a failure", () => {
        const tally = unitReport.parse({
            numFailedTests: 1,
            numPassedTests: 4,
            testResults: [
                { assertionResults: [{}], status: "failed" },
                { assertionResults: [], status: "failed" },
            ],
        });
        expect(tally).toEqual({ failed: 2, passed: 4 });
    });

    it("counts a flaky browser test as a failure", () => {
        const stats = { expected: 3, flaky: 1, unexpected: 1 };
        expect(playwrightReport.parse({ stats }).failed).toBe(2);
    });

    it("never reports a crashed runner as clean", () => {
        expect(tallyRun(false, { failed: 0, passed: 7 }).failed).toBe(1);
        expect(tallyRun(true, undefined).failed).toBe(1);
        expect(tallyRun(true, { failed: 0, passed: 7 }).failed).toBe(0);
    });
});
