export interface TableDeclaration<Column extends string = string> {
    /** For each column, in plain words: what it is and why routing needs it. */
    columns: Record<Column, string>;
    /** When a row is deleted. */
    deleted: string;
    /** What one row stands for. */
    holds: string;
}

export const versionDeclarations: Record<string, TableDeclaration> = {
    schema_versions: {
        holds: "How far one part of the database has been upgraded. It is about no person.",
        deleted: "Never.",
        columns: {
            domain: "The part of the server.",
            version: "How many of its upgrades have run.",
        },
    },
};
