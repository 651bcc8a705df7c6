#!/usr/bin/env node
/** The packaged server's entry. In the tarball, the built browser app lies beside it. */
import { join } from "node:path";
import { runCli } from "./cli";

await runCli(process.argv.slice(2), async () => ({ webRoot: join(import.meta.dirname, "web") }));
