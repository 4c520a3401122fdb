import { screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server, TAB_NAMES } from "../../dev/Testing/renderApp";
import { ROUTES_BY_AUTH_STATUS } from "./routes";

const REASON = "Covered my shift";
const THIS_WEEK = "2027-01-12T09:00:00Z";

/** A text that each screen shows only once its content has loaded. */
const EXPECTED_TEXT_BY_ROUTE = {
  Groups: "3 members",
  Requests: "Descaled the kettle",
  You: "Your cards",
  BlockedMembers: "You haven’t blocked anyone",
  Card: "Scan to thank Ann",
  CreateGroup: "Name your group",
  DeleteAccount: "This can’t be undone",
  EditProfile: "Only you can see your email",
  GiftDetails: "Reference",
  Give: "Priya",
  GiveLink: "That’s your own card",
  GroupFeed: REASON,
  GroupSettings: "Priya Shah",
  GroupTimeZone: "Current",
  Invite: "Invite no longer valid",
  Leaderboard: "Priya",
  Member: "Nods given",
  Members: "Priya Shah",
  NewAdmin: "Priya Shah",
  NotificationSettings: "Declined requests",
  PasteInvite: "Got an invite?",
  Recap: "Thanks per week",
  Receipt: "Thanks sent",
  Report: "Something not right?",
  Reports: "Nothing to review",
  Scan: "Scan a card to say thanks",
  WeeklyTitles: "No titles that week",
};

const ROUTE_NAMES = ROUTES_BY_AUTH_STATUS.signedIn.flatMap(({ name }) =>
  name === "Tabs" ? TAB_NAMES : name,
);

/** Returns Ann, and the params of every route in one object. */
function seedRouteData() {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  const gift = server.addGift({
    group,
    fromUser: ann,
    toUser: bo,
    reason: REASON,
    createdAt: THIS_WEEK,
  });
  server.addRequest({ group, fromUser: bo, toUser: ann, reason: "Descaled the kettle" });
  const params = {
    groupId: group.id,
    userId: ann.id,
    giftId: gift.id,
    gifts: [{ ...gift, fromUser: ann, toUser: bo }],
    pointsEarned: 3,
    targetType: "member",
    targetId: bo.id,
    token: "unknown-invite-token-0",
  };
  return { user: ann, params };
}

test.each(ROUTE_NAMES)("%s shows its content", async (route) => {
  await renderApp({ ...seedRouteData(), route });

  expect(await screen.findByText(EXPECTED_TEXT_BY_ROUTE[route])).toBeOnTheScreen();
});
