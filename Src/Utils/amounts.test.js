import { formatPercentage } from "./amounts";

test.each([
  [0, 500, "0%"],
  [2, 500, "<1%"],
  [1, 3, "33%"],
  [499, 500, ">99%"],
  [500, 500, "100%"],
])("formatPercentage formats %i of %i as %s", (count, totalCount, expectedText) => {
  expect(formatPercentage(count / totalCount)).toBe(expectedText);
});
