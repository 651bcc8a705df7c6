/** A real nginx on loopback, in front of a test office. It needs no root. */

import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestOffice } from "@dictation/office/testing/testOffice";
import { onTestFinished, vi } from "vitest";
import { freePort } from "../../../scripts/freePort";
import { provideProgram } from "../../../scripts/programs";

export interface Nginx {
  url: string;
  /** Starts it anew with these lines in its `server` block. They may use the zone `slow`, of one request a second. */
  serve(lines: string): Promise<void>;
}

export async function nginxFor(office: TestOffice): Promise<Nginx> {
  const program = provideProgram("nginx");
  const folder = await mkdtemp(join(tmpdir(), "test-nginx-"));
  const port = await freePort("127.0.0.1");
  await writeFile(join(folder, "tls.pem"), `${office.certPem}\n${office.keyPem}`);
  let running: ChildProcess | undefined;

  async function stop(): Promise<void> {
    if (running?.kill()) await once(running, "exit");
  }

  async function serve(lines: string): Promise<void> {
    await stop();
    await writeFile(join(folder, "nginx.conf"), configuration(port, lines));
    running = spawn(program, ["-p", folder, "-c", "nginx.conf", "-e", "stderr"], {
      stdio: "inherit",
    });
    await vi.waitFor(() => once(connect(port, "127.0.0.1").end(), "connect"), 10_000);
  }

  onTestFinished(() => stop().then(() => rm(folder, { recursive: true })));
  return { url: `https://localhost:${port}`, serve };
}

function configuration(port: number, lines: string): string {
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];
  return `
    daemon off; master_process off; pid nginx.pid; error_log stderr emerg; events {}
    http {
      access_log off; ${temporary.map((use) => `${use}_temp_path ${use};`).join(" ")}
      limit_req_zone $binary_remote_addr zone=slow:1m rate=1r/s;
      server {
        listen 127.0.0.1:${port} ssl; ssl_certificate tls.pem; ssl_certificate_key tls.pem;
        ${lines}
      }
    }`;
}
