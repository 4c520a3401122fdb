export const REQUEST_TIMEOUT_MS = 10_000;

export const FEED_PAGE_SIZE = 30;

/** A photo of several megabytes needs longer on a slow uplink. */
export const UPLOAD_TIMEOUT_MS = 60_000;
