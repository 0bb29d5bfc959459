import { joinOrganizationSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { SummaryPanel } from '@components/common';
import { TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useJoinOrganization } from '@services/members.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

export function JoinOrganizationScreen({ route }: ScreenProps<'JoinOrganization'>): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const { session } = useRuntime();
  const { user } = useAccount();
  const joinOrganization = useJoinOrganization();
  const form = useSchemaForm({
    schema: joinOrganizationSchema,
    defaultValues: { inviteCode: route.params?.code ?? '', note: '' },
    async onSubmit(values, id) {
      await joinOrganization({ body: { ...values, id } });
      await session.refreshProfile();
      showToast(t('members.join.sent'));
      goBack();
    },
  });

  return (
    <FormLayout title={t('members.join.title')} form={form} submitLabel={t('members.join.submit')}>
      <SummaryPanel label={t('members.join.account')} title={user.fullName} subtitle={user.email} />
      <TextField
        label={t('members.join.code')}
        hint={t('members.join.codeHint')}
        kind="code"
        icon="key-outline"
        autoFocus={!route.params?.code}
        onSubmitEditing={form.submit}
        {...form.bindField('inviteCode')}
      />
      <TextField
        label={t('members.join.note')}
        hint={t('members.join.noteHint')}
        icon="message-text-outline"
        isOptional
        {...form.bindField('note')}
      />
    </FormLayout>
  );
}
