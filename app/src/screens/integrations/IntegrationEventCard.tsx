import {
  accessDecisionSchema,
  accessOutcomeSchema,
  type IntegrationEvent,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { DIRECTION_ICONS } from '@screens/gate/eventAppearance';
import { joinDetails } from '@utils/text';

const PREVIEW_LENGTH = 120;

const decisionPayloadSchema = accessDecisionSchema
  .omit({ value: true })
  .extend(accessOutcomeSchema.shape);

export function IntegrationEventCard({
  event: { payload, at },
  onPress,
}: {
  event: IntegrationEvent;
  onPress(): void;
}): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const decision = decisionPayloadSchema.safeParse(payload).data;
  const row = { title: formatDateTime(at), onPress };
  if (!decision)
    return (
      <ListCard
        {...row}
        icon="code-json"
        subtitle={JSON.stringify(payload, null, 1).replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH)}
      />
    );

  const { kind, direction, result, reason } = decision;
  return (
    <ListCard
      {...row}
      icon={DIRECTION_ICONS[direction]}
      subtitle={joinDetails(
        t(`gate.kinds.${kind}`),
        t(reason ? `gate.reasons.${reason}` : `gate.directions.${direction}`),
      )}
      status={{ label: t(`gate.results.${result}`), tone: reason ? 'red' : 'green' }}
    />
  );
}
