import { useGetMeQuery } from "../../Services/profileService";
import { useScreenQuery } from "../Shared/useScreenQuery";

export function useProfileLoading() {
  return useScreenQuery(useGetMeQuery());
}
