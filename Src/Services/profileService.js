import { UPLOAD_TIMEOUT_MS } from "../Config/api";
import { api } from "./api";
import { createWriteThrough } from "./createWriteThrough";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/** The cached data that shows the user's name or photo. */
const PERSON_TAGS = ["Groups", "Members", "Rankings", "Insights"];

const mergeCachedProfile = (arg, changes) =>
  api.util.updateQueryData("getMe", undefined, (me) => ({ ...me, ...changes }));

function createUploadRequest(file) {
  const data = new FormData();
  data.append("file", file);
  // Without the header, axios labels the body as URL-encoded and Android refuses to send it.
  const headers = { "Content-Type": "multipart/form-data" };
  return { url: "/me/photo", method: "PUT", data, headers, timeout: UPLOAD_TIMEOUT_MS };
}

export const profileService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["Me"]} */
    getMe: build.query({
      query: () => ({ url: "/me" }),
      providesTags: ["Me"],
      keepUnusedDataFor: Infinity,
    }),
    /** @returns {Schemas["Me"]} */
    updateMe: build.mutation({
      queryFn: createWriteThrough(
        (data) => ({ url: "/me", method: "PATCH", data }),
        mergeCachedProfile,
      ),
      invalidatesTags: (me, error, { displayName }) => (me && displayName ? PERSON_TAGS : []),
    }),
    /** @returns {Schemas["PhotoResponse"]} */
    uploadPhoto: build.mutation({
      queryFn: createWriteThrough(createUploadRequest, mergeCachedProfile),
      invalidatesTags: (result) => (result ? PERSON_TAGS : []),
    }),
    /** @returns {Schemas["PhotoResponse"]} */
    deletePhoto: build.mutation({
      queryFn: createWriteThrough(
        () => ({ url: "/me/photo", method: "DELETE" }),
        mergeCachedProfile,
      ),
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
