import { fork } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import path from "node:path";

import { COMPILE_CACHE } from "./site.ts";

const MAIN = path.join(import.meta.dirname, "phoneMain.ts");

/** What a call gives if the phone was killed before it answered. */
export const KILLED = Symbol("killed");

/** Runs phoneMain.ts, and starts it again on the same files after a kill. */
export class PhoneProcess {
    #args;
    #child;
    #folder;
    #lastId = 0;
    #started;
    #waiting = new Map();

    constructor(site, name, phrase) {
        this.name = name;
        this.#args = [site.url, phrase];
        this.#folder = path.join(site.folder, name);
        fs.mkdirSync(this.#folder);
        fs.writeFileSync(path.join(this.#folder, "trouble"), "");
        site.resources.defer(() => {
            this.#args = null;
            return this.kill();
        });
    }

    /** What it wrote to one of its logs, in all its lives. */
    logged(file) {
        const all = fs.readFileSync(path.join(this.#folder, file), "utf8");
        return all.split("\0").slice(0, -1);
    }

    async call(name, ...args) {
        if ((await (this.#started ??= this.#start())) === KILLED) return KILLED;
        const id = ++this.#lastId;
        this.#child.send({ args, id, name }, () => undefined);
        return this.#answer(id);
    }

    /** At once, or at one of the moments that phoneMain.ts knows. */
    async kill(moment) {
        if (!this.#started) return;
        const ended = once(this.#child, "exit");
        if (moment) await this.call("dieAt", moment);
        else this.#child.kill("SIGKILL");
        await ended;
    }

    #answer(id) {
        const answer = Promise.withResolvers();
        this.#waiting.set(id, answer);
        return answer.promise;
    }

    #start() {
        if (!this.#args) throw new Error("The test has ended.");
        this.#child = fork(MAIN, this.#args, {
            cwd: this.#folder,
            env: COMPILE_CACHE,
            execArgv: [],
        })
            .on("message", ({ id, result }) => {
                this.#waiting.get(id)?.resolve(result);
                this.#waiting.delete(id);
            })
            .on("exit", (_, signal) => {
                this.#started = undefined;
                for (const { reject, resolve } of this.#waiting.values()) {
                    if (signal === "SIGKILL") resolve(KILLED);
                    else reject(new Error(`${this.name} crashed.`));
                }
                this.#waiting.clear();
            });
        return this.#answer(0);
    }
}
