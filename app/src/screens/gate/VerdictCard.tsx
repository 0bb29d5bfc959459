import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@components/buttons';
import { AppText, Card, Column, EqualColumns, Icon, IconBadge, Row } from '@components/common';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { PASS_TYPE_ICONS } from '@screens/visitors/passAppearance';
import type { GateVerdict } from '@services/gate/createGateController';
import { useTheme } from '@theme/useTheme';
import { joinDetails } from '@utils/text';
import { describeVerdict } from './describeVerdict';
import { ManualEntrySheet } from './ManualEntrySheet';
import type { GateDecision } from './useCodeCheck';

type VerdictCardProps = {
  verdict: GateVerdict;
  onDecide(decision: GateDecision): Promise<void>;
  onClear(): void;
};

function VerdictActions({ verdict, onDecide, onClear }: VerdictCardProps): ReactElement {
  const { t } = useLocalization();
  const manualEntrySheet = useDisclosure();
  const { run: recordDecision, isPending } = useAction(onDecide);
  const { valid, reason, pass, direction, isOverridable } = verdict;
  const exitButton = {
    label: t('gate.logExit'),
    onPress: () => recordDecision({ direction: 'out', decision: 'allow' }),
  };

  if (direction === 'out' && !reason)
    return <Button icon="logout" isLoading={isPending} {...exitButton} />;
  return (
    <>
      {valid && (
        <Button
          icon="login"
          label={t('gate.allowEntry')}
          isLoading={isPending}
          onPress={() => recordDecision({ direction, decision: 'allow' })}
        />
      )}
      {!valid && !reason && (
        <Button variant="navy" label={t('gate.manualEntry')} onPress={manualEntrySheet.open} />
      )}
      {reason ? <Button variant="navy" label={t('gate.nextVisitor')} onPress={onClear} /> : null}
      {reason !== 'not_found' && (
        <EqualColumns>
          {!reason && (
            <Button
              variant="outline"
              label={t('gate.deny')}
              isDisabled={isPending}
              onPress={() => recordDecision({ direction, decision: 'deny' })}
            />
          )}
          {isOverridable && (
            <Button variant="outline" label={t('gate.override')} onPress={manualEntrySheet.open} />
          )}
          <Button variant="outline" isDisabled={isPending} {...exitButton} />
        </EqualColumns>
      )}
      {manualEntrySheet.isOpen && (
        <ManualEntrySheet
          title={t(pass ? 'gate.override' : 'gate.manualEntry')}
          visitorName={pass?.visitorName}
          onSubmit={values => onDecide({ ...values, direction, decision: 'allow' })}
          onClose={manualEntrySheet.close}
        />
      )}
    </>
  );
}

export function VerdictCard(props: VerdictCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { pass, source } = props.verdict;
  const { tone, icon, title, explanation } = describeVerdict(props.verdict, localization);
  const { solid, onSolid } = useTheme().tones[tone];

  return (
    <Card isElevated style={styles.card}>
      <Row
        accessible
        role="alert"
        aria-live="assertive"
        style={[styles.section, { backgroundColor: solid }]}
      >
        <Icon name={icon} size={38} color={onSolid} />
        <Column gap={0} fill>
          <AppText variant="title" color={onSolid}>
            {title}
          </AppText>
          {explanation ? (
            <AppText variant="caption" color={onSolid}>
              {explanation}
            </AppText>
          ) : null}
        </Column>
      </Row>
      <Column style={styles.section}>
        {pass && (
          <Row>
            <IconBadge icon={PASS_TYPE_ICONS[pass.type]} />
            <Column gap={0} fill>
              <AppText variant="heading">{pass.visitorName}</AppText>
              <AppText variant="caption" tone="secondary">
                {joinDetails(
                  t(`gate.visitorOf.${pass.type}`, {
                    name: pass.hostName ?? t('common.formerMember'),
                  }),
                  pass.unitLabel,
                  source === 'cache' && t('gate.checkedOffline'),
                )}
              </AppText>
              {pass.plate ? (
                <AppText variant="strong">{t('gate.plateValue', { plate: pass.plate })}</AppText>
              ) : null}
            </Column>
          </Row>
        )}
        <VerdictActions {...props} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  section: { padding: 14 },
});
