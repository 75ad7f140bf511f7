import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";

import { until } from "@ecmw/testkit";
import { MINUTE } from "@ecmw/wire";
import { networkSchema } from "@ecmw/wire/chain";

import { ROOT } from "../lib/paths.ts";
import { hashWebInputs } from "../lib/webBuild.ts";

const PATIENCE = 8 * MINUTE;

const scratch = fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-package-"));
const at = (...names) => path.join(scratch.path, ...names);
const run = async (cwd, program, ...args) =>
    (await promisify(execFile)(program, args, { cwd })).stdout.trim();
const filesOf = (project) =>
    fs
        .readdirSync(at(project, "node_modules", "ecmw"), { recursive: true })
        .sort();

async function install(project, source) {
    fs.mkdirSync(at(project));
    fs.writeFileSync(at(project, "package.json"), "{}");
    await run(
        at(project),
        "npm",
        "install",
        "--prefix=.",
        "--no-audit",
        source,
    );
}

beforeAll(async () => {
    const tarball = await run(
        ROOT,
        "npm",
        "pack",
        "--silent",
        `--pack-destination=${at()}`,
    );
    await install("from tarball", at(tarball));
}, PATIENCE);
afterAll(scratch.remove, PATIENCE);

test("the tarball has all that the web build is made from", () => {
    expect(hashWebInputs(at("from tarball", "node_modules", "ecmw"))).toBe(
        hashWebInputs(ROOT),
    );
});

test("a git URL installs the same files", { timeout: PATIENCE }, async () => {
    fs.cpSync(at("from tarball", "node_modules", "ecmw"), at("repository"), {
        recursive: true,
    });
    const git = (...args) =>
        run(
            at("repository"),
            "git",
            "-c",
            "user.name=Test",
            "-c",
            "user.email=test@example.com",
            ...args,
        );
    await git("init");
    await git("add", ".");
    await git("commit", "--no-gpg-sign", "--message=Release");
    await install("from git", `git+file://${at("repository")}`);
    expect(filesOf("from git")).toEqual(filesOf("from tarball"));
});

test(
    "npx ecmw runs outside the checkout, keeps its data apart, and stops on Ctrl-C",
    { timeout: PATIENCE },
    async () => {
        const child = spawn(
            "npx",
            ["--no", "--prefix=.", "--", "ecmw", "--no-web"],
            {
                cwd: at("from tarball"),
                detached: true,
                env: {
                    ...process.env,
                    DATA_DIR: "",
                    DATABASE_URL: "",
                    // pnpm's store would otherwise move with XDG_DATA_HOME, and be downloaded again.
                    pnpm_config_store_dir: await run(
                        ROOT,
                        "pnpm",
                        "store",
                        "path",
                    ),
                    PORT: "0",
                    XDG_CACHE_HOME: at("cache"),
                    XDG_DATA_HOME: at("data"),
                },
                stdio: ["ignore", "pipe", "pipe"],
            },
        );
        const closed = once(child, "close");
        let output = "";
        for (const stream of [child.stdout, child.stderr])
            stream.on("data", (text) => (output += text));
        let health;
        try {
            await until(
                () => output.includes("Ctrl-C") || child.exitCode !== null,
                PATIENCE - MINUTE,
            );
            expect(output).toContain(`Data is in ${at("data", "ecmw")}.`);
            const [, networkFile] = /ECMW_NETWORK_FILE="(.+)"/.exec(output);
            expect(
                networkSchema.parse(
                    JSON.parse(fs.readFileSync(networkFile, "utf8")),
                ),
            ).toMatchObject({ chainId: 31_337, isTest: true });
            health = `${/http:\/\/127\.0\.0\.1:\d+/.exec(output.split("Server").at(-1))[0]}/health`;
            expect(await (await fetch(health)).text()).toBe("ok");
        } finally {
            // A terminal sends it to the whole group.
            if (child.exitCode === null) process.kill(-child.pid, "SIGINT");
            await closed;
        }
        await expect(fetch(health)).rejects.toThrow();
        expect(fs.readdirSync(at("data", "ecmw"), { recursive: true })).toEqual(
            expect.arrayContaining([
                "chain/state.json",
                "server/server.sqlite",
            ]),
        );
    },
);
