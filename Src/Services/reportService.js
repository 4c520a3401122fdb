import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const reportService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["Page_ReportResponse_"]} */
    getReports: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/reports` }),
      providesTags: (result, error, groupId) => [{ type: "Reports", id: groupId }],
    }),
    /** @returns {Schemas["ReportResponse"]} */
    createReport: build.mutation({
      query: (report) => ({ method: "POST", url: "/reports", data: report }),
      invalidatesTags: (result, error, { groupId }) => ["Groups", { type: "Reports", id: groupId }],
    }),
    /** @returns {Schemas["ReportResponse"]} */
    resolveReport: build.mutation({
      query: ({ groupId, reportId, action }) => ({
        method: "POST",
        url: `/groups/${groupId}/reports/${reportId}/resolve`,
        data: { action },
      }),
      invalidatesTags: (result, error, { groupId }) => [
        "Groups",
        { type: "Reports", id: groupId },
        { type: "Members", id: groupId },
      ],
    }),
  }),
});

export const { useCreateReportMutation, useGetReportsQuery, useResolveReportMutation } =
  reportService;
