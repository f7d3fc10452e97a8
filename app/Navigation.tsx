// The three tabs, and the stack of screens above them.
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, useState } from "react";

import { withdrawOffer } from "@/components/overlay";
import { backupScreens } from "@/features/backup";
import { filesScreens, IncomingFiles } from "@/features/files";
import { pagesScreens } from "@/features/pages";
import { scanScreens } from "@/features/scan";
import { ReminderTaps, settingsScreens } from "@/features/settings";
import { textScreens } from "@/features/text";
import { viewerScreens } from "@/features/viewer";
import { useTheme } from "@/hooks/useTheme";
import type { StackRoutes, TabRoutes } from "@/types/routes";

import { guardScreen } from "./guardScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const { Files, Scan, Settings, ...stacked } = {
  ...filesScreens,
  ...scanScreens,
  ...viewerScreens,
  ...textScreens,
  ...pagesScreens,
  ...settingsScreens,
  ...backupScreens,
} satisfies Record<keyof TabRoutes | Exclude<keyof StackRoutes, "Tabs">, unknown>;

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Files" component={Files} />
      <Tab.Screen name="Scan" component={Scan} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { colors, dark, reduceMotion } = useTheme();
  const [ready, setReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...colors, background: colors.page },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={withdrawOffer}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false, animation: reduceMotion ? "none" : "default" }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stacked).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {ready && <IncomingFiles />}
      {ready && <ReminderTaps />}
    </NavigationContainer>
  );
}
