import { defineDomain, type Domain } from "../domain.ts";

export const privacy: Domain = defineDomain({
    name: "privacy",
    migrations: [],
    tables: {},
    start: () => undefined,
});
