import {
  CHECKPOINT_LIMIT,
  CHECKPOINT_RADIUS_M,
  type CheckpointInput,
  type Coordinates,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, Touchable } from '@components/buttons';
import { Card, Column, Notice, Row, type MapPin } from '@components/common';
import { FieldFrame } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useLocationOptions } from '@services/lookups.service';
import { useRuntime } from '@services/RuntimeContext';
import { CheckpointFormSheet } from './CheckpointFormSheet';
import { CheckpointRow } from './CheckpointRow';
import { buildCheckpointPins, RouteMap } from './RouteMap';

export function CheckpointsField({
  value: checkpoints,
  onChange,
  error,
}: FieldBinding<CheckpointInput[]>): ReactElement {
  const { t } = useLocalization();
  const { randomSource } = useRuntime().device;
  const locations = useLocationOptions().data ?? [];
  const [draft, setDraft] = useState<Partial<CheckpointInput>>();
  const draftIndex = checkpoints.findIndex(({ id }) => id === draft?.id);
  // The organization's locations frame the map until the route has a checkpoint.
  const locationPins = (checkpoints.length > 0 ? [] : locations).map(
    ({ id, name, lat, lng }): MapPin => ({ id, lat, lng, label: name, tone: 'gold' }),
  );
  const hasMap = checkpoints.length + locationPins.length > 0;

  function addCheckpoint(coordinates?: Coordinates): void {
    setDraft({
      ...coordinates,
      id: randomSource.createId(),
      name: '',
      radiusM: CHECKPOINT_RADIUS_M.default,
      usesQrLabel: false,
    });
  }

  function saveCheckpoint(saved: CheckpointInput): void {
    onChange(
      draftIndex < 0
        ? [...checkpoints, saved]
        : checkpoints.map((other, index) => (index === draftIndex ? saved : other)),
    );
  }

  function moveCheckpoint(index: number, offset: number): void {
    const reordered = [...checkpoints];
    reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  }

  return (
    <>
      <FieldFrame
        label={t('rounds.checkpoints')}
        hint={hasMap ? t('rounds.editor.mapHint') : undefined}
        error={error}
      >
        {hasMap && (
          <RouteMap
            checkpoints={checkpoints}
            otherPins={locationPins}
            onPressCoordinates={addCheckpoint}
          />
        )}
      </FieldFrame>
      {checkpoints.length === 0 && <Notice message={t('rounds.editor.noCheckpoints')} />}
      {checkpoints.map((checkpoint, index) => (
        <Card key={checkpoint.id}>
          <Row gap={0}>
            <Column fill>
              <Touchable onPress={() => setDraft(checkpoint)}>
                <CheckpointRow checkpoint={checkpoint} index={index} />
              </Touchable>
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('rounds.editor.moveUp', { name: checkpoint.name })}
              isDisabled={index === 0}
              onPress={() => moveCheckpoint(index, -1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('rounds.editor.moveDown', { name: checkpoint.name })}
              isDisabled={index === checkpoints.length - 1}
              onPress={() => moveCheckpoint(index, 1)}
            />
          </Row>
        </Card>
      ))}
      <Button
        variant="outline"
        icon="map-marker-plus-outline"
        label={t('rounds.editor.addCheckpoint')}
        isDisabled={checkpoints.length >= CHECKPOINT_LIMIT}
        onPress={() => addCheckpoint()}
      />
      {draft && (
        <CheckpointFormSheet
          checkpoint={draft}
          referencePins={[
            ...locationPins,
            ...buildCheckpointPins({ checkpoints }).filter((_, index) => index !== draftIndex),
          ]}
          onSave={saveCheckpoint}
          onRemove={
            draftIndex < 0
              ? undefined
              : () => onChange(checkpoints.filter(({ id }) => id !== draft.id))
          }
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
