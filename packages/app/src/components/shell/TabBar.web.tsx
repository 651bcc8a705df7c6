import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { useTabs } from "../../hooks/useTabs";
import { Icon } from "../../ui/Icon";

/** In a browser, the native tabs are a pill without icons that covers the title. */
export function TabBar(): ReactNode {
  const { colors, type } = useUnistyles().theme;
  return (
    <Tabs
      screenLayout={({ children }) => <Scene>{children}</Scene>}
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

/** A tab that was left stays in the page, where a keyboard and a screen reader would still reach it. */
function Scene({ children }: PropsWithChildren): ReactNode {
  const inert = !useIsFocused();
  return (
    <View aria-hidden={inert} {...{ inert }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
