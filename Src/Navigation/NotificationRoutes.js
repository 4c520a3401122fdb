import NotificationSettings from "../Screens/NotificationSettings/NotificationSettings";

export const NOTIFICATION_ROUTES = [
  { name: "NotificationSettings", component: NotificationSettings },
];
