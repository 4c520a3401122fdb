import { toSinglePage } from "../queries";
import { serializePerson } from "../serializers";

export const routes = {
  "GET /me/blocks": ({ state, viewer }) =>
    toSinglePage(viewer.blockedUserIds.map((userId) => serializePerson(state, userId))),

  "PUT /me/blocks/{userId}": ({ viewer, params }) => {
    viewer.blockedUserIds = [...new Set([...viewer.blockedUserIds, params.userId])];
  },

  "DELETE /me/blocks/{userId}": ({ viewer, params }) => {
    viewer.blockedUserIds = viewer.blockedUserIds.filter((userId) => userId !== params.userId);
  },
};
