import type { ReactElement } from 'react';
import * as z from 'zod';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { updatePreferences } from '@store/preferences.slice';
import { createServerUrlSchema } from './serverUrlSchema';

export function ServerAddressSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const { api, store, device } = useRuntime();
  const urlSchema = createServerUrlSchema(device.environment.allowsCleartextServer);
  const form = useSchemaForm({
    schema: z.object({ serverUrl: urlSchema }),
    defaultValues: { serverUrl: api.getServerUrl() },
    onSubmit({ serverUrl }) {
      store.dispatch(updatePreferences({ serverUrl: urlSchema.parse(serverUrl) }));
      onClose();
    },
  });

  return (
    <FormSheet title={t('identity.serverAddress')} form={form} onClose={onClose}>
      <TextField
        label={t('identity.serverAddress')}
        hint={t('identity.serverAddressHint')}
        kind="url"
        onSubmitEditing={form.submit}
        {...form.bindField('serverUrl')}
      />
    </FormSheet>
  );
}
