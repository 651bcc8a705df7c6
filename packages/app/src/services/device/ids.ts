import { getRandomValues } from "expo-crypto";
import uuid from "react-native-uuid";

/** The library's own source is `Math.random`, too weak for an id that the office deduplicates by. */
export function newId(): string {
  return uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
}
