import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../Components/Icon/Icon";
import { useOpenRequestCount } from "../Hooks/Requests/useOpenRequestCount";
import Groups from "../Screens/Groups/Groups";
import Requests from "../Screens/Requests/Requests";
import You from "../Screens/You/You";
import { useTheme } from "../Theme/theme";
import useStyles from "./MainTabsStyles";

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Groups: "account-group",
  Requests: "inbox-arrow-down",
  You: "account-circle",
};

export default function MainTabs() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openRequestCount = useOpenRequestCount();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarItemStyle: styles.item,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarIcon: ({ color, focused }) => (
      <Icon name={`${TAB_ICONS[route.name]}${focused ? "" : "-outline"}`} size={24} color={color} />
    ),
  });

  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      <Tabs.Screen name="Groups" component={Groups} />
      <Tabs.Screen
        name="Requests"
        component={Requests}
        options={{
          tabBarBadge: openRequestCount || undefined,
          tabBarAccessibilityLabel: openRequestCount
            ? `Requests, ${openRequestCount} waiting`
            : "Requests",
        }}
      />
      <Tabs.Screen name="You" component={You} />
    </Tabs.Navigator>
  );
}
