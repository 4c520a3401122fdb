import { useGetMeQuery } from "../Services/profileService";
import { useScreenQuery } from "./useScreenQuery";

export function useProfileLoading() {
  return useScreenQuery(useGetMeQuery());
}
