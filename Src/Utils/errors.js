const MESSAGES_BY_CODE = {
  timeout: "That took too long. Check your connection and try again.",
  network_error: "Nods can’t be reached. Check your connection and try again.",
};

/** True when the request got no response, so a write may or may not have been committed. */
export function isUnanswered(error) {
  return error?.code in MESSAGES_BY_CODE;
}

export function getErrorMessage(error) {
  if (isUnanswered(error)) return MESSAGES_BY_CODE[error.code];
  return error?.status && error.message ? error.message : "Something went wrong. Please try again.";
}
