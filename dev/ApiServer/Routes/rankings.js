import { ApiError } from "../ApiError";
import { findById, listGifts, listMemberships, requireMembership, toSinglePage } from "../queries";
import { serializePerson } from "../serializers";

/** The weeks around a group's default `today`. Only the real server derives them from a clock. */
const THIS_WEEK_START = "2027-01-11";
const LAST_WEEK_START = "2027-01-04";

/** Tests add titles as `{groupId, userId, title, weekStart, value}`: no job computes them here. */
export const createInitialState = () => ({ titles: [] });

function serializeMember(state, userId) {
  const { displayName, photoUrl } = serializePerson(state, userId);
  return { userId, displayName, photoUrl };
}

export const routes = {
  "GET /groups/{groupId}/leaderboard": ({ state, viewer, params: { groupId }, query }) => {
    requireMembership(state, groupId, viewer);
    const { leaderboardOn, timeZone } = findById(state.groups, groupId);
    if (!leaderboardOn) throw new ApiError(403, "leaderboard_off", "The leaderboard is off.");

    const gifts = listGifts(state, groupId).filter(
      ({ createdAt }) => query.period === "all" || createdAt >= THIS_WEEK_START,
    );
    const totals = listMemberships(state, groupId).map(({ userId }) => ({
      ...serializeMember(state, userId),
      amount: gifts.reduce((sum, gift) => sum + (gift.fromUserId === userId ? gift.amount : 0), 0),
    }));
    const items = totals
      .sort((first, second) => second.amount - first.amount)
      .map((total) => ({
        ...total,
        rank: totals.findIndex(({ amount }) => amount === total.amount) + 1,
      }));
    return { ...toSinglePage(items), weekStart: THIS_WEEK_START, timeZone };
  },

  "GET /groups/{groupId}/titles": ({ state, viewer, params, query }) => {
    requireMembership(state, params.groupId, viewer);
    const { weekStart = LAST_WEEK_START } = query;
    const titles = state.titles.filter(({ groupId }) => groupId === params.groupId);
    const weekStarts = [...titles.map((title) => title.weekStart), LAST_WEEK_START].sort();
    const items = titles
      .filter((title) => title.weekStart === weekStart)
      .map(({ groupId, userId, ...award }) => ({ ...award, ...serializeMember(state, userId) }));
    return {
      ...toSinglePage(items),
      weekStart,
      previousWeekStart: weekStarts.findLast((date) => date < weekStart) ?? null,
      nextWeekStart: weekStarts.find((date) => date > weekStart) ?? null,
    };
  },
};
