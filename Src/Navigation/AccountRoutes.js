import CodeEntry from "../Screens/Auth/CodeEntry/CodeEntry";
import DisplayName from "../Screens/Auth/DisplayName/DisplayName";
import Welcome from "../Screens/Auth/Welcome/Welcome";
import Card from "../Screens/Card/Card";
import DeleteAccount from "../Screens/DeleteAccount/DeleteAccount";
import EditProfile from "../Screens/EditProfile/EditProfile";
import Scan from "../Screens/Scan/Scan";

export const SIGNED_OUT_ROUTES = [
  { name: "Welcome", component: Welcome, options: { animationTypeForReplace: "pop" } },
  { name: "CodeEntry", component: CodeEntry },
];

export const DISPLAY_NAME_ROUTES = [{ name: "DisplayName", component: DisplayName }];

export const ACCOUNT_ROUTES = [
  { name: "Card", component: Card },
  { name: "Scan", component: Scan },
  { name: "EditProfile", component: EditProfile },
  { name: "DeleteAccount", component: DeleteAccount },
];
