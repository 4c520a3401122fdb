const BRAND_COLORS = {
  navy: "#0D2847",
  gold: "#E9B726",
  white: "#FFFFFF",
  onNavy: "#FFFFFF",
  onNavySecondary: "#CBD9EE",
  onNavyGold: "#FFD75E",
  navyOverlay: "rgba(255, 255, 255, 0.12)",
  navyBorder: "rgba(255, 255, 255, 0.24)",
  slate: "#34425A",
  coinRim: "#DDA917",
  coinRing: "#FFE9A0",
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: "#F5F7FA",
  card: "#FFFFFF",
  border: "#E2E7EF",
  inputBorder: "#C5CEDC",
  text: "#1A1D23",
  textSecondary: "#565E6B",
  primary: "#1C467C",
  onPrimary: "#FFFFFF",
  primaryTint: "#E8EEF7",
  goldTint: "#FFF6DA",
  onGoldTint: "#7A5A00",
  goldBorder: "#F0DC9C",
  error: "#C62828",
  errorTint: "#FDECEC",
  success: "#0B7A53",
  successTint: "#DFF5EA",
  neutralTint: "#E2E7EF",
  switchTrack: "#1C467C",
  scrim: "rgba(9, 24, 44, 0.62)",
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  background: "#0B1422",
  card: "#15233A",
  border: "#26385A",
  inputBorder: "#3B5078",
  text: "#F1F4F9",
  textSecondary: "#A9B5C8",
  primary: "#A9C7F5",
  onPrimary: "#0D2847",
  primaryTint: "#1E3254",
  goldTint: "#3A3113",
  onGoldTint: "#F5D772",
  goldBorder: "#6B5A20",
  error: "#FF8A80",
  errorTint: "#3D1F26",
  success: "#5FD3A5",
  successTint: "#123A31",
  neutralTint: "#26385A",
  switchTrack: "#5B8FDB",
  scrim: "rgba(2, 6, 14, 0.72)",
};

export const GRADIENTS = {
  navy: ["#0D2847", "#1C467C", "#24559A"],
  gold: ["#FFDD66", "#E9B726"],
  coin: ["#FFEDA6", "#F5CB45", "#E9B726"],
};

export const TIER_COLORS = {
  Member: { gradient: ["#0D2847", "#2A5A9E"], text: "#FFFFFF" },
  Silver: { gradient: ["#AEB7C4", "#F0F3F7"], text: "#1A1D23" },
  Gold: { gradient: ["#D4AF37", "#FBE9A6"], text: "#2B2100" },
  Platinum: { gradient: ["#9DB8CB", "#E6F3F8"], text: "#0D2847" },
  Black: { gradient: ["#050608", "#2B2F38"], text: "#F2C437" },
};

export const AVATAR_TINTS = [
  { background: "#DCE8FB", text: "#1C467C" },
  { background: "#E9DFFB", text: "#54299E" },
  { background: "#FDE5D1", text: "#8A3A0B" },
  { background: "#D4F1E3", text: "#0B5E40" },
  { background: "#FBDDE6", text: "#8E1F48" },
  { background: "#D6F0F8", text: "#0C566E" },
  { background: "#FBEFC4", text: "#6B4E00" },
  { background: "#E3EFCF", text: "#3F5A12" },
];
