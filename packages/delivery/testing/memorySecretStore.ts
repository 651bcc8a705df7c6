import type { SecretStore } from "../src";

export class MemorySecretStore implements SecretStore {
  secrets = new Map<string, string>();
  locked = false;

  async read(key: string): Promise<string | null> {
    return this.open(key).get(key) ?? null;
  }

  async write(key: string, secret: string): Promise<void> {
    this.open(key).set(key, secret);
  }

  async remove(key: string): Promise<void> {
    this.open(key).delete(key);
  }

  /** What a relaunch would find if the app were killed now. */
  snapshot(): MemorySecretStore {
    return Object.assign(new MemorySecretStore(), { secrets: new Map(this.secrets) });
  }

  private open(key: string): Map<string, string> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    if (this.locked) throw new Error("User interaction is not allowed.");
    return this.secrets;
  }
}
