export const REQUEST_TIMEOUT_MS = 10_000;

export const FEED_PAGE_SIZE = 30;
