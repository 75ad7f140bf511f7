import { z } from "zod";

import { networkSchema } from "@ecmw/store";

export const configSchema = z.object({
    network: networkSchema,
    serverUrl: z.string(),
    /** A site for trying the browser, where the server has one. */
    testSiteUrl: z.string().optional(),
});
export type AppConfig = z.infer<typeof configSchema>;
