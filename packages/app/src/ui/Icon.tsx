import Glyphs from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import type { Colors } from "./palette";

export { Glyphs };
export type IconName = ComponentProps<typeof Glyphs>["name"];

interface IconProps {
  name: IconName;
  color?: keyof Colors;
  size?: 16 | 22 | 30;
}

export function Icon({ name, color = "text", size = 22 }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return <Glyphs aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
