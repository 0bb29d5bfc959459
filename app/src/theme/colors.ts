export type Tone = 'navy' | 'gold' | 'red' | 'green';

/** `text` is readable on `tint` and on a surface. `onSolid` is readable on `solid`. */
type ToneColors = { tint: string; text: string; solid: string; onSolid: string };

/** The same in both themes. */
export const brandColors = {
  navy: '#0d2647',
  gold: '#f5a623',
  red: '#dc2626',
  green: '#15803d',
  white: '#ffffff',
  paleGold: '#ffd88a',
  /** Secondary text on navy. */
  paleNavy: '#c9d5e6',
  /** A control on navy or red. */
  translucentWhite: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(4, 12, 24, 0.55)',
};

export const gradients = {
  navy: ['#0d2647', '#1a3a63', '#081a33'],
  gold: ['#f5a623', '#e6980f', '#c47f00'],
  red: ['#dc2626', '#c02020', '#991b1b'],
  green: ['#15803d', '#147a3a', '#116631'],
} as const satisfies Record<Tone, readonly string[]>;

export type Theme = {
  isDark: boolean;
  colors: Record<
    'background' | 'surface' | 'border' | 'inputBorder' | 'text' | 'secondaryText',
    string
  >;
  tones: Record<Tone, ToneColors>;
};

const { navy, gold, red, green, white } = brandColors;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#f5f7fa',
    surface: white,
    border: '#eef2f7',
    inputBorder: '#ccd6e3',
    text: navy,
    secondaryText: '#5b6b82',
  },
  tones: {
    navy: { tint: '#e6ecf3', text: navy, solid: navy, onSolid: white },
    gold: { tint: '#fff7e0', text: '#8a5a00', solid: gold, onSolid: navy },
    red: { tint: '#fff1f2', text: '#b91c1c', solid: red, onSolid: white },
    green: { tint: '#dcfce7', text: green, solid: green, onSolid: white },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0b1523',
    surface: '#121f33',
    border: '#1d2c42',
    inputBorder: '#34486a',
    text: '#e8eef7',
    secondaryText: '#93a4bd',
  },
  tones: {
    // Brand navy has no contrast against the dark surface.
    navy: { tint: '#16283f', text: '#e8eef7', solid: '#35609c', onSolid: white },
    gold: { tint: '#2a2113', text: gold, solid: gold, onSolid: navy },
    red: { tint: '#2a1517', text: '#f87171', solid: red, onSolid: white },
    green: { tint: '#12291c', text: '#4ade80', solid: green, onSolid: white },
  },
};
