import { useState, type ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, Card, FactList, Notice } from '@components/common';
import { BottomSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';

export function ApiKeySheet({
  apiKey,
  onClose,
}: {
  apiKey: string;
  onClose(): void;
}): ReactElement {
  const { t } = useLocalization();
  const { api, device } = useRuntime();
  const [isCopied, setIsCopied] = useState(false);
  const footer = (
    <>
      <ActionButton
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'common.copied' : 'integrations.copyKey')}
        onPress={() => device.sharing.copyText(apiKey).then(() => setIsCopied(true))}
      />
      <Button variant="text" label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={t('integrations.apiKey')} onClose={onClose} footer={footer}>
      <Notice tone="gold" message={t('integrations.keyShownOnce')} />
      <Card>
        <AppText variant="header" selectable>
          {apiKey}
        </AppText>
      </Card>
      <FactList facts={[{ label: t('integrations.server'), value: api.getServerUrl() }]} />
    </BottomSheet>
  );
}
