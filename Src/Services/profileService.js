import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]["Me"]} Me */

export const profileService = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: "/me" }),
      providesTags: ["Me"],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useGetMeQuery } = profileService;
