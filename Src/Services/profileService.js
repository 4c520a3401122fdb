import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]["Me"]} Me */

/** The cached data that shows the user's name or photo. */
const PERSON_TAGS = ["Groups", "Members", "Rankings", "Insights"];

async function mergeResponseIntoProfile(arg, { dispatch, queryFulfilled }) {
  // The caller of the mutation reports a failure.
  const { data } = await queryFulfilled.catch(() => ({ data: {} }));
  dispatch(api.util.updateQueryData("getMe", undefined, (me) => ({ ...me, ...data })));
}

export const profileService = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: "/me" }),
      providesTags: ["Me"],
      keepUnusedDataFor: Infinity,
    }),
    updateMe: build.mutation({
      query: (data) => ({ url: "/me", method: "PATCH", data }),
      onQueryStarted: mergeResponseIntoProfile,
      invalidatesTags: (me, error, { displayName }) => (me && displayName ? PERSON_TAGS : []),
    }),
    uploadPhoto: build.mutation({
      query: (file) => {
        const data = new FormData();
        data.append("file", file);
        // Without the header, axios labels the body as URL-encoded and Android refuses to send it.
        const headers = { "Content-Type": "multipart/form-data" };
        return { url: "/me/photo", method: "PUT", data, headers };
      },
      onQueryStarted: mergeResponseIntoProfile,
      invalidatesTags: (result) => (result ? PERSON_TAGS : []),
    }),
    deletePhoto: build.mutation({
      query: () => ({ url: "/me/photo", method: "DELETE" }),
      onQueryStarted: mergeResponseIntoProfile,
      invalidatesTags: (result) => (result ? PERSON_TAGS : []),
    }),
  }),
});

export const {
  useDeletePhotoMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useUploadPhotoMutation,
} = profileService;
