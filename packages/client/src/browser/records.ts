import { z } from "zod";

import { defineCollection, ONLY } from "../core/database/index.ts";

export const MAX_BOOKMARKS = 200;
export const MAX_TITLE_LENGTH = 80;

const bookmarkSchema = z.object({
    /** Derived from the URL, so that two devices that bookmark one page make one record. */
    id: z.string(),
    url: z.url({ protocol: /^https?$/ }),
    title: z.string(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarks = defineCollection({
    name: "bookmarks",
    schema: bookmarkSchema,
    resident: true,
    key: ({ id }) => id,
});

const sitePermissionSchema = z.object({
    origin: z.string(),
    address: z.string(),
    grantedAt: z.int(),
});
export type SitePermission = z.infer<typeof sitePermissionSchema>;

/** Not synced: a site is connected only on the device where that was approved. */
export const sitePermissions = defineCollection({
    name: "sitePermissions",
    schema: sitePermissionSchema,
    resident: true,
    key: ({ origin }) => origin,
});

/** Not synced, like a connection. */
export const metaMaskSites = defineCollection({
    name: "metaMaskSites",
    schema: z.object({ origin: z.string() }),
    resident: true,
    key: ({ origin }) => origin,
});

/** The test site's address comes from the configuration, so only its removal is stored. */
export const testSiteChoice = defineCollection({
    name: "testSiteChoice",
    schema: z.object({ isRemoved: z.boolean() }),
    resident: true,
    key: () => ONLY,
});
