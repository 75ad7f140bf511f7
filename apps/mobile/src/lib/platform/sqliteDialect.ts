import {
    openDatabaseAsync,
    type SQLiteBindParams,
    type SQLiteDatabase,
} from "expo-sqlite";
import {
    type CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    type Driver,
    type QueryResult,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from "kysely";

const DATABASE_FILE = "ecmw.db";

function connect(database: SQLiteDatabase): DatabaseConnection {
    return {
        async executeQuery<Row>({
            sql,
            parameters,
        }: CompiledQuery): Promise<QueryResult<Row>> {
            const statement = await database.prepareAsync(sql);
            try {
                const result = await statement.executeAsync<Row>(
                    parameters as SQLiteBindParams,
                );
                return {
                    rows: await result.getAllAsync(),
                    insertId: BigInt(result.lastInsertRowId),
                    numAffectedRows: BigInt(result.changes),
                };
            } finally {
                // SQLite frees the statement either way. An error here repeats the query's, and would hide its message.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        streamQuery() {
            throw new Error("The app's database does not stream.");
        },
    };
}

function createDriver(): Driver {
    let database: SQLiteDatabase;
    return {
        async init() {
            database = await openDatabaseAsync(DATABASE_FILE);
        },
        acquireConnection: () => Promise.resolve(connect(database)),
        releaseConnection: () => Promise.resolve(),
        beginTransaction: () => database.execAsync("begin"),
        commitTransaction: () => database.execAsync("commit"),
        rollbackTransaction: () => database.execAsync("rollback"),
        destroy: () => database.closeAsync(),
    };
}

/** Kysely over expo-sqlite's async API, the only one that also works on the web. */
export const sqliteDialect: Dialect = {
    createAdapter: () => new SqliteAdapter(),
    createDriver,
    createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    createQueryCompiler: () => new SqliteQueryCompiler(),
};
