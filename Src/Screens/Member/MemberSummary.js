import { format } from "date-fns/format";
import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Badge from "../../Components/Badge/Badge";
import Card from "../../Components/Card/Card";
import Coin from "../../Components/Coin/Coin";
import Gradient from "../../Components/Gradient/Gradient";
import StatTile from "../../Components/StatTile/StatTile";
import { useMe } from "../../Hooks/Shared/useMe";
import { useTheme } from "../../Theme/theme";
import { formatAmount, formatNumber } from "../../Utils/amounts";
import { formatWeekRange } from "../../Utils/dates";
import { TITLES } from "../../Utils/titles";
import useStyles from "./MemberStyles";

/** `awards` are one member's wins of one title, newest first. */
function TitleRow({ awards }) {
  const styles = useStyles();
  const [{ title, weekStart }] = awards;
  const weekRange = formatWeekRange(weekStart);

  return (
    <View accessible style={styles.titleRow}>
      <Coin size={36} icon={TITLES[title].icon} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {awards.length === 1 ? weekRange : `${awards.length} wins · Latest ${weekRange}`}
        </AppText>
      </View>
    </View>
  );
}

export default function MemberSummary({ member }) {
  const styles = useStyles();
  const tierColors = useTheme().tiers[member.tier];
  const isBlocked = useMe().blockedUserIds.includes(member.userId);
  const isAdmin = member.isActive && member.role === "admin";
  const awardsByTitle = Object.keys(TITLES)
    .map((name) => member.titles.filter(({ title }) => title === name))
    .filter((awards) => awards.length > 0);

  return (
    <Card padded={false}>
      <Gradient colors={tierColors.gradient} style={styles.strip}>
        <Avatar person={member} size={64} ring ringColor="white" />
        <View style={styles.texts}>
          <AppText variant="overline" color={tierColors.text}>
            {member.tier} status
          </AppText>
          <AppText
            variant="heading"
            align="left"
            color={tierColors.text}
            maxFontSizeMultiplier={1.3}
          >
            {member.displayName}
          </AppText>
          <AppText variant="caption" color={tierColors.text}>
            {member.isActive
              ? `Joined ${format(member.joinedAt, "MMMM yyyy")}`
              : "No longer in this group"}
          </AppText>
          {(isAdmin || isBlocked) && (
            <View style={styles.badges}>
              {isAdmin && <Badge label="Admin" />}
              {isBlocked && <Badge tone="error" label="Blocked" />}
            </View>
          )}
        </View>
      </Gradient>
      <View style={styles.summaryBody}>
        <View style={styles.buttonRow}>
          <StatTile tone="gold" label="Nods given" value={formatAmount(member.givenAmount)} />
          <StatTile label="Thanks given" value={formatNumber(member.givenCount)} />
        </View>
        {awardsByTitle.map((awards) => (
          <TitleRow key={awards[0].title} awards={awards} />
        ))}
      </View>
    </Card>
  );
}
