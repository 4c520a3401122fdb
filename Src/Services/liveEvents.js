import { refetchRequested } from "../Store/connectionSlice";
import { notificationReceived, viewerActivityOccurred } from "../Store/notificationSlice";
import { api } from "./api";
import { addGiftToCache, applyReactionChange, markGiftHidden } from "./giftCache";
import { removeCachedGroup } from "./groupService";

const GROUP_TAG_TYPES = ["Members", "Invites", "Rankings", "Insights", "Reports"];

const { invalidateTags } = api.util;

/** Events are not replayed, so anything may have changed while no connection was listening. */
function refetchAll({ dispatch }) {
  dispatch(invalidateTags(["Me", "Groups", "Requests"]));
  dispatch(refetchRequested());
}

function refetchGroup({ dispatch }, { groupId }) {
  dispatch(invalidateTags(["Groups", ...GROUP_TAG_TYPES.map((type) => ({ type, id: groupId }))]));
}

const EVENT_HANDLERS = {
  ready: refetchAll,
  resync: refetchAll,

  gift_created({ dispatch, viewerId }, { gift }) {
    dispatch(addGiftToCache(gift));
    // Only an open leaderboard, recap or member page subscribes to this tag.
    dispatch(invalidateTags([{ type: "Insights", id: gift.groupId }]));
    if (gift.fromUser.id === viewerId || gift.toUser.id === viewerId) {
      dispatch(invalidateTags(["Me", "Groups"]));
      dispatch(viewerActivityOccurred());
    }
  },
  reaction_changed: ({ dispatch, viewerId }, event) =>
    dispatch(applyReactionChange(event, viewerId)),
  gift_hidden: ({ dispatch }, event) => dispatch(markGiftHidden(event)),

  group_added: ({ dispatch }) => dispatch(invalidateTags(["Groups"])),
  group_changed: refetchGroup,
  person_changed(context, event) {
    refetchGroup(context, event);
    // A feed provides no tag, and each of its gifts holds a copy of the name and photo.
    context.dispatch(refetchRequested());
  },
  group_removed({ dispatch }, { groupId }) {
    dispatch(removeCachedGroup(groupId));
    dispatch(invalidateTags(["Groups", "Requests"]));
  },

  requests_changed({ dispatch }) {
    dispatch(invalidateTags(["Requests"]));
    dispatch(viewerActivityOccurred());
  },
  profile_changed: ({ dispatch }) => dispatch(invalidateTags(["Me"])),
  notification: ({ dispatch }, { title, message, data }) =>
    dispatch(notificationReceived({ title, message, data, isTapped: false })),
};

/** Thunk that applies one /events message to the store. A type from a newer server is ignored. */
export function applyLiveEvent(event, viewerId) {
  return (dispatch) => {
    EVENT_HANDLERS[event.type]?.({ dispatch, viewerId }, event);
  };
}
