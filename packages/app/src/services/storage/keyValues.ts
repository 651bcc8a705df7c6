import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValues } from "./contracts";

export const keyValues: KeyValues = AsyncStorage;
