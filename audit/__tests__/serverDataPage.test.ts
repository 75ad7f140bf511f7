import { format } from "prettier";
import { expect, test } from "vitest";

import { columnsOf, declaredTables } from "@ecmw/server";

const INTRODUCTION = `# What the server stores

Every table and column of the server's database. [Privacy](privacy.md) explains the guarantee and its limits. A
table that names an account or a mailbox is [stored in three parts](server.md#what-the-files-show), with no other columns.

This page is generated from the declarations in the server's source, which the app shows under Settings → Privacy. After
changing one, run \`node scripts/launch.js vitest run serverDataPage --update\`.`;

test("the page on stored data says what the declarations say", async () => {
    const sections = Object.entries(declaredTables).map(
        ([table, declaration]) =>
            [
                `## ${table}\n\n${declaration.holds}\n\n**Deleted:** ${declaration.deleted}\n`,
                "| Column | Why it is kept |\n| - | - |",
                ...columnsOf(declaration).map(
                    ({ name, why }) => `| \`${name}\` | ${why} |`,
                ),
            ].join("\n"),
    );
    const page = [INTRODUCTION, ...sections].join("\n\n");
    await expect(
        await format(page, { parser: "markdown" }),
    ).toMatchFileSnapshot("../../docs/server-data.md");
});
