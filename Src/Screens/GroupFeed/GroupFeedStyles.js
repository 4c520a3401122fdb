import { createThemedStyles } from "../../Theme/theme";

/** How far the list extends under the collapsed header, to fill its rounded corners. */
export const HEADER_OVERLAP = 24;
export const GIVE_BUTTON_CLEARANCE = 88;

export default createThemedStyles(({ colors, radii, shadows, spacing, touchTarget }) => ({
  list: { paddingHorizontal: spacing.lg },
  listHeader: { marginTop: spacing.xs },
  status: { gap: spacing.md },
  card: { marginTop: spacing.md },

  flexible: { flex: 1 },

  header: { zIndex: 1 },
  balancesClip: { marginTop: -spacing.md, overflow: "hidden" },
  balancesPosition: { position: "absolute", left: 0, right: 0, bottom: 0, paddingTop: spacing.md },
  balances: {
    flexDirection: "row",
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.navyOverlay,
  },
  balance: { flex: 1, alignItems: "center", paddingHorizontal: spacing.xs },
  balanceAmount: { lineHeight: 34 },
  balanceDivider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.navyBorder },

  filters: { marginTop: spacing.xs, marginBottom: -6 },
  filterRow: { flexDirection: "row", alignItems: "flex-start" },
  directions: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  directionPill: { paddingHorizontal: 10 },
  searchField: { marginTop: spacing.xs, marginBottom: 6 },

  sideBySide: { flexDirection: "row" },
  highlights: { gap: spacing.sm, marginTop: spacing.md },
  titlesBanner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderColor: colors.goldBorder,
    backgroundColor: colors.goldTint,
  },
  recapTile: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  wideRecapTile: { flexDirection: "row", gap: spacing.sm },

  giveButton: {
    position: "absolute",
    right: spacing.lg,
    minHeight: 56,
    maxWidth: "90%",
    borderRadius: radii.pill,
    boxShadow: shadows.gold,
  },
  offlineGiveButton: { borderWidth: 1, borderColor: colors.inputBorder, boxShadow: shadows.card },
  pillPosition: { position: "absolute", top: HEADER_OVERLAP + spacing.md, alignSelf: "center" },
  pill: {
    minHeight: touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));
