import { useState } from "react";

import EmptyState from "../../../Components/EmptyState/EmptyState";
import GroupPickerSheet from "../../../Components/GroupPickerSheet/GroupPickerSheet";
import Sheet from "../../../Components/Sheet/Sheet";
import { useGroupList } from "../../../Hooks/Groups/useGroupList";
import { canInvite } from "../../../Utils/permissions";
import InviteForm from "./InviteForm";

/** Opens on mount. With no `groupId` and several groups, it first asks which one. */
export default function InviteSheet({ groupId }) {
  const groups = useGroupList();
  const [isOpen, setIsOpen] = useState(true);
  const [selectedId, setSelectedId] = useState(groups.length === 1 ? groups[0].id : groupId);
  const group = groups.find(({ id }) => id === selectedId);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <GroupPickerSheet
        visible={isOpen && !selectedId}
        title="Invite to which group?"
        groups={groups}
        onSelect={({ id }) => setSelectedId(id)}
        onClose={handleClose}
      />
      {group && (
        <Sheet visible={isOpen} title={`Invite to ${group.name}`} onClose={handleClose}>
          {canInvite(group) ? (
            <InviteForm group={group} onClose={handleClose} />
          ) : (
            <EmptyState
              compact
              icon="shield-account-outline"
              title="Only admins can invite"
              message="Ask an admin of this group to send a link."
              actionLabel="OK"
              onAction={handleClose}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
