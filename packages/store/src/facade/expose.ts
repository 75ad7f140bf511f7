type Method = (...args: never[]) => unknown;

/** Marks each method that is exposed with `true`, and nests for a service inside another. */
export type Allowlist<Service> = {
    [Name in keyof Service]?: Service[Name] extends Method
        ? true
        : Allowlist<Service[Name]>;
};

/** A deep `Pick`, so that signatures and their comments are the service's own. */
export type Exposed<Service, Allowed> = {
    readonly [Name in keyof Service as Name & keyof Allowed]: Allowed[Name &
        keyof Allowed] extends true
        ? Service[Name]
        : Exposed<Service[Name], Allowed[Name & keyof Allowed]>;
};

/**
 * Makes an object with the allowed methods and nothing else. Each call looks its service up anew,
 * so the object holds no reference to it, and `getService` can refuse by throwing.
 */
export function expose<
    Service extends object,
    Allowed extends Allowlist<Service>,
>(getService: () => Service, allowed: Allowed): Exposed<Service, Allowed> {
    return forward(getService, allowed) as Exposed<Service, Allowed>;
}

function forward(getService: () => object, allowed: object): object {
    const members = Object.entries(allowed).map(
        ([name, nested]: [string, object | true]): [string, object] => [
            name,
            nested === true
                ? (...args: never[]): unknown => {
                      const service = getService();
                      return (Reflect.get(service, name) as Method).apply(
                          service,
                          args,
                      );
                  }
                : forward(
                      () => Reflect.get(getService(), name) as object,
                      nested,
                  ),
        ],
    );
    return Object.fromEntries(members);
}
