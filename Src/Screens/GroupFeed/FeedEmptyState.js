import EmptyState from "../../Components/EmptyState/EmptyState";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import { useHasWindowHeight } from "../../Theme/useHasWindowHeight";

// In a shorter window, the illustration would move the action under the Give button.
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 760;

const CONTENT_BY_DIRECTION = {
  received: {
    icon: "inbox-arrow-down-outline",
    title: "Nothing for you yet",
    message: "When someone thanks you, it shows up here.",
  },
  given: {
    icon: "gift-outline",
    title: "You haven’t thanked anyone yet",
    message: "Thanks you give in this group show up here.",
  },
};

export default function FeedEmptyState({ group, filters, onGive }) {
  const { openInviteSheet } = useInviteSheet();
  const hasIllustration = useHasWindowHeight(MIN_ILLUSTRATION_WINDOW_HEIGHT);
  const clearAction = { actionLabel: "Show all thanks", onAction: filters.clear };
  const giveAction = useIsOnline() && { actionLabel: "Thank someone", onAction: onGive };

  if (filters.searchText) {
    return (
      <EmptyState
        compact
        icon="text-search"
        title="No thanks found"
        message="Try other words, a name, a #tag or a reference."
        {...clearAction}
      />
    );
  }
  if (filters.direction) {
    const action = filters.direction === "given" ? giveAction : clearAction;
    return <EmptyState compact {...CONTENT_BY_DIRECTION[filters.direction]} {...action} />;
  }
  if (group.memberCount === 1) {
    return (
      <EmptyState
        coins
        icon={hasIllustration && "account-multiple-plus"}
        title="It’s just you so far"
        message="Invite the people you’d like to thank."
        actionLabel="Invite someone"
        onAction={() => openInviteSheet(group.id)}
      />
    );
  }
  return (
    <EmptyState
      coins
      icon={hasIllustration && "gift"}
      title="No thanks yet"
      message="Who made your day a little easier?"
      {...giveAction}
    />
  );
}
