// Loaded into a server under test. Resident size would also count garbage, and what the allocator keeps.
process.on("SIGUSR2", () => {
    // The first pass only queues dead buffers for freeing.
    globalThis.gc();
    globalThis.gc();
    const { external, heapUsed } = process.memoryUsage();
    console.log(`Live bytes: ${heapUsed + external}`);
});
