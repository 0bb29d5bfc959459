import { formatCode } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { CodeText, EqualColumns, QrCode } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

type SharedCode = { code: string; url: string };

/** The content of a `SummaryPanel`: the link as a QR code, and the code to type. */
export function CodeDisplay({ code, url }: SharedCode): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <QrCode value={url} size={140} accessibilityLabel={t('members.codes.qrCode')} />
      <CodeText code={code} />
    </>
  );
}

export function CodeActions({
  code,
  url,
  isCompact,
}: SharedCode & { isCompact?: boolean }): ReactElement {
  const { t } = useLocalization();
  const { sharing } = useRuntime().device;
  const { name } = useMembership().organization;

  async function shareCode(): Promise<void> {
    const message = t('members.codes.shareMessage', { name, url, code: formatCode(code) });
    if ((await sharing.shareText({ title: name, message })) === 'copied')
      showToast(t('common.copied'));
  }

  return (
    <EqualColumns>
      <ActionButton
        variant="outline"
        icon="content-copy"
        label={t('common.copy')}
        isCompact={isCompact}
        successMessage={t('common.copied')}
        onPress={() => sharing.copyText(code)}
      />
      <ActionButton
        variant={isCompact ? 'navy' : 'gold'}
        icon="share-variant"
        label={t('members.codes.share')}
        isCompact={isCompact}
        onPress={shareCode}
      />
    </EqualColumns>
  );
}
