import { useGetMeQuery } from "../../Services/profileService";

/**
 * Returns the signed-in user's profile. The signed-in screens mount only once it is loaded.
 * @returns {import("../../Services/apiTypes").components["schemas"]["Me"]}
 */
export function useMe() {
  return useGetMeQuery(undefined, { selectFromResult: ({ data }) => ({ data }) }).data;
}
