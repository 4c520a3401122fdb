const NUMBER_FORMAT = new Intl.NumberFormat("en-GB");

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

export function formatAmount(amount) {
  return `${formatNumber(amount)}N`;
}

/** `share` is 0 to 1. Only exactly 0 reads "0%", and only exactly 1 reads "100%". */
export function formatPercentage(share) {
  const percentage = Math.round(share * 100);
  if (percentage === 0 && share > 0) return "<1%";
  if (percentage === 100 && share < 1) return ">99%";
  return `${percentage}%`;
}
