import { checkpointNoteSchema, type Checkpoint } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { AppText, ListCard, Row } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { PhotoField, PhotoGallery } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { findVisit } from '@services/rounds/localRun';
import { useRuntime } from '@services/RuntimeContext';
import type { LocalRun } from '@store/rounds.slice';
import type { Tone } from '@theme/colors';
import { formatCheckpointTitle } from './CheckpointRow';

type NoteSheetProps = { title: string; visit: LocalRun['visits'][number]; onClose(): void };

function NoteSheet({ title, visit, onClose }: NoteSheetProps): ReactElement {
  const { t } = useLocalization();
  const { rounds } = useRuntime();
  const form = useSchemaForm({
    schema: checkpointNoteSchema,
    defaultValues: { note: visit.note ?? '', photoIds: visit.photoIds },
    onSubmit: values => rounds.saveNote(visit.checkpointIndex, values).then(onClose),
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TextField label={t('rounds.walk.note')} kind="multiline" {...form.bindField('note')} />
      <PhotoField label={t('photos.label')} isOptional {...form.bindField('photoIds')} />
    </FormSheet>
  );
}

/** `tone` is that of the checkpoint's pin. */
type WalkCheckpointCardProps = {
  run: LocalRun;
  checkpoint: Checkpoint;
  index: number;
  tone: Tone;
  isNext: boolean;
};

export function WalkCheckpointCard({
  run,
  checkpoint,
  index,
  tone,
  isNext,
}: WalkCheckpointCardProps): ReactElement {
  const { t, formatTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const canReportIncident = usePermission('incidents:write');
  const noteSheet = useDisclosure();
  const visit = findVisit(run, index);
  const unvisitedIcon = checkpoint.usesQrLabel ? 'qrcode' : 'map-marker-outline';

  function reportIncident(): void {
    navigate('IncidentForm', {
      roundRunId: run.id,
      checkpointIndex: String(index),
      lat: String(checkpoint.lat),
      lng: String(checkpoint.lng),
    });
  }

  return (
    <ListCard
      icon={visit ? 'check' : unvisitedIcon}
      tone={tone}
      edgeTone={isNext ? 'gold' : undefined}
      title={formatCheckpointTitle(checkpoint, index)}
      subtitle={
        visit
          ? t('rounds.walk.visitedAt', { time: formatTime(visit.at) })
          : t(isNext ? 'rounds.walk.next' : 'rounds.run.notVisited')
      }
    >
      {visit?.note ? <AppText>{visit.note}</AppText> : null}
      {visit && <PhotoGallery photoIds={visit.photoIds} thumbnailSize={64} />}
      {(visit !== undefined || (isNext && canReportIncident)) && (
        <Row wrap gap={4}>
          {visit && (
            <Button
              variant="outline"
              isCompact
              label={t('rounds.walk.addNote')}
              onPress={noteSheet.open}
            />
          )}
          {canReportIncident && (
            <Button
              variant="redText"
              isCompact
              label={t('rounds.walk.reportIncident')}
              onPress={reportIncident}
            />
          )}
        </Row>
      )}
      {visit && noteSheet.isOpen && (
        <NoteSheet title={checkpoint.name} visit={visit} onClose={noteSheet.close} />
      )}
    </ListCard>
  );
}
