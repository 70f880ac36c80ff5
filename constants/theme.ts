/** Start and end colours of a diagonal gradient. */
export type GradientColors = readonly [string, string];

/** The semantic colour of a badge, icon tile, banner or status dot. Each tone is a key of `Theme['colors']`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

const sharedColors = {
  /** Text and icons on the header, pins, avatars and other fills that are dark in both themes. */
  onBrand: '#ffffff',
  headerAction: 'rgba(255, 255, 255, 0.16)',
  headerCircle: 'rgba(255, 255, 255, 0.08)',
  dangerFill: '#dc2626',
  proText: '#4338ca',
  track: '#06b6d4',
  pin: '#047857',
  stalePin: '#64748b',
  accentPin: '#0369a1',
  warningPin: '#b45309',
  dangerPin: '#b91c1c',
  neutralPin: '#475569',
  transparent: 'transparent',
};

const sharedGradients = {
  header: ['#0369a1', '#0c4a6e'],
  centerTab: ['#0ea5e9', '#4f46e5'],
  pro: ['#6d28d9', '#4338ca'],
  mutedAvatar: ['#475569', '#64748b'],
} as const;

/** Initials avatars take one of these by name. White text has a contrast of at least 4.5 on each. */
export const avatarGradients: readonly [GradientColors, ...GradientColors[]] = [
  ['#0369a1', '#4f46e5'],
  ['#0f766e', '#0369a1'],
  ['#6d28d9', '#4338ca'],
  ['#be185d', '#7e22ce'],
  ['#047857', '#0e7490'],
  ['#c2410c', '#be185d'],
];

export type ColorName =
  | keyof typeof sharedColors
  | Tone
  | 'background'
  | 'surface'
  /** A recessed area inside a card. */
  | 'inset'
  | 'border'
  | 'text'
  | 'textSecondary'
  | 'placeholder'
  | 'warningFill'
  /** The label of the primary and start buttons. */
  | 'onPrimary'
  /** An opaque tint, for the pickers, which draw a selection in overlapping layers. */
  | 'selection'
  /** The tab bar and controls that float over a map. */
  | 'floating'
  | 'backdrop';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<keyof typeof sharedGradients | 'primary' | 'start', GradientColors>;
  map: Record<'land' | 'road' | 'mainRoad' | 'park' | 'water', string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'floating' | 'pin' | 'start', string>;
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0f172a',
    surface: '#1e293b',
    inset: '#0f172a',
    border: '#334155',
    text: '#ffffff',
    textSecondary: '#94a3b8',
    placeholder: '#94a3b8',
    accent: '#38bdf8',
    success: '#34d399',
    warning: '#fbbf24',
    warningFill: '#fbbf24',
    danger: '#f87171',
    neutral: '#94a3b8',
    onPrimary: '#0f172a',
    selection: '#0c4a6e',
    floating: '#0f172a',
    backdrop: 'rgba(2, 6, 23, 0.72)',
  },
  gradients: { ...sharedGradients, primary: ['#0ea5e9', '#06b6d4'], start: ['#34d399', '#10b981'] },
  map: { land: '#1e293b', road: '#334155', mainRoad: '#475569', park: '#173b3c', water: '#0b1730' },
  shadows: {
    floating: '0 6px 18px rgba(2, 6, 23, 0.45)',
    pin: '0 2px 6px rgba(2, 6, 23, 0.5)',
    start: '0 8px 20px rgba(16, 185, 129, 0.25)',
  },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...sharedColors,
    background: '#f8fafc',
    surface: '#ffffff',
    inset: '#f1f5f9',
    border: '#e2e8f0',
    text: '#0f172a',
    textSecondary: '#475569',
    placeholder: '#64748b',
    accent: '#0369a1',
    success: '#047857',
    warning: '#92400e',
    warningFill: '#f59e0b',
    danger: '#b91c1c',
    neutral: '#475569',
    onPrimary: '#ffffff',
    selection: '#d0ecfd',
    floating: '#ffffff',
    backdrop: 'rgba(15, 23, 42, 0.5)',
  },
  gradients: { ...sharedGradients, primary: ['#0369a1', '#0e7490'], start: ['#047857', '#065f46'] },
  map: { land: '#e8edf3', road: '#ffffff', mainRoad: '#fde9b8', park: '#cdebd6', water: '#bae6fd' },
  shadows: {
    floating: '0 6px 18px rgba(15, 23, 42, 0.16)',
    pin: '0 2px 6px rgba(15, 23, 42, 0.3)',
    start: '0 8px 20px rgba(16, 185, 129, 0.28)',
  },
};

export const spacing = { xs: 4, sm: 8, gap: 12, rowInset: 14, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, input: 12, button: 16, card: 20, sheet: 24, header: 28 } as const;

export const sizes = { touchTarget: 44, button: 52, largeButton: 72, pin: 42, tabBar: 68 } as const;

export const motion = { durationMs: 240, pressScale: 0.98, doubleTapIntervalMs: 600 } as const;

/** Each weight is its own font family, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 34 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 27 },
  statistic: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12.5, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** Returns `hexColor` (#rrggbb) with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the colour of `tone` as a fill. The light theme's warning text is brown, which does not read as amber. */
export function getToneFill(colors: Theme['colors'], tone: Tone): string {
  return tone === 'warning' ? colors.warningFill : colors[tone];
}

/** Returns the background for an icon in `hexColor` (#rrggbb). */
export function getTint(hexColor: string): string {
  return applyOpacity(hexColor, 0.13);
}

/** Returns the background for text in `hexColor`. It is lighter than `getTint`, to keep a contrast of 4.5. */
export function getTextTint(hexColor: string): string {
  return applyOpacity(hexColor, 0.1);
}
