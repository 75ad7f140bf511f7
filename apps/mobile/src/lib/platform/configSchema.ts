import { z } from "zod";

import { MAINNET, networkSchema } from "@ecmw/store";

export const configSchema = z.object({
    network: networkSchema.default(MAINNET),
    serverUrl: z.string(),
    /** A site for trying the browser, where the server has one. */
    testSiteUrl: z.string().optional(),
});
export type AppConfig = z.infer<typeof configSchema>;
