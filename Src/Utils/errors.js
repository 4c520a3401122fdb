/** True when the request got no response, so a write may or may not have been committed. */
export function isUnanswered(error) {
  return error?.status === null;
}

/** Only an ApiError, which has a `status`, carries a message that is written for users. */
export function getErrorMessage(error) {
  return error?.status === undefined ? "Something went wrong. Please try again." : error.message;
}
