import Badge from "../Badge/Badge";

export const REQUEST_STATE_LABELS = {
  open: "Open",
  paid: "Paid",
  declined: "Declined",
  cancelled: "Cancelled",
  expired: "Expired",
};

const TONES_BY_STATE = { open: "primary", paid: "success" };

export default function RequestStateBadge({ state }) {
  return <Badge label={REQUEST_STATE_LABELS[state]} tone={TONES_BY_STATE[state] ?? "neutral"} />;
}
