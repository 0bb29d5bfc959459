import { Platform, type ViewStyle } from 'react-native';

export const spacing = { screen: 16, gap: 12, small: 8 };

export const radii = { input: 10, button: 12, card: 15, elevatedCard: 20, sheet: 30, pill: 999 };

export const shadows = {
  card: '0 1px 3px rgba(13, 38, 71, 0.07)',
  elevated: '0 8px 24px rgba(13, 38, 71, 0.12)',
  gold: '0 6px 16px rgba(245, 166, 35, 0.3)',
};

export const TOUCH_TARGET_SIZE = 44;

/** From this window width, a side bar replaces the tabs. */
export const WIDE_LAYOUT_WIDTH = 900;

/** Centers content at a readable width. */
export const readableWidth: ViewStyle = { width: '100%', maxWidth: 760, alignSelf: 'center' };

/** In a browser, content without a control still has to scroll by keyboard. */
export const SCROLL_VIEW_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
