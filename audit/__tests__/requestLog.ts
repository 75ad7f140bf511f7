// A planted leak, loaded into the server's process: the access log that most servers keep.
import { subscribe } from "node:diagnostics_channel";

subscribe("http.server.request.start", ({ request: { headers } }) =>
    console.log(headers["x-forwarded-for"], headers["user-agent"]),
);
