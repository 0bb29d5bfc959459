import type { ReactElement } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { Button } from '../buttons/Button';
import { AppText } from '../common/AppText';
import { BottomSheet } from './BottomSheet';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): unknown;
  onClose(): void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useLocalization();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText tone="secondary">{message}</AppText>
      <Button
        variant={isDestructive ? 'red' : 'gold'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button variant="text" label={t('common.back')} onPress={onClose} />
    </BottomSheet>
  );
}

export function DiscardSheet(
  props: Pick<ConfirmationSheetProps, 'onConfirm' | 'onClose'>,
): ReactElement {
  const { t } = useLocalization();
  return (
    <ConfirmationSheet
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
    />
  );
}
