import type { Direction, Recorder } from "@dictation/audio";
import { useState } from "react";
import type { LayoutChangeEvent, ViewProps } from "react-native";
import {
  usePanGesture,
  usePinchGesture,
  type PanGesture,
  type PanGestureConfig,
  type PinchGesture,
  type PinchGestureConfig,
} from "react-native-gesture-handler";
import { counterTime } from "../../ui/format";

/** The recorder lives on the JavaScript thread, so gestures that steer it report there. */
const ON_JS_THREAD = { runOnJS: true, disableReanimated: true } as const;

// No object literal goes straight into the hooks: the worklets plugin would compile its callbacks
// for the UI thread.
function onJsThread<Config>(config: Config): Config {
  return { ...config, ...ON_JS_THREAD };
}

export function useDrag(config: PanGestureConfig): PanGesture {
  return usePanGesture(onJsThread(config));
}

export function usePinch(config: PinchGestureConfig): PinchGesture {
  return usePinchGesture(onJsThread(config));
}

export function useSize(): [{ width: number; height: number }, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}

/** Lets a screen reader hear and adjust a position that others drag. */
export function sliderProps(
  label: string,
  { view, sampleRate }: Recorder,
  position: number,
  onAdjust: (direction: Direction) => void,
): ViewProps {
  return {
    accessible: true,
    role: "slider",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": Math.ceil(view.envelope.length / sampleRate),
    "aria-valuenow": Math.floor(position / sampleRate),
    "aria-valuetext": counterTime(position, sampleRate),
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
