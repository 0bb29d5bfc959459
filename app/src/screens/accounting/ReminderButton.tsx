import type { RouteInput } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useLocalization } from '@hooks/useLocalization';
import { useSendPaymentReminders } from '@services/accounting.service';
import { showToast } from '@utils/showToast';

export function ReminderButton(filter: RouteInput<'sendPaymentReminders'>['body']): ReactElement {
  const { t } = useLocalization();
  const sendReminders = useSendPaymentReminders();
  const scope = filter.unitId ? 'unit' : 'group';

  async function handlePress(): Promise<void> {
    const { unitCount } = await sendReminders({ body: filter });
    if (unitCount > 0) showToast(t('accounting.reminders.sent', { count: unitCount }));
    else showToast(t('accounting.reminders.noneSent'), 'error');
  }

  return (
    <ActionButton
      variant={filter.unitId ? 'outline' : 'gold'}
      icon="bell-ring-outline"
      isCompact={Boolean(filter.unitId)}
      label={t(`accounting.reminders.${scope}.label`)}
      confirmation={{
        title: t('accounting.reminders.title'),
        message: t(`accounting.reminders.${scope}.message`),
      }}
      onPress={handlePress}
    />
  );
}
