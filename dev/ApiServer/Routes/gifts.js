import { ApiError } from "../ApiError";
import { giveOnce, giveOneGiftOnce, transferGifts } from "../ledger";
import { findById, findMembership, publishToGroup, toSinglePage } from "../queries";
import { serializeGift, serializePerson, serializeReactions } from "../serializers";

/** `pointsEarned` is the value that every gift response reports. */
export const createInitialState = () => ({ idempotencyKeys: new Map(), pointsEarned: 2 });

function requireGift(state, giftId, viewer) {
  const gift = findById(state.gifts, giftId);
  if (!gift || !findMembership(state, gift.groupId, viewer.id)) {
    throw new ApiError(404, "gift_not_found", "This gift isn’t available.");
  }
  return gift;
}

export const routes = {
  "POST /gifts": (call) => {
    const { toUserId, ...fields } = call.body;
    return giveOneGiftOnce(call, () =>
      transferGifts(call.state, call.viewer, { ...fields, toUserIds: [toUserId] }),
    );
  },

  "POST /gifts/batch": (call) =>
    giveOnce(call, () => transferGifts(call.state, call.viewer, call.body)),

  "GET /gifts": ({ state, viewer, query }) => {
    const gifts = state.idempotencyKeys.get(`${viewer.id} ${query.idempotencyKey}`)?.gifts ?? [];
    return toSinglePage(gifts.map((gift) => serializeGift(state, gift, viewer.id)));
  },

  "GET /gifts/{giftId}": ({ state, viewer, params }) => {
    const gift = requireGift(state, params.giftId, viewer);
    const reactors = gift.reactions.map(({ emoji, userId }) => ({
      emoji,
      user: serializePerson(state, userId),
    }));
    return { ...serializeGift(state, gift, viewer.id), reactors };
  },

  "POST /gifts/{giftId}/reactions": ({ state, viewer, params, body: { emoji, hasReacted } }) => {
    const gift = requireGift(state, params.giftId, viewer);
    gift.reactions = gift.reactions.filter(
      (reaction) => reaction.emoji !== emoji || reaction.userId !== viewer.id,
    );
    if (hasReacted) {
      gift.reactions.push({ emoji, userId: viewer.id });
    }
    publishToGroup(state, gift.groupId, {
      type: "reaction_changed",
      giftId: gift.id,
      emoji,
      count: gift.reactions.filter((reaction) => reaction.emoji === emoji).length,
      userId: viewer.id,
      hasReacted,
    });
    return { reactions: serializeReactions(gift, viewer.id) };
  },
};
