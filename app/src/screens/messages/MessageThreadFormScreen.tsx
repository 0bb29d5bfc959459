import { createMessageThreadSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { MemberField, TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateMessageThread } from '@services/messages.service';

export function MessageThreadFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const isAdministration = usePermission('messages:admin');
  const createThread = useCreateMessageThread();
  // An empty `memberId` fails validation, which makes the recipient a required field.
  const memberId = isAdministration ? '' : undefined;
  const form = useSchemaForm({
    schema: createMessageThreadSchema,
    defaultValues: { memberId, subject: '', body: '' },
    async onSubmit(values, id) {
      await createThread({ body: { ...values, id } });
      replace('MessageThread', { threadId: id });
    },
  });

  return (
    <FormLayout
      title={t('messages.newThread')}
      form={form}
      submitLabel={t('messages.send')}
      submitIcon="send"
    >
      {isAdministration ? (
        <MemberField
          label={t('messages.recipient')}
          permission="messages:read"
          {...form.bindField('memberId')}
        />
      ) : (
        <Notice icon="lock-outline" message={t('messages.privacyNotice')} />
      )}
      <TextField label={t('messages.subject')} {...form.bindField('subject')} />
      <TextField label={t('messages.message')} kind="multiline" {...form.bindField('body')} />
    </FormLayout>
  );
}
