export type Mutex = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each piece of work after the one before it has ended. */
export function mutex(): Mutex {
    let last: Promise<unknown> = Promise.resolve();
    return (work) => {
        const result = last.then(work);
        last = result.catch(() => undefined);
        return result;
    };
}
