#!/usr/bin/env node
// The installed package's command: `npm start`, from anywhere. Like the launcher, it runs on Node 20.
import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

const PACKAGE = path.join(import.meta.dirname, "..");

/**
 * @param {string} variable
 * @param {string} usual its default, from the home folder
 */
function userFolder(variable, usual) {
    return path.resolve(homedir(), process.env[variable] || usual, "ecmw");
}

function hashPackage() {
    const hash = createHash("sha256");
    const names = fs.readdirSync(PACKAGE, {
        encoding: "utf8",
        recursive: true,
    });
    for (const name of names.sort()) {
        const file = path.join(PACKAGE, name);
        if (fs.statSync(file).isFile())
            hash.update(`${name}\0`).update(fs.readFileSync(file));
    }
    return hash.digest("hex").slice(0, 16);
}

/** Node runs no TypeScript under node_modules, and npm may delete whatever is built there. */
function copyToCache() {
    const copy = path.join(
        userFolder("XDG_CACHE_HOME", ".cache"),
        hashPackage(),
    );
    if (fs.existsSync(copy)) return copy;
    console.log(`Setting up in ${copy} …`);
    try {
        const draft = `${copy}-${process.pid}`;
        fs.cpSync(PACKAGE, draft, { recursive: true });
        fs.renameSync(draft, copy);
    } catch (error) {
        console.error(
            `${String(error)}\nSet XDG_CACHE_HOME to a folder that you can write to.`,
        );
        process.exit(1);
    }
    return copy;
}

const isInstalled = PACKAGE.split(path.sep).includes("node_modules");
const root = isInstalled ? copyToCache() : PACKAGE;
// Apart from both the package and the cache, so that an upgrade loses nothing.
if (isInstalled && !process.env["DATA_DIR"]?.trim())
    process.env["DATA_DIR"] = userFolder("XDG_DATA_HOME", ".local/share");

process.argv.splice(2, 0, path.join(root, "scripts", "start.ts"));
await import(pathToFileURL(path.join(root, "scripts", "launch.js")).href);
