import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";

import { until, World } from "@ecmw/testkit";
import {
    Postgres,
    queryPostgres,
    startBalancer,
    startServerProcess,
} from "@ecmw/testkit/servers";

import { PATIENCE_MS } from "./run.ts";

const PROBE = new URL("memoryProbe.ts", import.meta.url).href;
/** Most of a process's start is compiling, and these tests start hundreds. */
export const COMPILE_CACHE = {
    NODE_COMPILE_CACHE: path.resolve("node_modules/.cache/faults"),
};

/** Production servers behind one address: one process on SQLite, or two on a PostgreSQL of their own. */
export class Site {
    /** Whatever ends with the test. */
    resources = new AsyncDisposableStack();
    servers = [];
    /** Of the servers that are up. */
    urls = [];

    static async start(engine, settings = {}) {
        const site = new Site();
        const { resources } = site;
        onTestFinished(() => resources.disposeAsync());
        site.folder = resources.use(
            fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-faults-")),
        ).path;
        site.dataDir = path.join(site.folder, "data");
        site.settings = {
            ...COMPILE_CACHE,
            DATA_DIR: site.dataDir,
            // Everyone here shares one network address.
            RATE_SCALE: "1000",
            ...settings,
        };
        if (engine === "PostgreSQL") {
            site.postgres = resources.use(await Postgres.start());
            await site.query("create database live");
            site.settings.DATABASE_URL = new URL(
                "live",
                site.postgres.url,
            ).href;
        }
        site.balancer = resources.use(await startBalancer(site.urls));
        site.url = site.balancer.url;
        await site.startServers();
        site.world = resources.adopt(World.at(site.url), (world) =>
            world.close(),
        );
        return site;
    }

    /** Returns how to put the server's data back as it is now. */
    async backUp() {
        const copy = async (from, to) => {
            await this.killServers();
            if (this.postgres) {
                await this.query(`drop database if exists ${to} with (force)`);
                await this.query(`create database ${to} template ${from}`);
            } else {
                const at = {
                    backup: `${this.dataDir}.old`,
                    live: this.dataDir,
                };
                fs.rmSync(at[to], { force: true, recursive: true });
                fs.cpSync(at[from], at[to], { recursive: true });
            }
            await this.startServers();
        };
        await copy("live", "backup");
        return () => copy("backup", "live");
    }

    /** The kernel fails every write past this place in a file, by whichever processes hold the data. */
    async capFiles(bytes) {
        const writers = this.postgres
            ? [
                  this.postgres,
                  ...(await this.query("select pid from pg_stat_activity")),
              ]
            : this.servers.map(({ child }) => child);
        const { gid, uid } = fs.statSync(this.postgres?.folder ?? this.folder);
        for (const { pid } of writers) {
            const { stderr } = spawnSync(
                "prlimit",
                [`--pid=${pid}`, `--fsize=${bytes}:`],
                { encoding: "utf8", gid, uid },
            );
            // The backend that listed the others has ended.
            expect(stderr, "prlimit").toMatch(/^$|No such process/);
        }
    }

    async killServers(chosen = [...this.servers]) {
        for (const server of chosen) {
            expect(server.child.exitCode, server.output()).toBeNull();
            this.urls.splice(this.servers.indexOf(server), 1);
            this.servers.splice(this.servers.indexOf(server), 1);
            await server.stop("SIGKILL");
        }
    }

    /** What the first server holds after a full collection. */
    async liveMegabytes() {
        const [{ child, output }] = this.servers;
        const seen = output().length;
        child.kill("SIGUSR2");
        const [, bytes] = await until(() =>
            /Live bytes: (\d+)\n/.exec(output().slice(seen)),
        );
        return bytes / 2 ** 20;
    }

    /** Two real clients in this process, with their databases on disk. */
    async newFriends() {
        const friends = [];
        for (const name of ["one.db", "other.db"])
            friends.push(
                await this.world.newPerson({
                    file: path.join(this.folder, name),
                }),
            );
        await this.world.befriend(...friends);
        await this.world.settle();
        return friends;
    }

    /** Moves the phones' clocks in steps, so that their retries come sooner. */
    passTime(stepMs, isDone) {
        return until(async () => {
            this.world.jump(stepMs);
            await sleep(100);
            return isDone();
        }, PATIENCE_MS);
    }

    query(text) {
        return queryPostgres(this.postgres.url, text);
    }

    /** Starts those that are missing, each on a new port. */
    async startServers() {
        while (this.servers.length < (this.postgres ? 2 : 1)) {
            const server = await startServerProcess(this.settings, {
                nodeFlags: ["--expose-gc", "--import", PROBE],
            });
            this.resources.defer(() =>
                this.killServers(this.servers.filter((up) => up === server)),
            );
            this.servers.push(server);
            this.urls.push(server.url);
        }
    }
}
