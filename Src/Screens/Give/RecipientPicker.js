import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Icon from "../../Components/Icon/Icon";
import IconButton from "../../Components/IconButton/IconButton";
import Notice from "../../Components/Notice/Notice";
import SectionPlaceholder from "../../Components/SectionPlaceholder/SectionPlaceholder";
import Skeleton from "../../Components/Skeleton/Skeleton";
import SpringPressable from "../../Components/SpringPressable/SpringPressable";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import { formatJoinCaption, getShortName } from "../../Utils/names";
import useStyles, { AVATAR_SIZE } from "./GiveStyles";
import RecipientSheet from "./RecipientSheet";

const SKELETON_INDEXES = [0, 1, 2, 3];

/** A full name takes two lines that truncate separately, so that no word breaks in the middle. */
function PersonChip({ label, caption, isEmphasized, color, children, ...pressableProps }) {
  const styles = useStyles();
  const [firstWord, ...otherWords] = label.split(" ");
  const lines = caption ? [label] : [firstWord, otherWords.join(" ")].filter(Boolean);

  return (
    <SpringPressable style={[styles.person, caption && styles.widePerson]} {...pressableProps}>
      {children}
      <View style={styles.personName}>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant="caption"
            weight={isEmphasized ? "semibold" : "regular"}
            color={color}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {line}
          </AppText>
        ))}
        {caption && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {caption}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

function MemberChip({ member, sharedFirstNames, isSelected, onPress }) {
  const styles = useStyles();
  const label = getShortName(member, { sharedFirstNames });
  const caption = formatJoinCaption(member);
  return (
    <PersonChip
      role="checkbox"
      aria-label={[member.displayName, caption].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      label={label}
      caption={caption}
      isEmphasized={isSelected}
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar person={member} size={AVATAR_SIZE} />
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check-bold" size={12} color="onPrimary" />
          </View>
        )}
      </View>
    </PersonChip>
  );
}

function PickerNotice({ picker: { query, members, hasSelectionLeft } }) {
  const styles = useStyles();
  const style = styles.pickerNotice;

  if (query.data === undefined) {
    return (
      <SectionPlaceholder query={query} subject="The members" skeleton={null} noticeStyle={style} />
    );
  }
  if (hasSelectionLeft)
    return (
      <Notice
        tone="info"
        message="The person you chose is no longer in this group."
        style={style}
      />
    );
  return members.length === 0 ? (
    <Notice tone="info" message="It’s just you so far. Invite someone first." style={style} />
  ) : null;
}

export default function RecipientPicker({ group, picker, title }) {
  const styles = useStyles();
  const { openInviteSheet } = useInviteSheet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollRef = useRef(null);

  function handleSheetToggle(member) {
    picker.toggle(member, { shouldPin: true });
    scrollRef.current.scrollTo({ x: 0, animated: false });
    if (!picker.allowsSeveral) setIsSheetOpen(false);
  }

  return (
    <View>
      <View style={styles.pickerTitleRow}>
        <AppText role="heading" variant="subheading" style={styles.flexible}>
          {title}
        </AppText>
        {picker.members.length > 0 && (
          <IconButton icon="magnify" label="Search members" onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.people}
      >
        <PersonChip
          label="Invite"
          aria-label="Invite"
          color="primary"
          isEmphasized
          onPress={() => openInviteSheet(group.id)}
        >
          <View style={styles.ring}>
            <View style={styles.inviteDisc}>
              <Icon name="account-plus-outline" />
            </View>
          </View>
        </PersonChip>
        {picker.suggestions.map((member) => (
          <MemberChip
            key={member.userId}
            member={member}
            sharedFirstNames={group.sharedFirstNames}
            isSelected={picker.selected.includes(member)}
            onPress={() => picker.toggle(member)}
          />
        ))}
        {picker.query.isLoading &&
          SKELETON_INDEXES.map((index) => (
            <View key={index} style={styles.person}>
              <View style={styles.ring}>
                <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} color="neutralTint" />
              </View>
              <Skeleton width={36} height={10} color="neutralTint" />
            </View>
          ))}
      </ScrollView>
      <PickerNotice picker={picker} />
      <RecipientSheet
        visible={isSheetOpen}
        title={title}
        picker={picker}
        onToggle={handleSheetToggle}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
