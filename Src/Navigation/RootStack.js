import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";

import { ROUTES_BY_AUTH_STATUS } from "./routes";

const Stack = createNativeStackNavigator();

function RootStack({ authStatus }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {ROUTES_BY_AUTH_STATUS[authStatus].map(({ name, ...screenProps }) => (
        <Stack.Screen key={name} name={name} {...screenProps} />
      ))}
    </Stack.Navigator>
  );
}

export default memo(RootStack);
