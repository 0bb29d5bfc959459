import { VOTE_CHOICES, type VoteChoice } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@components/common';
import { Chip, FieldFrame } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';

type BallotFieldProps = FieldBinding<VoteChoice | undefined, VoteChoice> & {
  unitLabel: string;
  isProxy?: boolean;
  isDisabled?: boolean;
};

export function BallotField({
  unitLabel,
  isProxy,
  isDisabled,
  value,
  onChange,
  error,
}: BallotFieldProps): ReactElement {
  const { t } = useLocalization();
  const label = joinDetails(
    t('assemblies.ballot.label', { label: unitLabel }),
    isProxy && t('assemblies.presences.proxy'),
  );
  return (
    <FieldFrame label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap={spacing.small} wrap>
        {VOTE_CHOICES.map(choice => (
          <View key={choice} style={styles.choice}>
            <Chip
              role="radio"
              option={{
                label: t(`assemblies.choices.${choice}`),
                icon: choice === value ? 'check' : undefined,
                isDisabled,
              }}
              isSelected={choice === value}
              onPress={() => onChange(choice)}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
