export const NOTIFICATION_ROUTES = [];
