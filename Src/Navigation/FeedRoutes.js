export const FEED_ROUTES = [];
