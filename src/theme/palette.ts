type Stops = readonly [string, string, ...string[]];

/** Colours for text and icons. Each meets WCAG AA on the page, a card, a field and the tint. */
export type Tone = 'text' | 'muted' | 'primary' | 'leaf' | 'warning' | 'danger';

export interface Palette extends Record<Tone, string> {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  field: string;
  tint: string;
  border: string;
  /** The edge of a field, which has to be seen against a card. */
  outline: string;
  warningFill: string;
  dangerFill: string;
  /** A solid selected pill, and the label on it and on `button`. */
  accent: string;
  onAccent: string;
  /** Text on `welcome`, and the label of a white button there. */
  onWelcome: string;
  welcomeInk: string;
  welcomeGlass: string;
  bar: string;
  scrim: string;
  root: string;
  stripes: Record<Tone, string>;
  wash: Stops;
  glass: Stops;
  button: Stops;
  ring: Stops;
  welcome: Stops;
  shadows: { node: string; card: string; float: string };
}

const shared = {
  onWelcome: '#FFFFFF',
  welcomeInk: '#5B21B6',
  welcomeGlass: '#FFFFFF1F',
  ring: ['#4F8EF7', '#22D3EE', '#7C3AED'],
  welcome: ['#6A11CB', '#1D4ED8'],
} as const;

export const LIGHT: Palette = {
  ...shared,
  scheme: 'light',
  text: '#18181B',
  muted: '#4B5563',
  primary: '#4F46E5',
  leaf: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F3F4F8',
  tint: '#E0E7FF',
  border: '#E5E7EB',
  outline: '#8A8FA3',
  warningFill: '#FEF9C3',
  dangerFill: '#FEE2E2',
  accent: '#7C3AED',
  onAccent: '#FFFFFF',
  bar: '#FFFFFFEB',
  scrim: '#0F172A66',
  root: '#C7D2FE',
  stripes: {
    text: '#7C3AED',
    muted: '#9CA3AF',
    primary: '#6366F1',
    leaf: '#4CAF50',
    warning: '#FF9800',
    danger: '#F44336',
  },
  wash: ['#F8FAFC', '#E9EEFF', '#F8FAFC'],
  glass: ['#FFFFFF', '#ECE9FE', '#FFFFFF'],
  button: ['#7C3AED', '#4F46E5'],
  shadows: { node: '0 2px 8px #00000014', card: '0 8px 24px #6366F11F', float: '0 10px 24px #7C3AED33' },
};

export const DARK: Palette = {
  ...shared,
  scheme: 'dark',
  text: '#F3F4F6',
  muted: '#A1A1AA',
  primary: '#A5B4FC',
  leaf: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  page: '#18181B',
  card: '#232336',
  field: '#18181B',
  tint: '#2B2964',
  border: '#34344B',
  outline: '#71717A',
  warningFill: '#3A2E0B',
  dangerFill: '#3F1719',
  accent: '#818CF8',
  onAccent: '#18181B',
  bar: '#1F1F2EF0',
  scrim: '#000000A6',
  root: '#44427F',
  stripes: {
    text: '#C4B5FD',
    muted: '#71717A',
    primary: '#818CF8',
    leaf: '#34D399',
    warning: '#FBBF24',
    danger: '#F87171',
  },
  wash: ['#18181B', '#1D1D2B', '#18181B'],
  glass: ['#2A2947', '#1E1B34', '#2A2947'],
  button: ['#A78BFA', '#818CF8'],
  shadows: { node: '0 2px 8px #00000040', card: '0 8px 24px #00000040', float: '0 10px 24px #00000066' },
};
