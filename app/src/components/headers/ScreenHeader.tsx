import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { readableWidth, spacing } from '@theme/layout';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { Column, Row } from '../common/Stack';

/** The header does not scroll, so it must leave room for the content. */
const HEADER_FONT_SCALE_LIMIT = 1.3;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  headerActions?: readonly (IconButtonProps | false | undefined)[];
};

type HeaderBarProps = Omit<ScreenHeaderProps, 'headerActions'> & {
  buttons: readonly Omit<IconButtonProps, 'onPress'>[];
  onPressButton(index: number): void;
};

const HeaderBar = memo(function HeaderBar({
  title,
  subtitle,
  buttons,
  onPressButton,
}: HeaderBarProps): ReactElement {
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
          {buttons.map((button, index) => (
            <IconButton
              key={button.label}
              variant="header"
              {...button}
              onPress={() => onPressButton(index)}
            />
          ))}
        </Row>
      </Row>
    </View>
  );
}, arePropsDeepEqual);

/** A screen creates its handlers at each render, so they are kept out of the memoized bar's props. */
export function ScreenHeader({
  title,
  subtitle,
  headerActions = [],
}: ScreenHeaderProps): ReactElement {
  const actions = headerActions.flatMap(action => action || []);
  const handlePress = useLatestCallback((index: number) => actions[index]?.onPress());
  return (
    <HeaderBar
      title={title}
      subtitle={subtitle}
      buttons={actions.map(action => ({ ...action, onPress: undefined }))}
      onPressButton={handlePress}
    />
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
