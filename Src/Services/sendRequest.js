import axios from "axios";

import { REQUEST_TIMEOUT_MS } from "../Config/api";
import { selectToken, sessionEnded } from "../Store/sessionSlice";

/**
 * The error of every failed endpoint. `message` can be shown to the user as is.
 * `status` is null when no response arrived, in which case a write may or may not have committed.
 * @typedef {{ status: number | null, code: string, message: string }} ApiError
 */

const TIMEOUT_ERROR = {
  status: null,
  code: "timeout",
  message: "That took too long. Check your connection and try again.",
};

const NETWORK_ERROR = {
  status: null,
  code: "network_error",
  message: "We can’t reach Nods. Check your connection and try again.",
};

const UNEXPECTED_RESPONSE_ERROR = {
  code: "unexpected_response",
  message: "Something went wrong on our side. Try again in a moment.",
};

/** @returns {import("axios").AxiosInstance} */
export function createHttpClient({ baseUrl, adapter }) {
  return axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** @returns {ApiError} */
function convertToApiError({ code, response }) {
  if (!response) return code === axios.AxiosError.ETIMEDOUT ? TIMEOUT_ERROR : NETWORK_ERROR;

  const { status, data } = response;
  // A proxy's error page has no `code`, and the detail of a 500 is written for operators.
  if (!data?.code || status === 500) return { status, ...UNEXPECTED_RESPONSE_ERROR };
  return { status, code: data.code, message: data.detail };
}

/**
 * RTK Query's base query. A 401 ends the session whose token was sent, never a later one.
 * @param {import("axios").AxiosRequestConfig} requestConfig
 */
export async function sendRequest(requestConfig, { dispatch, extra, getState, signal }) {
  const token = selectToken(getState());
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...requestConfig.headers };

  try {
    const response = await extra.httpClient.request({ ...requestConfig, headers, signal });
    return { data: response.status === 204 ? null : response.data };
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;

    if (error.response?.status === 401 && token && token === selectToken(getState())) {
      dispatch(sessionEnded({ reason: "expired" }));
    }
    return { error: convertToApiError(error) };
  }
}
