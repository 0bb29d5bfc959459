import { formatCode, PASS_CODE_LENGTH } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { brandColors } from '@theme/colors';
import { AppText } from './AppText';

/** A code to read out or type, for a `SummaryPanel`. It stays on one line at any text size. */
export function CodeText({ code }: { code: string }): ReactElement {
  return (
    <AppText
      variant={code.length > PASS_CODE_LENGTH ? 'title' : 'display'}
      color={brandColors.white}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      selectable
      style={styles.code}
    >
      {formatCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
