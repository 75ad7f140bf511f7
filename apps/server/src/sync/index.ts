import { defineDomain, type Domain } from "../domain.ts";

export const sync: Domain = defineDomain({
    name: "sync",
    migrations: [],
    tables: {},
    start: () => undefined,
});
