import { type Checkpoint } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { ScannerSheet } from '@components/modals/ScannerSheet';
import { useAction } from '@hooks/useAction';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

type WalkFooterProps = { unvisitedCheckpoints: readonly Checkpoint[]; onFinishEarly(): void };

export function WalkFooter({ unvisitedCheckpoints, onFinishEarly }: WalkFooterProps): ReactElement {
  const { t } = useLocalization();
  const { rounds } = useRuntime();
  const scanner = useDisclosure();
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
      <Button variant="outline" label={t('rounds.walk.finish')} onPress={onFinishEarly} />
      {scanner.isOpen && (
        <ScannerSheet
          title={t('rounds.walk.scan')}
          onScan={scanLabel.run}
          onClose={scanner.close}
        />
      )}
    </>
  );
}
