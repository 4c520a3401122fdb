import { ApiError } from "./ApiError";
import { findById, findMembership, publishToGroup, requireMembership } from "./queries";
import { addGift } from "./records";
import { serializeGift } from "./serializers";

export function sendNotification(state, userId, { title, message, ...data }) {
  state.events.publish([userId], { type: "notification", title, message, data });
}

export function requireRecipient(state, groupId, userId) {
  const membership = findMembership(state, groupId, userId);
  if (!membership) {
    throw new ApiError(409, "recipient_not_member", "That person is no longer in this group.");
  }
  return membership;
}

/** Moves the balances and posts one gift per recipient, or throws before any change. */
export function transferGifts(state, giver, { groupId, toUserIds, ...giftFields }) {
  const giverMembership = requireMembership(state, groupId, giver);
  const recipients = toUserIds.map((userId) => requireRecipient(state, groupId, userId));
  if (giftFields.amount * recipients.length > giverMembership.givingBalance) {
    throw new ApiError(409, "insufficient_balance", "Not enough Nods to give");
  }

  return recipients.map((recipient) => {
    const group = findById(state.groups, groupId);
    const toUser = findById(state.users, recipient.userId);
    const gift = addGift(state, { group, fromUser: giver, toUser, ...giftFields });
    giverMembership.givingBalance -= gift.amount;
    recipient.receivedBalance += gift.amount;
    publishToGroup(state, groupId, { type: "gift_created", gift: serializeGift(state, gift) });
    sendNotification(state, toUser.id, {
      title: `${giver.displayName} gave you ${gift.amount}N`,
      message: gift.reason,
      kind: "gift_received",
      groupId,
      giftId: gift.id,
    });
    return gift;
  });
}

/** Calls `createGifts` once per user and Idempotency-Key, and returns `{gifts, ...balances}`. */
export function giveOnce({ state, viewer, headers, params, body }, createGifts) {
  const key = headers["idempotency-key"];
  if (!key) {
    throw new Error("The Idempotency-Key header is missing");
  }
  const storageKey = `${viewer.id} ${key}`;
  const fingerprint = JSON.stringify({ params, body });
  if (!state.idempotencyKeys.has(storageKey)) {
    state.idempotencyKeys.set(storageKey, { fingerprint, gifts: createGifts() });
  }
  const { gifts, fingerprint: storedFingerprint } = state.idempotencyKeys.get(storageKey);
  if (fingerprint !== storedFingerprint) {
    throw new ApiError(422, "idempotency_key_reused", `Idempotency-Key ${key} has another body`);
  }
  return {
    gifts: gifts.map((gift) => serializeGift(state, gift, viewer.id)),
    givingBalance: requireMembership(state, gifts[0].groupId, viewer).givingBalance,
    statusPoints: viewer.statusPoints,
    tier: viewer.tier,
    pointsEarned: state.pointsEarned,
  };
}

export function giveOneGiftOnce(call, createGifts) {
  const { gifts, ...balances } = giveOnce(call, createGifts);
  return { gift: gifts[0], ...balances };
}
