import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@hooks/useFontScale';
import type { Tone } from '@theme/colors';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Card } from './Card';

export type Figure = { label: string; value: string | number; tone?: Tone; onPress?: () => void };

/** The largest scale at which an amount fits half of a phone's card. */
const FONT_SCALE_LIMIT = 1.5;

/** Headline numbers, three to a line, or two in large text. */
export function FigureCard({ figures }: { figures: readonly Figure[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, tone, onPress }) => {
        const content = (
          <>
            <AppText
              variant={String(value).length > 6 ? 'header' : 'title'}
              tone={tone}
              align="center"
              maxFontSizeMultiplier={FONT_SCALE_LIMIT}
            >
              {value}
            </AppText>
            <AppText
              variant="caption"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={FONT_SCALE_LIMIT}
            >
              {label}
            </AppText>
          </>
        );
        const style = [styles.figure, (figures.length === 4 || hasLargeText) && styles.halfWidth];
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={style}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  figure: { flexGrow: 1, flexBasis: '28%' },
  halfWidth: { flexBasis: '45%' },
});
