import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@components/buttons';
import { AppText, Avatar, GradientPanel, Icon, Row } from '@components/common';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useAccount, useMembership } from '@hooks/useMembership';
import { brandColors } from '@theme/colors';
import { readableWidth, spacing } from '@theme/layout';
import { OrganizationSheet } from './OrganizationSheet';

/** The header of Home and Menu: the user, and the organization switcher. */
export function AccountHeader({
  caption,
  children,
}: {
  caption: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useLocalization();
  const { user } = useAccount();
  const membership = useMembership();
  const unitLabel = membership.units[0]?.label;
  const insets = useSafeAreaInsets();
  const sheet = useDisclosure();

  return (
    <GradientPanel style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        <Avatar name={user.fullName} size={52} hasRing />
        <Touchable
          aria-label={`${caption} ${user.fullName} ${describeMembership(membership)}. ${t('home.switchOrganization')}`}
          onPress={sheet.open}
          style={styles.switcher}
        >
          <AppText variant="caption" color={brandColors.paleNavy} numberOfLines={1}>
            {caption}
          </AppText>
          <AppText variant="heading" color={brandColors.white} numberOfLines={1}>
            {user.fullName}
          </AppText>
          <Row gap={0}>
            <AppText variant="strongCaption" color={brandColors.paleGold} numberOfLines={1}>
              {membership.organization.name}
            </AppText>
            {unitLabel ? (
              <AppText
                variant="strongCaption"
                color={brandColors.paleGold}
                numberOfLines={1}
                style={styles.unit}
              >{`\u00a0· ${unitLabel}`}</AppText>
            ) : null}
            <Icon name="chevron-down" size={16} color={brandColors.paleGold} />
          </Row>
        </Touchable>
        {children}
      </Row>
      {sheet.isOpen && <OrganizationSheet onClose={sheet.close} />}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  header: { padding: 0, gap: 0, borderRadius: 0 },
  content: { ...readableWidth, padding: spacing.screen },
  switcher: { flex: 1 },
  // A long organization name is truncated before the unit is.
  unit: { flexShrink: 0, maxWidth: '45%' },
});
