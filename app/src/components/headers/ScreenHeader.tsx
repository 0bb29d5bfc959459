import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { readableWidth, spacing } from '@theme/layout';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

/** The header does not scroll, so it must leave room for the content. */
const HEADER_FONT_SCALE_LIMIT = 1.3;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  headerActions?: readonly (IconButtonProps | false | undefined)[];
};

export function ScreenHeader({
  title,
  subtitle,
  headerActions = [],
}: ScreenHeaderProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        {!isTabScreen && (
          <IconButton
            variant="header"
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column gap={0} fill>
          <AppText
            role="heading"
            variant="header"
            color={brandColors.white}
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={brandColors.paleNavy}
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <Row gap={spacing.small}>
          {headerActions.map(
            action => action && <IconButton key={action.label} variant="header" {...action} />,
          )}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: brandColors.navy },
  content: {
    ...readableWidth,
    minHeight: 72,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
  },
});
