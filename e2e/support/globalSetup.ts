export { buildWebIfStale as default } from "../../scripts/lib/webBuild.ts";
