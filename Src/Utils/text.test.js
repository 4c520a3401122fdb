import { getInitials, getShortName, markDuplicateNames } from "./names";
import { appendTag, containsTag, splitTags } from "./tags";
import { matchesSearchText, removeBlankLines } from "./text";
import { searchTimeZones } from "./timeZones";

test.each([
  ["Zoë Müller", " MULLER zoe"],
  ["Søren Łuk", "soren luk"],
  ["Siobhan O’Neil", "o'neil"],
])("matchesSearchText finds %s by %j", (text, searchText) => {
  expect(matchesSearchText(text, searchText)).toBe(true);
});

test.each(["obrien", "o'brien"])("matchesSearchText finds O’Brien by %s", (searchText) => {
  expect(matchesSearchText("Amir O’Brien", searchText)).toBe(true);
});

test("removeBlankLines keeps single line breaks", () => {
  expect(removeBlankLines("One\n\n \ntwo\nthree")).toBe("One\ntwo\nthree");
});

test.each([
  ["india", "Asia/Kolkata"],
  ["UK", "Europe/London"],
  ["UTC", "UTC"],
  ["new y", "America/New_York"],
])("searchTimeZones ranks the best match of %s first", (searchText, expectedTimeZone) => {
  expect(searchTimeZones(searchText, [])[0].timeZone).toBe(expectedTimeZone);
});

test.each([
  ["London", "United Kingdom"],
  ["Sydney", "Australia · Australian Eastern Time"],
  ["Singapore", "Singapore Time"],
])("searchTimeZones describes %s as %s", (searchText, expectedDescription) => {
  expect(searchTimeZones(searchText, [])[0].description).toBe(expectedDescription);
});

describe("markDuplicateNames", () => {
  const createMember = (displayName, joinDate) => ({
    displayName,
    joinedAt: new Date(joinDate).toISOString(),
  });

  test.each([
    ["Sam Li", "2027-01-05T09:00", [undefined, undefined]],
    ["sam lée", "2027-01-05T09:00", ["4 Jan 2027", "5 Jan 2027"]],
    ["Sam Lee", "2027-01-04T14:30", ["4 Jan 2027, 9:00", "4 Jan 2027, 14:30"]],
    ["Sam Lee", "2027-01-04T09:00:20", ["4 Jan 2027, 9:00:00", "4 Jan 2027, 9:00:20"]],
  ])("beside Sam Lee, %s who joined at %s gives %j", (displayName, joinDate, expectedLabels) => {
    const members = [
      createMember("Sam Lee", "2027-01-04T09:00"),
      createMember(displayName, joinDate),
    ];

    expect(markDuplicateNames(members).map(({ joinLabel }) => joinLabel)).toEqual(expectedLabels);
  });
});

test("matchesSearchText requires every word", () => {
  expect(matchesSearchText("Ann Reyes", "ann shah")).toBe(false);
});

test.each([
  ["Ann Maria Reyes", "AR"],
  ["bo", "B"],
  ["محمد الأحمد", "م"],
  ["🎉 Émile", "É"],
  ["🎉🎉", "🎉"],
])("getInitials of %s is %s", (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  [{ id: "viewer", displayName: "Ann Reyes" }, "You"],
  [{ id: "other", displayName: "Bo Lindqvist" }, "Bo"],
  [{ id: "other", displayName: "Dr. Amir O’Brien" }, "Dr. Amir O’Brien"],
  [{ userId: "other", displayName: "Sam Ortiz" }, "Sam Ortiz"],
  [{ id: "other", displayName: "Deleted member" }, "Deleted member"],
])("getShortName of %j is %s", (person, expected) => {
  expect(getShortName(person, { viewerId: "viewer", sharedFirstNames: ["Sam"] })).toBe(expected);
});

test.each([
  ["Great #teamwork!", ["#teamwork"]],
  ["#saved-the-day- and (#café)", ["#saved-the-day", "#café"]],
  ["Our #1 in the #5k", ["#5k"]],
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
