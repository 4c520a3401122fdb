import { api } from "./api";

export const reportService = api.injectEndpoints({
  endpoints: (build) => ({
    getReports: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/reports` }),
      providesTags: (result, error, groupId) => [{ type: "Reports", id: groupId }],
    }),
    createReport: build.mutation({
      query: (report) => ({ method: "POST", url: "/reports", data: report }),
      invalidatesTags: (result, error, { groupId }) => [{ type: "Reports", id: groupId }],
    }),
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
