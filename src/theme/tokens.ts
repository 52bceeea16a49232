export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#121212',
  surface: '#1E1E21',
  surfaceRaised: '#2A2A2E',
  border: '#303036',
  text: '#F2F2F3',
  textMuted: '#A1A1AA',
  accentFill: '#19DCE8',
  onAccentFill: '#04282B',
  accent: '#19DCE8',
  accentSubtle: '#0E3337',
  success: '#4ADE80',
  successSubtle: '#12301E',
  warning: '#FBBF24',
  warningSubtle: '#38290A',
  danger: '#F87171',
  dangerSubtle: '#3B1414',
  switchThumb: '#FFFFFF',
  backdrop: '#000000A6',
  shadow: '#00000066',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#F6F7F8',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEEF1',
  border: '#E2E5E9',
  text: '#111827',
  textMuted: '#5B6472',
  accentFill: '#19DCE8',
  onAccentFill: '#04282B',
  accent: '#00707A',
  accentSubtle: '#DBF8FA',
  success: '#15733A',
  successSubtle: '#DCFCE7',
  warning: '#92400E',
  warningSubtle: '#FEF3C7',
  danger: '#B91C1C',
  dangerSubtle: '#FEE2E2',
  switchThumb: '#FFFFFF',
  backdrop: '#11182780',
  shadow: '#11182729',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radius = { control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  figure: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  value: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const colorNamesByTone: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
};
