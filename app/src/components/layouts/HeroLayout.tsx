import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { spacing } from '@theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradientPanel } from '../common/GradientPanel';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';

const CARD_OVERLAP = 40;

type HeroLayoutProps = {
  title: string;
  subtitle: string;
  children: ReactNode;
  belowCard?: ReactNode;
};

/** The screens before Home: the logo on a navy gradient, with a card that overlaps it. */
export function HeroLayout({
  title,
  subtitle,
  children,
  belowCard,
}: HeroLayoutProps): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.screen }}
      >
        <GradientPanel style={[styles.hero, { paddingTop: insets.top + 48 }]}>
          <Logo size={76} />
          <Column gap={4}>
            <AppText variant="display" color={brandColors.white} align="center">
              Gatefold
            </AppText>
            <AppText variant="sectionLabel" color={brandColors.gold} align="center">
              {t('identity.tagline')}
            </AppText>
          </Column>
        </GradientPanel>
        <Column style={styles.content}>
          <Card isElevated style={styles.card}>
            <Column gap={2}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText tone="secondary">{subtitle}</AppText>
            </Column>
            {children}
          </Card>
          {belowCard}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    alignItems: 'center',
    paddingBottom: CARD_OVERLAP + 32,
    borderRadius: 0,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
  },
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.screen,
  },
  card: { padding: 20, gap: 14 },
});
