import { getInitials, getShortName } from "./names";
import { appendTag, containsTag, splitTags } from "./tags";
import { matchesSearchText } from "./text";

test.each([
  ["Zoë Müller", " MULLER zoe"],
  ["Søren Łuk", "soren luk"],
  ["Siobhan O’Neil", "o'neil"],
])("matchesSearchText finds %s by %j", (text, searchText) => {
  expect(matchesSearchText(text, searchText)).toBe(true);
});

test("matchesSearchText requires every word", () => {
  expect(matchesSearchText("Ann Reyes", "ann shah")).toBe(false);
});

test.each([
  ["Ann Maria Reyes", "AR"],
  ["bo", "B"],
  ["🎉 Émile", "É"],
  ["🎉🎉", "🎉"],
])("getInitials of %s is %s", (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  [{ id: "viewer", displayName: "Ann Reyes" }, "You"],
  [{ id: "other", displayName: "Bo Lindqvist" }, "Bo"],
  [{ userId: "other", displayName: "Sam Ortiz" }, "Sam Ortiz"],
  [{ id: "other", displayName: "Deleted member" }, "Deleted member"],
])("getShortName of %j is %s", (person, expected) => {
  expect(getShortName(person, { viewerId: "viewer", sharedFirstNames: ["Sam"] })).toBe(expected);
});

test.each([
  ["Great #teamwork!", ["#teamwork"]],
  ["#saved-the-day- and (#café)", ["#saved-the-day", "#café"]],
  ["Wrote C#code # alone #️⃣", []],
])("splitTags finds the tags of %j", (reason, expectedTags) => {
  expect(
    splitTags(reason)
      .filter(({ isTag }) => isTag)
      .map(({ text }) => text),
  ).toEqual(expectedTags);
});

test("containsTag ignores case and accents", () => {
  expect(containsTag("Nice #CAFÉ", "#cafe")).toBe(true);
});

test("appendTag separates the tag with one space", () => {
  expect(appendTag("Thanks  ", "#kindness")).toBe("Thanks #kindness ");
});
