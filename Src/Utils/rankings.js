import { formatAmount } from "./amounts";

/** The accessible name of a leaderboard entry. */
export function formatRankLabel({ rank, displayName, amount, isViewer }) {
  const name = isViewer ? `${displayName} (you)` : displayName;
  return `${amount > 0 ? `Rank ${rank}` : "Unranked"}, ${name}, ${formatAmount(amount)} given`;
}
