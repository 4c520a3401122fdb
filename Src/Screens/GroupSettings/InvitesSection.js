import { useState } from "react";

import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionPlaceholder from "../../Components/SectionPlaceholder/SectionPlaceholder";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import InviteRow from "./InviteRow";

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

export default function InvitesSection({ group, query }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const invites = query.data?.items.filter(({ state }) => state === "pending");

  return (
    <>
      <SectionTitle
        title={invites?.length ? `Pending invites · ${invites.length}` : "Pending invites"}
      />
      {invites ? (
        <RowGroup>
          {invites.slice(0, rowCount).map((invite) => (
            <InviteRow key={invite.id} group={group} invite={invite} />
          ))}
          {invites.length > rowCount && (
            <SettingsRow
              label="Show more invites"
              chevron={false}
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
          {invites.length === 0 && (
            <SettingsRow
              icon="email-check-outline"
              label="No one is waiting to join"
              description="An invite shows here until it’s used"
            />
          )}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} subject="The invites" />
      )}
    </>
  );
}
