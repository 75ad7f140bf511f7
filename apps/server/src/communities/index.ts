import { defineDomain, type Domain } from "../domain.ts";

export const communities: Domain = defineDomain({
    name: "communities",
    migrations: [],
    tables: {},
    start: () => undefined,
});
