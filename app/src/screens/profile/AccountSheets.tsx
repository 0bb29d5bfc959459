import { changeEmailSchema, changePasswordSchema, updateProfileSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useSchemaForm, type FieldBinding } from '@hooks/useSchemaForm';
import type { TranslationKey } from '@i18n/types';
import { useChangeEmail, useChangePassword, useUpdateProfile } from '@services/profile.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

type AccountSheetProps = { onClose: () => void };

/** Returns the step that follows a successful save. */
function useSaveCompletion(
  onClose: () => void,
  messageKey: TranslationKey = 'common.saved',
): () => Promise<void> {
  const { t } = useLocalization();
  const { session } = useRuntime();
  return async () => {
    await session.refreshProfile();
    showToast(t(messageKey));
    onClose();
  };
}

function CurrentPasswordField(binding: FieldBinding<string>): ReactElement {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('profile.currentPassword')}
      kind="password"
      icon="lock-outline"
      {...binding}
    />
  );
}

export function PersonalDataSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useLocalization();
  const { fullName, phone } = useAccount().user;
  const updateProfile = useUpdateProfile();
  const completeSave = useSaveCompletion(onClose);
  const form = useSchemaForm({
    schema: updateProfileSchema,
    defaultValues: { fullName, phone },
    onSubmit: body => updateProfile({ body }).then(completeSave),
  });

  return (
    <FormSheet title={t('profile.personalData')} form={form} onClose={onClose}>
      <TextField
        label={t('identity.fullName')}
        kind="name"
        autoComplete="name"
        icon="account-outline"
        {...form.bindField('fullName')}
      />
      <TextField
        label={t('members.phone')}
        hint={t('profile.phoneHint')}
        kind="phone"
        autoComplete="tel"
        icon="phone-outline"
        isOptional
        {...form.bindField('phone')}
      />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useLocalization();
  const changeEmail = useChangeEmail();
  const completeSave = useSaveCompletion(onClose);
  const form = useSchemaForm({
    schema: changeEmailSchema,
    defaultValues: { email: '', currentPassword: '' },
    onSubmit: body => changeEmail({ body }).then(completeSave),
  });

  return (
    <FormSheet title={t('profile.changeEmail')} form={form} onClose={onClose}>
      <TextField
        label={t('profile.newEmail')}
        hint={t('profile.newEmailHint')}
        kind="email"
        icon="email-outline"
        {...form.bindField('email')}
      />
      <CurrentPasswordField {...form.bindField('currentPassword')} />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: AccountSheetProps): ReactElement {
  const { t } = useLocalization();
  const changePassword = useChangePassword();
  const completeSave = useSaveCompletion(onClose, 'profile.passwordChanged');
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: body => changePassword({ body }).then(completeSave),
  });

  return (
    <FormSheet title={t('identity.changePassword')} form={form} onClose={onClose}>
      <CurrentPasswordField {...form.bindField('currentPassword')} />
      <TextField
        label={t('identity.newPassword')}
        hint={t('identity.passwordHint')}
        kind="newPassword"
        icon="lock-reset"
        {...form.bindField('newPassword')}
      />
    </FormSheet>
  );
}
