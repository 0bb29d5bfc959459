import { CHECKPOINT_RADIUS_M, type CheckpointInput } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';

type CheckpointRowProps = { checkpoint: CheckpointInput; index: number };

export function formatCheckpointTitle({ name }: { name: string }, index: number): string {
  return `${index + 1}. ${name}`;
}

export function CheckpointRow({ checkpoint, index }: CheckpointRowProps): ReactElement {
  const { t, formatDistance } = useLocalization();
  const { usesQrLabel, radiusM = CHECKPOINT_RADIUS_M.default } = checkpoint;
  return (
    <ListRow
      icon={usesQrLabel ? 'qrcode' : 'map-marker-radius-outline'}
      title={formatCheckpointTitle(checkpoint, index)}
      subtitle={
        usesQrLabel
          ? t('rounds.qrLabel')
          : t('rounds.editor.withinRadius', { distance: formatDistance(radiusM) })
      }
    />
  );
}

export function CheckpointList({
  checkpoints,
}: {
  checkpoints: readonly CheckpointInput[];
}): ReactElement[] {
  return checkpoints.map((checkpoint, index) => (
    <CheckpointRow key={checkpoint.id} checkpoint={checkpoint} index={index} />
  ));
}
