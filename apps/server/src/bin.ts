// The built server's entry. An older Node cannot even parse the rest, so this says why first.
const NODE_MAJOR = 24;

if (Number.parseInt(process.versions.node) < NODE_MAJOR) {
    console.error(
        `The server needs Node ${NODE_MAJOR} or later, and this is ${process.version}.`,
    );
    process.exit(1);
}
await import("./main.ts");
