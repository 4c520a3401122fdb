import { useMemo, useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetMembersQuery } from "../../Services/memberService";
import { sortByLastThanked } from "../../Utils/giveRules";
import { LIMITS } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";

const SUGGESTION_COUNT = 12;

/** The recipient picker's state. Without `allowsSeveral`, only the first selection counts. */
export function useRecipients({ groupId, initialUserId, allowsSeveral }) {
  const { id: viewerId, blockedUserIds } = useMe() ?? {};
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const query = useScreenQuery(useGetMembersQuery(groupId));
  const initialIds = initialUserId ? [initialUserId] : [];
  const [selectedIds, setSelectedIds] = useState(initialIds);
  // People chosen outside the suggestions row move to its start, where the choice is visible.
  const [pinnedIds, setPinnedIds] = useState(initialIds);

  const members = useMemo(
    () => query.data?.items.filter(({ userId }) => userId !== viewerId) ?? [],
    [query.data, viewerId],
  );
  const findMembers = (userIds) =>
    userIds.flatMap((id) => members.find(({ userId }) => userId === id) ?? []);
  const selected = findMembers(selectedIds).slice(0, allowsSeveral ? undefined : 1);
  const recentMembers = useMemo(
    () =>
      sortByLastThanked(members)
        .filter(({ userId }) => !blockedUserIds?.includes(userId))
        .slice(0, SUGGESTION_COUNT),
    [blockedUserIds, members],
  );
  const suggestions = [...new Set([...findMembers(pinnedIds), ...recentMembers])];

  function toggle(member, { shouldPin = false } = {}) {
    const otherIds = selected.filter((other) => other !== member).map(({ userId }) => userId);
    if (otherIds.length === LIMITS.recipients.max) {
      showToast(`You can thank up to ${LIMITS.recipients.max} people at once.`, { tone: "info" });
      return;
    }
    haptics.playSelection();
    if (selected.includes(member)) {
      setSelectedIds(otherIds);
      return;
    }
    setSelectedIds(allowsSeveral ? [...otherIds, member.userId] : [member.userId]);
    if (shouldPin) setPinnedIds([member.userId, ...pinnedIds]);
  }

  return {
    query,
    members,
    suggestions,
    selected,
    allowsSeveral,
    toggle,
    select(userIds) {
      setSelectedIds(userIds);
      setPinnedIds(userIds);
    },
    hasSelectionLeft:
      query.data !== undefined && findMembers(selectedIds).length < selectedIds.length,
  };
}
