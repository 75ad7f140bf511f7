export interface TableDeclaration<Column extends string = string> {
    /** For each column, in plain words: what it is and why routing needs it. */
    columns: Record<Column, string>;
    /** When a row is deleted. */
    deleted: string;
    /** What one row stands for. */
    holds: string;
}
