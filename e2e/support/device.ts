import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  startTestOffice,
  type TestOffice,
  type TestOfficeOptions,
} from "@dictation/office/testing/testOffice";
import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { findChromium } from "../../scripts/chromium";
import { WEB_ROOT } from "../../scripts/webBuild";
import { qrVideo, tapeWav } from "./media";

export interface DeviceOptions {
  office?: TestOfficeOptions;
  browser?: BrowserContextOptions;
  /** A WAV file's bytes, in place of the rising tone. */
  sound?: Buffer;
  /** The text of the code in front of the camera, in place of the office's address. */
  code?: string;
  /** A Y4M file's bytes, in place of the QR code. */
  video?: Buffer;
}

/** A phone-sized Chromium with a profile on disk, and a stand-in office of its own. */
export class Device {
  context!: BrowserContext;
  page!: Page;
  /** Uncaught errors, and attempts to reach anything but the office. */
  readonly faults: string[] = [];

  private constructor(
    readonly office: TestOffice,
    private readonly folder: string,
    private readonly options: DeviceOptions,
  ) {}

  static async start(options: DeviceOptions = {}): Promise<Device> {
    const office = await startTestOffice({ webRoot: WEB_ROOT, ...options.office });
    const folder = await mkdtemp(join(tmpdir(), "dictation-browser-"));
    await writeFile(join(folder, "microphone.wav"), options.sound ?? tapeWav());
    await writeFile(
      join(folder, "camera.y4m"),
      options.video ?? qrVideo(options.code ?? office.url),
    );
    const device = new Device(office, folder, options);
    await device.launch();
    return device;
  }

  async launch(): Promise<void> {
    const { folder, office, faults } = this;
    const origin = this.options.office?.origin ?? office.url;
    this.context = await chromium.launchPersistentContext(join(folder, "profile"), {
      executablePath: findChromium(),
      viewport: { width: 390, height: 844 },
      permissions: ["microphone", "camera", "clipboard-read", "clipboard-write"],
      ...this.options.browser,
      args: [
        "--js-flags=--expose-gc",
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${join(folder, "microphone.wav")}`,
        `--use-file-for-fake-video-capture=${join(folder, "camera.y4m")}`,
        `--ignore-certificate-errors-spki-list=${office.spkiHash}`,
        `--host-resolver-rules=MAP ${new URL(origin).host} 127.0.0.1:${office.port}, MAP * ~NOTFOUND`,
      ],
    });
    this.context.setDefaultTimeout(30_000);
    this.context.on("weberror", (event) =>
      faults.push(String(event.error().stack ?? event.error())),
    );
    this.context.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== origin) faults.push(`Request to ${url}`);
    });
    // The office's content policy would stop such a request before it is seen above.
    this.context.on("console", (message) => {
      if (/https?:.*Content Security Policy/.test(message.text())) faults.push(message.text());
    });
    this.page = this.context.pages()[0]!;
    await this.page.goto(origin);
  }

  /** Ends every process of the browser at once, with no chance to save. */
  async kill(): Promise<void> {
    const devtools = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await devtools.send("SystemInfo.getProcessInfo");
    const closed = this.context.waitForEvent("close");
    process.kill(-processInfo.find(({ type }) => type === "browser")!.id, "SIGKILL");
    await closed;
  }

  async stop(): Promise<void> {
    await this.context.close();
    await this.office.stop();
    await rm(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
