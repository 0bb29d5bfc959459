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

function describePayload(payload: IntegrationEvent['payload']): string {
  const fields = Object.entries(payload).map(
    ([name, value]) => `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`,
  );
  return joinDetails(...fields).slice(0, PREVIEW_LENGTH);
}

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
    return <ListCard {...row} icon="access-point" subtitle={describePayload(payload)} />;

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
