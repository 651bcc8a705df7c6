import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { useTabs } from "../../hooks/useTabs";
import { Icon } from "../../ui/Icon";

/** In a browser, the native tabs are a pill without icons that covers the title. */
export function TabBar(): ReactNode {
  const { colors, type } = useUnistyles().theme;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: 60, backgroundColor: colors.bar },
        tabBarLabelStyle: type.caption,
        tabBarInactiveTintColor: colors.muted,
        tabBarBadgeStyle: { color: colors.onAccent },
      }}
    >
      {useTabs().map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: badge || undefined,
            tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? "accent" : "muted"} />,
          }}
        />
      ))}
    </Tabs>
  );
}
