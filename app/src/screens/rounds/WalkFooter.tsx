import { finishRoundRunSchema, type Checkpoint } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { Notice } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { ScannerSheet } from '@components/modals/ScannerSheet';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

type WalkFooterProps = { unvisitedCheckpoints: readonly Checkpoint[] };

function EarlyFinishSheet({
  unvisitedCheckpoints,
  onClose,
}: WalkFooterProps & { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const { rounds } = useRuntime();
  const form = useSchemaForm({
    schema: finishRoundRunSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => rounds.finishRun(note),
  });
  const names = unvisitedCheckpoints.map(checkpoint => checkpoint.name).join(', ');

  return (
    <FormSheet
      title={t('rounds.walk.finishEarly')}
      form={form}
      submitLabel={t('rounds.walk.finish')}
      submitVariant="red"
      onClose={onClose}
    >
      <Notice tone="gold" message={t('rounds.walk.finishEarlyMessage', { names })} />
      <TextField
        label={t('rounds.walk.finishReason')}
        kind="multiline"
        isOptional
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}

export function WalkFooter({ unvisitedCheckpoints }: WalkFooterProps): ReactElement {
  const { t } = useLocalization();
  const { rounds } = useRuntime();
  const scanner = useDisclosure();
  const earlyFinish = useDisclosure();
  const scanLabel = useAction(async (labelText: string) => {
    const checkpoint = await rounds.scanLabel(labelText);
    if (checkpoint) showToast(t('rounds.walk.checkedOff', { name: checkpoint.name }));
    else showToast(t('rounds.walk.unknownLabel'), 'error');
  });

  if (unvisitedCheckpoints.length === 0)
    return (
      <ActionButton
        icon="flag-checkered"
        label={t('rounds.walk.finish')}
        onPress={() => rounds.finishRun()}
      />
    );
  return (
    <>
      {unvisitedCheckpoints.some(checkpoint => checkpoint.usesQrLabel) && (
        <Button icon="qrcode-scan" label={t('rounds.walk.scan')} onPress={scanner.open} />
      )}
      <Button variant="outline" label={t('rounds.walk.finish')} onPress={earlyFinish.open} />
      {scanner.isOpen && (
        <ScannerSheet
          title={t('rounds.walk.scan')}
          onScan={scanLabel.run}
          onClose={scanner.close}
        />
      )}
      {earlyFinish.isOpen && (
        <EarlyFinishSheet unvisitedCheckpoints={unvisitedCheckpoints} onClose={earlyFinish.close} />
      )}
    </>
  );
}
