import { NativeTabs } from "expo-router/native-tabs";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { useTabs } from "../../hooks/useTabs";
import { Glyphs } from "../../ui/Icon";

const { Trigger } = NativeTabs;

export function TabBar(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <NativeTabs
      tintColor={colors.accent}
      // Without a colour, iOS leaves the other tabs' icons as they are drawn: white.
      iconColor={{ default: colors.muted }}
      labelStyle={{ default: { color: colors.muted } }}
      backgroundColor={colors.bar}
      indicatorColor={colors.accentTint}
      badgeBackgroundColor={colors.caution}
      badgeTextColor={colors.onAccent}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {useTabs().map(({ name, title, icon, badge }) => (
        <Trigger key={name} name={name}>
          <Trigger.Icon src={<Trigger.VectorIcon family={Glyphs} name={icon} />} />
          <Trigger.Label>{title}</Trigger.Label>
          {badge ? <Trigger.Badge>{String(badge)}</Trigger.Badge> : null}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
