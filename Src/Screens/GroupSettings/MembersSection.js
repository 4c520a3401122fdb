import { useNavigation } from "@react-navigation/native";

import AppText from "../../Components/AppText/AppText";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionPlaceholder from "../../Components/SectionPlaceholder/SectionPlaceholder";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import { canInvite } from "../../Utils/permissions";
import { useMemberRows } from "../Shared/MemberActions/useMemberRows";

const MAX_PREVIEW_COUNT = 3;

export default function MembersSection({ group, query }) {
  const navigation = useNavigation();
  const { openInviteSheet } = useInviteSheet();
  const { members, renderMember, overlays } = useMemberRows(group, query.data?.items);
  // A "See all" row that hides a single member takes as much room as that member.
  const isTruncated = members.length > MAX_PREVIEW_COUNT + 1;
  const seeAllText = `See all ${members.length}`;

  return (
    <>
      <SectionTitle
        title={`Members · ${group.memberCount}`}
        actionLabel={canInvite(group) ? "Invite" : undefined}
        onAction={() => openInviteSheet(group.id)}
      />
      {query.data ? (
        <RowGroup>
          {(isTruncated ? members.slice(0, MAX_PREVIEW_COUNT) : members).map(renderMember)}
          {isTruncated && (
            <SettingsRow
              label={
                <AppText variant="label" color="primary">
                  {seeAllText}
                </AppText>
              }
              aria-label={seeAllText}
              onPress={() => navigation.navigate("Members", { groupId: group.id })}
            />
          )}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} subject="The members" />
      )}
      {overlays}
    </>
  );
}
