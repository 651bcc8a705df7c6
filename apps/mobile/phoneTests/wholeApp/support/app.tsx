/** Runs the real routes on the fake phone. Its clock moves only when a test lets time pass. */

import { readdirSync } from "node:fs";
import { join, sep } from "node:path";
import { format } from "node:util";
import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native/pure";
import { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";
import { network, system } from "../../fakes";

const ROUTES = join(__dirname, "../../../app");
const STEP_MS = 25;
const PATIENCE_MS = 4000;

/** Every launch shares these, since they are slow to load and hold none of the app's state. */
const LIBRARIES = [
  "@dictation/audio",
  "@dictation/delivery",
  "@dictation/protocol",
  "@dictation/storage",
  "@expo/vector-icons/MaterialCommunityIcons",
  "@legendapp/list/react-native",
  "@react-native-picker/picker",
  "expo",
  "expo-camera",
  "expo-constants",
  "expo-font",
  "expo-haptics",
  "expo-linking",
  "expo-router",
  "expo-router/native-tabs",
  "expo-router/react-navigation",
  "expo-splash-screen",
  "react",
  "react-native",
  "react-native-gesture-handler",
  "react-native-gesture-handler/ReanimatedSwipeable",
  "react-native-safe-area-context",
  "react-native-screens",
  "react-native-svg",
  "react-native-unistyles",
  "zod",
];
for (const name of LIBRARIES) {
  const library: unknown = require(name);
  jest.doMock(name, () => library);
}

// The office answers when it will, also between two steps of a test.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

/** After a sign-in the tabs ask once too early, then again. Release builds print nothing. */
const EARLY_PRELOAD = /^The action 'PRELOAD' with payload/;

const complaints: string[] = [];
for (const level of ["error", "warn"] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
}
const laidOut = new WeakSet<object>();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(async () => {
  await quit();
  expect(takeComplaints()).toEqual([]);
});

/** What React and the libraries have logged since the last call. Any that is left fails the test. */
export function takeComplaints(): string[] {
  return complaints.splice(0).filter((text) => !EARLY_PRELOAD.test(text));
}

/** Loads the app's own modules anew, so that it knows only what the phone has stored. */
export async function launch(): Promise<void> {
  const routes = new Map<string, unknown>();
  jest.isolateModules(() => {
    for (const file of readdirSync(ROUTES, { recursive: true, encoding: "utf8" })) {
      if (/\.tsx?$/.test(file))
        routes.set(`./${file.replaceAll(sep, "/")}`, require(join(ROUTES, file)));
    }
  });
  const context = Object.assign((key: string) => routes.get(key), {
    id: ROUTES,
    keys: () => [...routes.keys()],
    resolve: (key: string) => key,
  });
  await render(<ExpoRoot context={context as ComponentProps<typeof ExpoRoot>["context"]} />);
}

export async function quit(): Promise<void> {
  await screen.rerender(<></>);
  await pass(1000);
  jest.clearAllTimers();
  system.forgetApp();
  network.forgetApp();
}

/** The clock stands still while the office works, so that a slow machine causes no timeout. */
export async function pass(ms: number, stepMs: number = 100): Promise<void> {
  await act(async () => {
    for (let left = ms; left > 0; left -= stepMs) {
      await network.quiet();
      jest.advanceTimersByTime(Math.min(left, stepMs));
      await new Promise(setImmediate);
    }
  });
  await act(layOut);
}

/** Lets time pass until `check` stops throwing, and returns its result. */
export async function until<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  for (let waited = 0; ; waited += STEP_MS) {
    await pass(STEP_MS);
    try {
      return await check();
    } catch (error) {
      if (waited >= PATIENCE_MS) throw error;
    }
  }
}

/** Gives each new view a size, without which lists and the waveform draw nothing. */
function layOut(): void {
  for (const view of screen.container.queryAll((it) => it.props.onLayout && !laidOut.has(it))) {
    laidOut.add(view);
    const layout = { x: 0, y: 0, width: 390, height: view.type === "RCTScrollView" ? 700 : 120 };
    view.props.onLayout({ nativeEvent: { layout }, persist: () => {} });
  }
}
