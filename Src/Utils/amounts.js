const NUMBER_FORMAT = new Intl.NumberFormat("en-GB");

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

export function formatAmount(amount) {
  return `${formatNumber(amount)}N`;
}
