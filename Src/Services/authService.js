import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

const createPostQuery = (url) => (data) => ({ url, method: "POST", data });

export const authService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["CodeResponse"]} */
    requestCode: build.mutation({ query: createPostQuery("/auth/code") }),
    /** @returns {Schemas["SignInResponse"]} */
    verifyCode: build.mutation({ query: createPostQuery("/auth/verify") }),
    /** @returns {Schemas["DeviceCredentialResponse"]} */
    createDeviceCredential: build.mutation({ query: createPostQuery("/auth/device-credentials") }),
    /** @returns {Schemas["SignInResponse"]} */
    verifyDeviceCredential: build.mutation({
      query: createPostQuery("/auth/device-credentials/verify"),
    }),
    revokeDeviceCredential: build.mutation({
      query: createPostQuery("/auth/device-credentials/revoke"),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authService;
