import GiveLink from "../Screens/GiveLink/GiveLink";
import Invite from "../Screens/Invite/Invite";
import PasteInvite from "../Screens/PasteInvite/PasteInvite";

export const GROUP_ROUTES = [
  { name: "Invite", component: Invite },
  { name: "PasteInvite", component: PasteInvite },
  { name: "GiveLink", component: GiveLink },
];
