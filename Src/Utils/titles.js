import { formatAmount } from "./amounts";
import { formatCount } from "./text";

/** How each weekly title is shown, by the name that the server gives it. */
export const TITLES = {
  "Most Generous": {
    icon: "hand-heart",
    description: "Gave the most",
    formatValue: formatAmount,
  },
  "Most Thankers": {
    icon: "account-multiple",
    description: "Thanked the most people",
    formatValue: (value) => formatCount(value, "person", "people"),
  },
};
