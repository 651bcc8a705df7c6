/** What a finger and an eye can do with the app's screens and the system's. */

import { expect, jest } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native/pure";
import type { TestInstance } from "test-renderer";
import { isIos, picker, type Picture, system } from "../../fakes";
import { pass, until } from "./app";

type Name = string | RegExp;

/** expo-camera drops a reading that equals the last one within half a second. */
const READING_GAP_MS = 600;

const user = userEvent.setup({
  advanceTimers: (ms) => (ms > 0 ? pass(ms) : jest.advanceTimersByTime(0)),
});

export function see(text: Name): Promise<TestInstance> {
  return until(() => screen.getByText(text));
}

export function button(name: Name): Promise<TestInstance> {
  return until(() => {
    const found = screen.getByRole(/button|radio/, { name, disabled: false });
    expect(takesTouches(found)).toBe(true);
    return found;
  });
}

/** A list keeps its rows from the finger until it has measured them. */
function takesTouches(view: TestInstance | null): boolean {
  return !view || (view.props.pointerEvents !== "none" && takesTouches(view.parent));
}

export async function tap(...names: Name[]): Promise<void> {
  for (const name of names) await user.press(await button(name));
}

export async function hold(name: Name, ms: number): Promise<void> {
  await user.longPress(await button(name), { duration: ms });
}

export async function type(label: string, text: string): Promise<void> {
  await user.paste(await until(() => screen.getByLabelText(label)), text);
}

/** A native switch gets its name from `accessibilityLabel` alone. */
export async function switchOn(name: string): Promise<void> {
  const named = viewsWith("onChange").find((view) => view.props.accessibilityLabel === name);
  await emit(named, "onChange", { value: true });
}

function pickerNamed(name: string): TestInstance {
  return viewsWith("items").find((view) => view.props.accessibilityLabel === name)!;
}

export async function choose(name: string, label: string): Promise<void> {
  const view = pickerNamed(name);
  const items: { label: string; value?: string }[] = view.props.items;
  const position = items.findIndex((item) => item.label === label);
  if (isIos) await emit(view, "onChange", { newIndex: position, newValue: items[position]!.value });
  else await emit(view, "onSelect", { position });
  await pass(100);
}

export function chosenIn(name: string): string {
  const { items, selectedIndex, selected } = pickerNamed(name).props;
  return items[isIos ? selectedIndex : selected].label;
}

/** The native views, shown or covered, that have this property. */
export function viewsWith(property: string): TestInstance[] {
  return screen.container.queryAll((view) => view.props[property] !== undefined);
}

async function emit(
  view: TestInstance | undefined,
  handler: string,
  nativeEvent: object,
): Promise<void> {
  await act(() => view!.props[handler]({ nativeEvent }));
}

export async function openTab(title: string): Promise<void> {
  const [bar] = viewsWith("onTabSelected");
  const tab = viewsWith("screenKey").find((view) => view.props.title === title);
  await emit(bar, "onTabSelected", {
    selectedScreenKey: tab!.props.screenKey,
    provenance: bar!.props.navStateRequest.baseProvenance + 1,
    actionOrigin: "user",
  });
  await until(() => expect(shownTab()).toBe(title));
}

export function shownTab(): string {
  const { selectedScreenKey } = viewsWith("navStateRequest")[0]!.props.navStateRequest;
  return viewsWith("screenKey").find((view) => view.props.screenKey === selectedScreenKey)!.props
    .title;
}

/** The system's own back button or gesture. */
export async function goBack(): Promise<void> {
  await emit(viewsWith("onDismissed").at(-1), "onDismissed", { dismissCount: 1 });
}

/** Answers the system's alert, and returns its message. */
export async function answer(text: string): Promise<string | undefined> {
  await until(() => expect(system.alert).not.toBeNull());
  const { message, buttons } = system.alert!;
  system.alert = null;
  await act(() => buttons.find((it) => it.text === text)!.onPress!());
  return message;
}

export async function pick(source: "camera" | "library", ...pictures: Picture[]): Promise<void> {
  await until(() => expect(picker.open?.source).toBe(source));
  await act(() => picker.open!.close(pictures));
}

/** Holds codes before the scanner. Android's `data` is a form for display, and `raw` is the code. */
export async function scan(...codes: string[]): Promise<void> {
  await until(() => expect(viewsWith("onBarcodeScanned")).toHaveLength(1));
  for (const code of codes) {
    const reading = isIos ? { data: code } : { data: code.slice(1), raw: code };
    await emit(viewsWith("onBarcodeScanned")[0], "onBarcodeScanned", { type: "qr", ...reading });
    await pass(READING_GAP_MS);
  }
}
