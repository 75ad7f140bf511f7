import { defineDomain, type Domain } from "../domain.ts";

export const pairing: Domain = defineDomain({
    name: "pairing",
    migrations: [],
    tables: {},
    start: () => undefined,
});
