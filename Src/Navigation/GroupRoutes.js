import BlockedMembers from "../Screens/BlockedMembers/BlockedMembers";
import GiveLink from "../Screens/GiveLink/GiveLink";
import GroupSettings from "../Screens/GroupSettings/GroupSettings";
import GroupTimeZone from "../Screens/GroupTimeZone/GroupTimeZone";
import Invite from "../Screens/Invite/Invite";
import Leaderboard from "../Screens/Leaderboard/Leaderboard";
import Member from "../Screens/Member/Member";
import Members from "../Screens/Members/Members";
import NewAdmin from "../Screens/NewAdmin/NewAdmin";
import PasteInvite from "../Screens/PasteInvite/PasteInvite";
import Recap from "../Screens/Recap/Recap";
import Report from "../Screens/Report/Report";
import Reports from "../Screens/Reports/Reports";
import WeeklyTitles from "../Screens/WeeklyTitles/WeeklyTitles";

export const GROUP_ROUTES = [
  { name: "BlockedMembers", component: BlockedMembers },
  { name: "GiveLink", component: GiveLink },
  { name: "GroupSettings", component: GroupSettings },
  { name: "GroupTimeZone", component: GroupTimeZone },
  { name: "Invite", component: Invite },
  { name: "Leaderboard", component: Leaderboard },
  { name: "Member", component: Member },
  { name: "Members", component: Members },
  { name: "NewAdmin", component: NewAdmin },
  { name: "PasteInvite", component: PasteInvite },
  { name: "Recap", component: Recap },
  { name: "Report", component: Report },
  { name: "Reports", component: Reports },
  { name: "WeeklyTitles", component: WeeklyTitles },
];
