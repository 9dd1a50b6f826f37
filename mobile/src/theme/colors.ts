// JSON, because app.config.ts also reads these and cannot import TypeScript.
import brandColors from './brandColors.json'

const fixedColors = {
  ...brandColors,
  onHeaderMuted: '#B8C2D0',
  headerControl: '#2C3A4D',
  allow: '#0B7A42',
  reject: '#B42318',
  onDecision: '#FFFFFF',
  scrim: 'rgba(8, 13, 20, 0.62)',
  shadow: 'rgba(8, 13, 20, 0.25)',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  chartBlue: '#2F6FD0',
  chartTeal: '#1F9D8F',
  transparent: 'transparent',
}

export const lightColors = {
  ...fixedColors,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#14202E',
  textMuted: '#566173',
  border: '#E1E3E8',
  outline: '#858E9C',
  brandMuted: '#FBC8A2',
  primary: '#AD4405',
  primaryContainer: '#FEEEE4',
  success: '#0B6B3A',
  successContainer: '#DCF5E5',
  warning: '#7A4B00',
  warningContainer: '#FFF0C7',
  error: '#B42318',
  errorContainer: '#FDE5E2',
  info: '#1554B0',
  infoContainer: '#E1ECFC',
  neutral: '#475262',
  neutralContainer: '#E9EBEF',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

/** A colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral'

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0C131C',
  surface: '#17222F',
  text: '#F1F4F8',
  textMuted: '#A3AFBF',
  border: '#2A3747',
  outline: '#6B798C',
  brandMuted: '#8A5028',
  primary: '#FFA766',
  primaryContainer: '#3A2415',
  success: '#6FDCA0',
  successContainer: '#123524',
  warning: '#F7CB6B',
  warningContainer: '#3A2C0C',
  error: '#FF9C92',
  errorContainer: '#421A17',
  info: '#93BDFF',
  infoContainer: '#162C4D',
  neutral: '#C1CAD6',
  neutralContainer: '#273342',
}

/** The background and border of a selectable chip, tile or row. */
export const getSelectionStyle = (
  colors: Colors,
  isSelected: boolean,
): { backgroundColor: string; borderColor: string } =>
  isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border }
