import { skipToken } from "@reduxjs/toolkit/query";

import { useGetRequestQuery } from "../Services/requestService";
import { useScreenQuery } from "./useScreenQuery";

/** With no `requestId`, nothing is fetched and `data` stays undefined. */
export function useRequestToPay(requestId) {
  return useScreenQuery(useGetRequestQuery(requestId ?? skipToken));
}
