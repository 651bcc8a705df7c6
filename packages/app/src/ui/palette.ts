/** Each colour role, light and dark. `palette.test.ts` holds the text colours to a contrast of 4.5. */

export const lightColors = {
  page: "#f6f6fa",
  bar: "#fbfbfd",
  card: "#fdfdfe",
  field: "#ffffff",
  well: "#ececf2",
  line: "#dcdce0",
  text: "#1c1c22",
  muted: "#616168",
  wave: "#8a8a96",
  accent: "#5b4fd6",
  accentTint: "#eae8fa",
  onAccent: "#ffffff",
  good: "#166f30",
  goodTint: "#e2efe6",
  caution: "#855900",
  cautionTint: "#f6eddb",
  error: "#bf1d29",
  errorTint: "#fae6e8",
  notice: "#085ec3",
  noticeTint: "#e1ecfa",
  backdrop: "#00000073",
};

export type Colors = typeof lightColors;
export type Tone = "accent" | "good" | "caution" | "error" | "notice";

export const darkColors: Colors = {
  page: "#0b0b0f",
  bar: "#141417",
  card: "#18181c",
  field: "#212125",
  well: "#28282e",
  line: "#2f2f35",
  text: "#ececf1",
  muted: "#9d9da2",
  wave: "#74747e",
  accent: "#988ef5",
  accentTint: "#27243d",
  onAccent: "#0b0b0f",
  good: "#3fb950",
  goodTint: "#1b2e21",
  caution: "#d29922",
  cautionTint: "#32291a",
  error: "#ff6a62",
  errorTint: "#381e20",
  notice: "#58a6ff",
  noticeTint: "#1d2a3c",
  backdrop: "#000000a6",
};
