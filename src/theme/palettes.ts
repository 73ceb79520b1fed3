export type ColorScheme = "dark" | "light";

/** Colours on the hero gradient, which is the same in both schemes. */
const HERO_COLORS = {
  heroText: "#FFFFFF",
  heroMuted: "#D5E6E4",
  heroAccent: "#6EE7B7",
  heroNegative: "#F87171",
  onHeroAccent: "#04140E",
};

const DARK_PALETTE = {
  background: "#0B1220",
  surface: "#111827",
  raised: "#1F2937",
  border: "#1F2937",
  inputBorder: "#374151",
  text: "#F9FAFB",
  secondary: "#D1D5DB",
  muted: "#9CA3AF",
  accent: "#10B981",
  onAccent: "#04140E",
  positive: "#4ADE80",
  negative: "#F87171",
  amber: "#FBBF24",
  blue: "#60A5FA",
  violet: "#A78BFA",
  ...HERO_COLORS,
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  background: "#F8FAFC",
  surface: "#FFFFFF",
  raised: "#F1F5F9",
  border: "#E2E8F0",
  inputBorder: "#CBD5E1",
  text: "#0F172A",
  secondary: "#334155",
  muted: "#556377",
  accent: "#047052",
  onAccent: "#FFFFFF",
  positive: "#166534",
  negative: "#B91C1C",
  amber: "#92400E",
  blue: "#1D4ED8",
  violet: "#6D28D9",
  ...HERO_COLORS,
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export const HERO_GRADIENTS = {
  standard: ["#0A6B52", "#06334F", "#011827"],
  negative: ["#4C1420", "#24132B", "#0B0A14"],
} as const;

export const PRO_BADGE_COLOR = DARK_PALETTE.amber;
