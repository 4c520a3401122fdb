import { useState } from "react";

import AppText from "../../Components/AppText/AppText";
import MemberRow from "../../Components/MemberRow/MemberRow";
import { ReactionPicker } from "../../Components/ReactionBar/ReactionBar";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import useStyles from "./GiftDetailsStyles";

const PAGE_SIZE = 20;

function groupReactorsByUser(reactors) {
  const entriesByUserId = new Map();
  for (const { emoji, user } of reactors) {
    const emojis = entriesByUserId.get(user.id)?.emojis ?? [];
    entriesByUserId.set(user.id, { user, emojis: [...emojis, emoji] });
  }
  return [...entriesByUserId.values()];
}

export default function Reactors({ gift, viewerId, onReact, onOpenMember }) {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = groupReactorsByUser(gift.reactors ?? []);
  const reactionCount = gift.reactions.reduce((total, { count }) => total + count, 0);

  return (
    <>
      <SectionTitle
        title={reactionCount > 0 ? `Reactions · ${reactionCount}` : "Be the first to react"}
      />
      <RowGroup>
        <ReactionPicker gift={gift} onReact={onReact} style={styles.picker} />
        {entries.slice(0, visibleCount).map(({ user, emojis }) => (
          <MemberRow
            key={user.id}
            member={user}
            isViewer={user.id === viewerId}
            aria-label={`${user.displayName} reacted with ${emojis.join(" ")}`}
            onPress={() => onOpenMember(user)}
            accessory={
              <AppText variant="bodyLarge" align="right" style={styles.emojis}>
                {emojis.join(" ")}
              </AppText>
            }
          />
        ))}
        {entries.length > visibleCount && (
          <SettingsRow
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
