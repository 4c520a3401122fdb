import { useGetBlocksQuery } from "../../Services/blockService";
import { useGetMemberProfileQuery, useGetRecapQuery } from "../../Services/insightService";
import { useGetInvitesQuery } from "../../Services/inviteService";
import { useGetMembersQuery } from "../../Services/memberService";
import { useGetLeaderboardQuery, useGetTitlesQuery } from "../../Services/rankingService";
import { useGetReportsQuery } from "../../Services/reportService";
import { useScreenQuery } from "../Shared/useScreenQuery";

// Each hook returns the states of `useScreenQuery` for one of the group screens' reads.

const REFETCH_ON_CHANGE = { refetchOnMountOrArgChange: true };

export function useGroupMembers(groupId) {
  return useScreenQuery(useGetMembersQuery(groupId));
}

export function useGroupInvites(groupId) {
  return useScreenQuery(useGetInvitesQuery(groupId));
}

export function useGroupReports(groupId) {
  return useScreenQuery(useGetReportsQuery(groupId));
}

export function useLeaderboard(groupId, period) {
  return useScreenQuery(useGetLeaderboardQuery({ groupId, period }, REFETCH_ON_CHANGE));
}

export function useWeeklyTitles(groupId, weekStart) {
  return useScreenQuery(useGetTitlesQuery({ groupId, weekStart }));
}

export function useRecap(groupId) {
  return useScreenQuery(useGetRecapQuery(groupId));
}

export function useMemberProfile(groupId, userId) {
  return useScreenQuery(useGetMemberProfileQuery({ groupId, userId }));
}

export function useBlockedMembers() {
  return useScreenQuery(useGetBlocksQuery());
}
