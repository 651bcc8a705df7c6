export { runCli } from "./cli";
export type { DevServer } from "./office";
