const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bey";

const CAFE_SCENARIO = {
  leaderboardOn: true,
  members: [
    { displayName: "Ann Reyes", givingBalance: 140, receivedBalance: 310 },
    { displayName: "Bo Lindqvist" },
    { displayName: "Priya Shah" },
    { displayName: "Marco Ortiz" },
    { displayName: "Jun Kato" },
    { displayName: "Tess Adeyemi" },
  ],
  gifts: [
    {
      fromIndex: 2,
      toIndex: 3,
      amount: 20,
      reason: "Stayed calm when the till froze #saved-the-day",
      daysAgo: 7,
    },
    {
      fromIndex: 0,
      toIndex: 2,
      amount: 5,
      reason: "Brought soup when I had a cold #kindness",
      daysAgo: 3,
    },
    {
      fromIndex: 0,
      toIndex: 1,
      amount: 10,
      reason: "Carried the milk delivery upstairs #teamwork",
      daysAgo: 2,
    },
    {
      fromIndex: 4,
      toIndex: 5,
      amount: 15,
      reason: "Stayed late to teach me the closing checklist.",
      daysAgo: 1,
    },
    {
      fromIndex: 3,
      toIndex: 0,
      amount: 10,
      reason: "Fixed the grinder before the morning rush.",
      daysAgo: 1,
    },
    {
      fromIndex: 2,
      toIndex: 1,
      amount: 25,
      reason: "Covered my shift so I could make the school play. #teamwork",
    },
  ],
};

const EXTREME_REASON = "Tuned every timpani 🥁 ".repeat(12);
const EXTREME_VIEWPORT = { width: 320, height: 760 };

const EXTREME_SCENARIO = {
  groupName: "Northumberland Community Orchestra 2027 ",
  leaderboardOn: true,
  extraMemberCount: 495,
  members: [
    { displayName: LONG_NAME, givingBalance: 500, receivedBalance: 12345 },
    { displayName: "Maximiliana Featherstonehaugh-Cholmondel" },
    { displayName: "محمد عبد الرحمن" },
    { displayName: "🎉🎉🎉" },
  ],
  gifts: [
    { fromIndex: 3, toIndex: 2, amount: 1, reason: "🎉".repeat(40) },
    { fromIndex: 2, toIndex: 0, amount: 100, reason: "شكرا جزيلا على مساعدتك اليوم #شكر" },
    {
      fromIndex: 2,
      toIndex: 1,
      amount: 100,
      reason: `${"Supercalifragilistic".repeat(3)} and #a-very-long-tag-that-keeps-on-going-forever`,
    },
  ],
};

/** `count` gifts of 1N from the second member to the first, with reasons "Gift number 1" and up. */
function listNumberedGifts(count) {
  return Array.from({ length: count }, (_, index) => ({
    fromIndex: 1,
    toIndex: 0,
    amount: 1,
    reason: `Gift number ${index + 1}`,
  }));
}

const createInvite = (api, inviter, group, fields) =>
  api.callAs(inviter, "POST /invites", { groupId: group.id, ...fields });

/** Creates a signed-in user who is in another group only. */
async function createOutsider(api) {
  const scenario = { groupName: "Flat 4B", members: [{ displayName: "Sam Okafor" }] };
  return (await api.createScenario(scenario)).members[0];
}

module.exports = {
  CAFE_SCENARIO,
  createInvite,
  createOutsider,
  EXTREME_REASON,
  EXTREME_SCENARIO,
  EXTREME_VIEWPORT,
  listNumberedGifts,
};
