import CodeEntry from "../Screens/Auth/CodeEntry/CodeEntry";
import DisplayName from "../Screens/Auth/DisplayName/DisplayName";
import ProfileLoading from "../Screens/Auth/ProfileLoading/ProfileLoading";
import Welcome from "../Screens/Auth/Welcome/Welcome";
import BlockedMembers from "../Screens/BlockedMembers/BlockedMembers";
import Card from "../Screens/Card/Card";
import CreateGroup from "../Screens/CreateGroup/CreateGroup";
import DeleteAccount from "../Screens/DeleteAccount/DeleteAccount";
import EditProfile from "../Screens/EditProfile/EditProfile";
import GiftDetails from "../Screens/GiftDetails/GiftDetails";
import Give from "../Screens/Give/Give";
import GiveLink from "../Screens/GiveLink/GiveLink";
import GroupFeed from "../Screens/GroupFeed/GroupFeed";
import GroupSettings from "../Screens/GroupSettings/GroupSettings";
import GroupTimeZone from "../Screens/GroupTimeZone/GroupTimeZone";
import Invite from "../Screens/Invite/Invite";
import Leaderboard from "../Screens/Leaderboard/Leaderboard";
import Member from "../Screens/Member/Member";
import Members from "../Screens/Members/Members";
import NewAdmin from "../Screens/NewAdmin/NewAdmin";
import NotificationSettings from "../Screens/NotificationSettings/NotificationSettings";
import PasteInvite from "../Screens/PasteInvite/PasteInvite";
import Recap from "../Screens/Recap/Recap";
import Receipt from "../Screens/Receipt/Receipt";
import Report from "../Screens/Report/Report";
import Reports from "../Screens/Reports/Reports";
import Scan from "../Screens/Scan/Scan";
import WeeklyTitles from "../Screens/WeeklyTitles/WeeklyTitles";
import MainTabs from "./MainTabs";

// These look like modals but are ordinary cards: a native modal would appear above the app lock.
const FORM_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false };

/** The screens for each result of `useAuthStatus`. The first of a list is its initial route. */
export const ROUTES_BY_AUTH_STATUS = {
  signedOut: [
    { name: "Welcome", component: Welcome, options: { animationTypeForReplace: "pop" } },
    { name: "CodeEntry", component: CodeEntry },
  ],
  profileMissing: [{ name: "ProfileLoading", component: ProfileLoading }],
  displayNameMissing: [{ name: "DisplayName", component: DisplayName }],
  signedIn: [
    { name: "Tabs", component: MainTabs },
    { name: "BlockedMembers", component: BlockedMembers },
    { name: "Card", component: Card },
    { name: "CreateGroup", component: CreateGroup, options: FORM_OPTIONS },
    { name: "DeleteAccount", component: DeleteAccount },
    { name: "EditProfile", component: EditProfile },
    { name: "GiftDetails", component: GiftDetails },
    { name: "Give", component: Give, options: FORM_OPTIONS },
    { name: "GiveLink", component: GiveLink },
    { name: "GroupFeed", component: GroupFeed },
    { name: "GroupSettings", component: GroupSettings },
    { name: "GroupTimeZone", component: GroupTimeZone },
    { name: "Invite", component: Invite },
    { name: "Leaderboard", component: Leaderboard },
    { name: "Member", component: Member },
    { name: "Members", component: Members },
    { name: "NewAdmin", component: NewAdmin },
    { name: "NotificationSettings", component: NotificationSettings },
    { name: "PasteInvite", component: PasteInvite },
    { name: "Recap", component: Recap },
    { name: "Receipt", component: Receipt, options: { animation: "fade" } },
    { name: "Report", component: Report },
    { name: "Reports", component: Reports },
    { name: "Scan", component: Scan },
    { name: "WeeklyTitles", component: WeeklyTitles },
  ],
};
