import { defineDomain, type Domain } from "../domain.ts";

export const chain: Domain = defineDomain({
    name: "chain",
    migrations: [],
    tables: {},
    start: () => undefined,
});
