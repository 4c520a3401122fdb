export const REACTION_EMOJIS = ["❤️", "👏", "🙌", "🎉", "😂", "💪"];

/** The text that stands in for a collapsed reason, or null when the reason is shown. */
export function getCollapsedReasonLabel(gift, blockedUserIds = []) {
  if (gift.isHidden) return "Hidden by an admin";
  return blockedUserIds.includes(gift.fromUser.id) ? "From someone you blocked" : null;
}
