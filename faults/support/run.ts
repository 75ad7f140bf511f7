export const SEED = Number(process.env.FAULTS_SEED ?? 1);
export const ENGINES = ["SQLite", "PostgreSQL"];
/** How long any one step may take to come right. */
export const PATIENCE_MS = 180_000;

export const sized = (sizes) => sizes[process.env.FAULTS_SIZE ?? "short"];

export const times = (length, make) =>
    Array.from({ length }, (_, index) => make(index));

export function note(title, figures) {
    const parts = Object.entries(figures).map(
        ([name, value]) => `${Math.round(value).toLocaleString("en")} ${name}`,
    );
    console.log(`${title}: ${parts.join(", ")}`);
}
