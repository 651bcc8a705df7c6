/** Only some browsers on phones tell what carries their data. */
const { connection } = navigator as { connection?: EventTarget & { type?: string } };

export function mayUseMobileData(): boolean {
  return connection?.type === "cellular";
}

export function watchMobileData(onChange: () => void): void {
  connection?.addEventListener("change", onChange);
}
