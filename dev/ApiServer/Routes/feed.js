import { getPage, listGifts, requireMembership, toSinglePage } from "../queries";
import { serializeGift, serializePerson } from "../serializers";

const foldText = (text) => text.normalize("NFD").replaceAll(/\p{M}/gu, "").toLowerCase();

function matchesUser(gift, direction, userId) {
  const isRecipient = direction !== "given" && gift.toUserId === userId;
  const isGiver = direction !== "received" && gift.fromUserId === userId;
  return isRecipient || isGiver;
}

function matchesSearch(state, gift, searchText) {
  const names = [gift.fromUserId, gift.toUserId].map(
    (userId) => serializePerson(state, userId).displayName,
  );
  return foldText([gift.reason, gift.ref, ...names].join(" ")).includes(foldText(searchText));
}

export const routes = {
  "GET /groups/{groupId}/feed": ({ state, viewer, params, query }) => {
    requireMembership(state, params.groupId, viewer);
    const { cursor, direction, userId, searchText = "" } = query;
    const gifts = listGifts(state, params.groupId)
      .filter((gift) => !(direction || userId) || matchesUser(gift, direction, userId ?? viewer.id))
      .filter((gift) => matchesSearch(state, gift, searchText));
    return getPage(gifts, cursor, (gift) => serializeGift(state, gift, viewer.id));
  },

  "GET /groups/{groupId}/tags": ({ state, viewer, params }) => {
    requireMembership(state, params.groupId, viewer);
    const tags = listGifts(state, params.groupId).flatMap(
      ({ reason }) => foldText(reason).match(/(?<=#)[\p{L}\d_-]+/gu) ?? [],
    );
    const items = [...new Set(tags)].map((tag) => ({
      tag,
      giftCount: tags.filter((candidate) => candidate === tag).length,
    }));
    return toSinglePage(items.sort((a, b) => b.giftCount - a.giftCount));
  },
};
