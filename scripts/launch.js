// The entry of every npm script. It runs on Node 20 with nothing installed, sets up Node 24, pnpm
// and the dependencies where they are missing, and then runs the command that it was given.
import { spawn, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { constants } from "node:os";
import path from "node:path";

const NODE_MAJOR = 24;
const ROOT = path.join(import.meta.dirname, "..");
const TOOLS = path.join(ROOT, ".tools");
const CONDA_NODE = path.join(TOOLS, "node-conda");
const NPM_NODE = path.join(TOOLS, "node-npm");
const PNPM = path.join(TOOLS, "pnpm");

const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    PATH: [
        path.join(CONDA_NODE, "bin"),
        path.join(NPM_NODE, "node_modules", ".bin"),
        path.join(PNPM, "node_modules", ".bin"),
        path.join(ROOT, "node_modules", ".bin"),
        process.env["PATH"],
    ].join(path.delimiter),
};

/**
 * @param {string} program
 * @returns {string} what `--version` prints, or "" if the program does not run
 */
function versionOf(program) {
    const { status, stdout } = spawnSync(program, ["--version"], {
        encoding: "utf8",
        env,
    });
    return status === 0 ? stdout.trim().replace(/^v/, "") : "";
}

/**
 * @param {string} program
 * @param {string[]} args
 * @returns {boolean}
 */
function succeeds(program, args) {
    const { signal, status } = spawnSync(program, args, {
        cwd: ROOT,
        env,
        stdio: "inherit",
    });
    if (signal) process.exit(128 + constants.signals[signal]);
    return status === 0;
}

/**
 * @param {string} message
 * @returns {never}
 */
function fail(message) {
    console.error(`${message} The output above gives the cause.`);
    process.exit(1);
}

/**
 * @param {string} folder
 * @param {string} name
 * @param {string} version
 */
function installFromNpm(folder, name, version) {
    fs.rmSync(folder, { force: true, recursive: true });
    fs.mkdirSync(folder, { recursive: true });
    // Both packages put their binary in place from an install script.
    const manifest = {
        allowScripts: { [name]: true },
        dependencies: { [name]: version },
    };
    fs.writeFileSync(
        path.join(folder, "package.json"),
        JSON.stringify(manifest),
    );
    const quiet = ["--no-audit", "--no-fund", "--loglevel=error"];
    if (!succeeds("npm", ["install", "--prefix", folder, ...quiet])) {
        fail(`Could not install ${name} ${version} from npm.`);
    }
}

function ensureNode() {
    if (Number.parseInt(versionOf("node")) >= NODE_MAJOR) return;
    console.log(`Installing Node ${NODE_MAJOR} in .tools/ …`);
    fs.rmSync(CONDA_NODE, { force: true, recursive: true });
    const fromConda = succeeds("micromamba", [
        ...["create", "--yes", "--quiet", "--prefix", CONDA_NODE],
        ...["--override-channels", "--channel", "conda-forge"],
        `nodejs=${NODE_MAJOR}`,
    ]);
    if (!fromConda) installFromNpm(NPM_NODE, "node", String(NODE_MAJOR));
}

function ensurePnpm() {
    /** @type {{ packageManager: string }} */
    const manifest = JSON.parse(
        fs.readFileSync(path.join(ROOT, "package.json"), "utf8"),
    );
    const pinned = manifest.packageManager.replace("pnpm@", "");
    if (versionOf("pnpm") === pinned) return;
    console.log(`Installing pnpm ${pinned} in .tools/ …`);
    installFromNpm(PNPM, "pnpm", pinned);
}

function ensureDependencies() {
    const stamp = path.join(ROOT, "node_modules", ".installed-lockfile");
    const lockfile = createHash("sha256")
        .update(fs.readFileSync(path.join(ROOT, "pnpm-lock.yaml")))
        .digest("hex");
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === lockfile) {
        return;
    }
    console.log("Installing dependencies …");
    if (!succeeds("pnpm", ["install", "--frozen-lockfile"])) {
        fail("Could not install the dependencies.");
    }
    fs.writeFileSync(stamp, lockfile);
}

ensureNode();
ensurePnpm();
ensureDependencies();

const [command = "", ...args] = process.argv.slice(2);
const child = command.endsWith(".ts")
    ? spawn("node", [command, ...args], { env, stdio: "inherit" })
    : spawn(command, args, { env, stdio: "inherit" });

// Outlive the child, so that the prompt returns only once everything has stopped.
for (const signal of /** @type {const} */ (["SIGHUP", "SIGINT", "SIGTERM"])) {
    process.on(signal, () => child.kill(signal));
}
child.on("exit", (code, signal) => {
    process.exit(signal ? 128 + constants.signals[signal] : code);
});
