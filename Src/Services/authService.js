import { api } from "./api";

const createPostQuery = (url) => (data) => ({ url, method: "POST", data });

export const authService = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({ query: createPostQuery("/auth/code") }),
    verifyCode: build.mutation({ query: createPostQuery("/auth/verify") }),
    createDeviceCredential: build.mutation({ query: createPostQuery("/auth/device-credentials") }),
    verifyDeviceCredential: build.mutation({
      query: createPostQuery("/auth/device-credentials/verify"),
    }),
    revokeDeviceCredential: build.mutation({
      query: createPostQuery("/auth/device-credentials/revoke"),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authService;
