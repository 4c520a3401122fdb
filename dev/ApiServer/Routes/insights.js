import { ApiError } from "../ApiError";
import { findById, listGifts, listMemberships, requireMembership } from "../queries";
import { serializePerson } from "../serializers";
import { routes as feedRoutes } from "./feed";

const PERIOD_DAYS = 30;

/** The eight weeks up to a group's default `today`. */
const WEEK_STARTS = [
  "2026-11-23",
  "2026-11-30",
  "2026-12-07",
  "2026-12-14",
  "2026-12-21",
  "2026-12-28",
  "2027-01-04",
  "2027-01-11",
];

const getWeekStart = (gift) => WEEK_STARTS.findLast((weekStart) => weekStart <= gift.createdAt);

export const routes = {
  "GET /groups/{groupId}/members/{userId}": ({ state, viewer, params: { groupId, userId } }) => {
    requireMembership(state, groupId, viewer);
    const isMember = (record) => record.groupId === groupId && record.userId === userId;
    const membership = state.memberships.findLast(isMember);
    if (!membership)
      throw new ApiError(404, "member_not_found", "That person isn’t in this group.");

    const { displayName, photoUrl, tier } = findById(state.users, userId);
    const gifts = listGifts(state, groupId);
    const givenGifts = gifts.filter((gift) => gift.fromUserId === userId);
    return {
      userId,
      displayName,
      photoUrl,
      tier,
      role: membership.role,
      isActive: membership.state === "active",
      joinedAt: membership.joinedAt,
      givenCount: givenGifts.length,
      givenAmount: givenGifts.reduce((sum, gift) => sum + gift.amount, 0),
      receivedCount: gifts.filter((gift) => gift.toUserId === userId).length,
      titles: state.titles
        .filter(isMember)
        .map(({ title, weekStart, value }) => ({ title, weekStart, value })),
    };
  },

  "GET /groups/{groupId}/recap": (call) => {
    const { state, viewer, params } = call;
    requireMembership(state, params.groupId, viewer);
    const gifts = listGifts(state, params.groupId);
    const userIds = listMemberships(state, params.groupId).map(({ userId }) => userId);
    const thankedUserIds = gifts
      .filter((gift) => gift.fromUserId === viewer.id)
      .map((gift) => gift.toUserId);
    return {
      weeks: WEEK_STARTS.map((weekStart) => ({
        weekStart,
        giftCount: gifts.filter((gift) => getWeekStart(gift) === weekStart).length,
      })),
      firstWeekStart: findById(state.groups, params.groupId).firstWeekStart,
      memberCount: userIds.length,
      giverCount: new Set(gifts.map((gift) => gift.fromUserId)).size,
      periodDays: PERIOD_DAYS,
      topTags: feedRoutes["GET /groups/{groupId}/tags"](call).items,
      notThankedLately: userIds
        .filter((userId) => userId !== viewer.id && !thankedUserIds.includes(userId))
        .map((userId) => serializePerson(state, userId)),
    };
  },
};
