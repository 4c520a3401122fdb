import { createThemedStyles } from "../../Theme/theme";

export const AVATAR_SIZE = 50;

const AMOUNT_FONT_SIZE = 48;
const AMOUNT_HEIGHT = 64;
const RING_SIZE = AVATAR_SIZE + 8;

export default createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  headerBalance: { alignItems: "flex-end" },
  headerAmount: { lineHeight: 26 },
  sendingContent: { pointerEvents: "none" },
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stack: { gap: spacing.sm },

  pickerTitleRow: { flexDirection: "row", alignItems: "center", minHeight: 44 },
  edgeToEdge: { flexGrow: 0, marginHorizontal: -spacing.lg },
  people: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  person: { width: 70, alignItems: "center", gap: 2, paddingHorizontal: 2 },
  widePerson: { width: 124 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primary },
  inviteDisc: {
    width: AVATAR_SIZE + 2,
    height: AVATAR_SIZE + 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    borderRadius: AVATAR_SIZE,
  },
  check: {
    position: "absolute",
    right: -4,
    bottom: -4,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  personName: { alignSelf: "stretch" },
  pickerNotice: { marginTop: spacing.sm },
  sheetFooter: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },

  amountCard: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.md },
  invalidCard: { borderColor: colors.error },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  amount: { flexDirection: "row", alignItems: "baseline" },
  amountSizer: {
    paddingHorizontal: 2,
    fontSize: AMOUNT_FONT_SIZE,
    lineHeight: AMOUNT_HEIGHT,
    opacity: 0,
  },
  amountInput: {
    position: "absolute",
    top: 0,
    right: 0,
    height: AMOUNT_HEIGHT,
    padding: 0,
    paddingRight: 2,
    fontFamily: fonts.bold,
    fontSize: AMOUNT_FONT_SIZE,
    includeFontPadding: false,
    textAlign: "right",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  amountUnit: { fontSize: 26 },
  amountError: { justifyContent: "center" },
  presets: { flexDirection: "row", gap: spacing.sm },
  presetPill: { minHeight: 40, paddingHorizontal: 0 },

  tags: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  requestCard: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xl },
  unconfirmedCard: { gap: spacing.sm, marginTop: spacing.sm },
  unconfirmedIcon: { alignSelf: "center" },
}));
