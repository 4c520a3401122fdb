import CreateGroup from "../Screens/CreateGroup/CreateGroup";
import GiftDetails from "../Screens/GiftDetails/GiftDetails";
import Give from "../Screens/Give/Give";
import GroupFeed from "../Screens/GroupFeed/GroupFeed";
import Receipt from "../Screens/Receipt/Receipt";

// These look like modals but are ordinary cards: a native modal would appear above the app lock.
const FORM_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false };

export const FEED_ROUTES = [
  { name: "CreateGroup", component: CreateGroup, options: FORM_OPTIONS },
  { name: "GroupFeed", component: GroupFeed },
  { name: "GiftDetails", component: GiftDetails },
  { name: "Give", component: Give, options: FORM_OPTIONS },
  { name: "Receipt", component: Receipt, options: { animation: "fade" } },
];
