import { createNativeStackNavigator } from "@react-navigation/native-stack";

import ProfileLoading from "../Screens/Auth/ProfileLoading/ProfileLoading";
import { ACCOUNT_ROUTES, DISPLAY_NAME_ROUTES, SIGNED_OUT_ROUTES } from "./AccountRoutes";
import { FEED_ROUTES } from "./FeedRoutes";
import { GROUP_ROUTES } from "./GroupRoutes";
import MainTabs from "./MainTabs";
import { NOTIFICATION_ROUTES } from "./NotificationRoutes";

const Stack = createNativeStackNavigator();

const ROUTES_BY_AUTH_STATUS = {
  signedOut: SIGNED_OUT_ROUTES,
  profileMissing: [{ name: "ProfileLoading", component: ProfileLoading }],
  displayNameMissing: DISPLAY_NAME_ROUTES,
  signedIn: [
    { name: "Tabs", component: MainTabs },
    ...FEED_ROUTES,
    ...GROUP_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...ACCOUNT_ROUTES,
  ],
};

export default function RootStack({ authStatus }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {ROUTES_BY_AUTH_STATUS[authStatus].map(({ name, ...screenProps }) => (
        <Stack.Screen key={name} name={name} {...screenProps} />
      ))}
    </Stack.Navigator>
  );
}
