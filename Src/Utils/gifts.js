import { formatAmount } from "./amounts";

export const REACTION_EMOJIS = ["❤️", "👏", "🙌", "🎉", "😂", "💪"];

/** The text that stands in for a collapsed reason, or null when the reason is shown. */
export function getCollapsedReasonLabel(gift, blockedUserIds = []) {
  if (gift.isHidden) return "Hidden by an admin";
  return blockedUserIds.includes(gift.fromUser.id) ? "From someone you blocked" : null;
}

export function canAddGift({ toUser }, { viewerId, formerRecipientIds = [] }) {
  return toUser.id !== viewerId && !formerRecipientIds.includes(toUser.id);
}

/** A collapsed reason is left out. */
export function formatShareText(gift, blockedUserIds) {
  const summary = `${gift.fromUser.displayName} gave ${gift.toUser.displayName} ${formatAmount(gift.amount)} on Nods`;
  const quotation = getCollapsedReasonLabel(gift, blockedUserIds) ? "" : `: “${gift.reason}”`;
  return `${summary}${quotation} (${gift.ref})`;
}
