import { ApiError } from "../ApiError";
import { endMembership, publishGroupChange, requireAdmin } from "../groupRecords";
import { findById, listMemberships, requireMembership } from "../queries";
import { serializeGroup } from "../serializers";

function requireAnotherAdmin(state, { groupId, userId }) {
  const others = listMemberships(state, groupId).filter((member) => member.userId !== userId);
  if (others.length > 0 && !others.some(({ role }) => role === "admin")) {
    throw new ApiError(409, "last_admin", "Make someone else an admin first.");
  }
}

function updateGroup({ state, viewer, params: { groupId }, body }) {
  const membership = requireAdmin(state, groupId, viewer);
  Object.assign(findById(state.groups, groupId), body);
  publishGroupChange(state, groupId);
  return serializeGroup(state, membership);
}

export const routes = {
  "PATCH /groups/{groupId}": updateGroup,

  "POST /groups/{groupId}/leaderboard": updateGroup,

  "DELETE /groups/{groupId}": ({ state, viewer, params: { groupId }, query }) => {
    requireAdmin(state, groupId, viewer);
    if (query.confirmName !== findById(state.groups, groupId).name) {
      throw new ApiError(422, "name_mismatch", "That isn’t the group’s name.");
    }
    listMemberships(state, groupId).forEach((member) => endMembership(state, member, "deleted"));
  },

  "PATCH /groups/{groupId}/members/{userId}": ({ state, viewer, params, body }) => {
    requireAdmin(state, params.groupId, viewer);
    const membership = requireMembership(state, params.groupId, { id: params.userId });
    if (body.role === "member") requireAnotherAdmin(state, membership);
    membership.role = body.role;
    publishGroupChange(state, params.groupId);
    return { userId: params.userId, role: body.role };
  },

  "DELETE /groups/{groupId}/members/{userId}": ({ state, viewer, params }) => {
    const isLeaving = params.userId === viewer.id;
    if (!isLeaving) requireAdmin(state, params.groupId, viewer);
    const membership = requireMembership(state, params.groupId, { id: params.userId });
    requireAnotherAdmin(state, membership);
    endMembership(state, membership, isLeaving ? "left" : "removed");
  },
};
