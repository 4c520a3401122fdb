import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import LoadingState from "../../Components/LoadingState/LoadingState";
import QueryContent from "../../Components/QueryContent/QueryContent";
import Screen from "../../Components/Screen/Screen";
import { useGiveLink } from "../../Hooks/Links/useGiveLink";

const CONTENT_BY_OUTCOME = {
  ownCard: {
    icon: "card-account-details-outline",
    title: "That’s your own card",
    message: "Show it to someone in the group, and they can scan it to thank you.",
  },
  notInGroup: {
    icon: "account-lock-outline",
    title: "You’re not in this group",
    message: "A card works only inside its group. Ask its holder for an invite link.",
  },
  holderLeft: {
    icon: "account-arrow-right-outline",
    title: "They’ve left the group",
    message: "This card’s holder is no longer a member, so it can’t be used to thank them.",
  },
};

export default function GiveLink({ navigation, route }) {
  const { outcome, query } = useGiveLink(route.params);
  const content = CONTENT_BY_OUTCOME[outcome];

  return (
    <Screen centered header={<Header title="Thank someone" onClose={navigation.goBack} />}>
      {content ? (
        <EmptyState
          {...content}
          actionLabel="Scan another card"
          onAction={() => navigation.replace("Scan")}
          secondaryLabel="Go to my groups"
          onSecondary={() => navigation.popTo("Tabs", { screen: "Groups" })}
        />
      ) : (
        <QueryContent
          query={{ ...query, data: undefined }}
          skeleton={<LoadingState message="Reading the card" />}
        />
      )}
    </Screen>
  );
}
