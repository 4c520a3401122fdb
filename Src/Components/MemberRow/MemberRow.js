import { formatJoinCaption } from "../../Utils/names";
import Avatar from "../Avatar/Avatar";
import SettingsRow from "../SettingsRow/SettingsRow";

export default function MemberRow({ member, isViewer = false, ...rowProps }) {
  const label = isViewer ? `${member.displayName} (you)` : member.displayName;
  return (
    <SettingsRow
      leading={<Avatar person={member} size={36} />}
      label={label}
      description={formatJoinCaption(member)}
      chevron={false}
      {...rowProps}
    />
  );
}
