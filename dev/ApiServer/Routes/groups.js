import { listGifts, listMemberships, requireMembership, toSinglePage } from "../queries";
import { addGroup } from "../records";
import { serializeGroup, serializePerson } from "../serializers";

export const routes = {
  "GET /groups": ({ state, viewer }) =>
    toSinglePage(
      state.memberships
        .filter((membership) => membership.userId === viewer.id && membership.state === "active")
        .map((membership) => serializeGroup(state, membership)),
    ),

  "POST /groups": ({ state, viewer, body }) => {
    const group = addGroup(state, { ...body, members: [viewer] });
    return serializeGroup(state, requireMembership(state, group.id, viewer));
  },

  "GET /groups/{groupId}": ({ state, viewer, params }) =>
    serializeGroup(state, requireMembership(state, params.groupId, viewer)),

  "GET /groups/{groupId}/members": ({ state, viewer, params: { groupId } }) => {
    requireMembership(state, groupId, viewer);
    const viewerGifts = listGifts(state, groupId).filter((gift) => gift.fromUserId === viewer.id);
    const members = listMemberships(state, groupId).map(({ userId, role, joinedAt }) => {
      const { displayName, photoUrl } = serializePerson(state, userId);
      const lastThankedAt = viewerGifts.find((gift) => gift.toUserId === userId)?.createdAt ?? null;
      return { userId, displayName, photoUrl, role, joinedAt, lastThankedAt };
    });
    return toSinglePage(members.sort((a, b) => a.displayName.localeCompare(b.displayName)));
  },
};
