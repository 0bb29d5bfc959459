import {
  ANNOUNCEMENT_CATEGORIES,
  createAnnouncementSchema,
  type Announcement,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@apptypes/navigation';
import { Card, Notice } from '@components/common';
import { ChoiceField, SwitchField, TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useAnnouncement,
  useCreateAnnouncement,
  useUpdateAnnouncement,
} from '@services/announcements.service';
import { showToast } from '@utils/showToast';
import { CATEGORY_ICONS } from './announcementAppearance';
import { AudienceField } from './AudienceField';

const DEFAULT_CONTENT = { title: '', body: '', category: 'general', isPinned: false } as const;

function AnnouncementForm({ announcement }: { announcement?: Announcement }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const createAnnouncement = useCreateAnnouncement();
  const updateAnnouncement = useUpdateAnnouncement();
  const form = useSchemaForm({
    schema: createAnnouncementSchema,
    defaultValues: { ...(announcement ?? DEFAULT_CONTENT), audienceRoleIds: null },
    async onSubmit(values, id) {
      if (announcement) await updateAnnouncement({ params: { id: announcement.id }, body: values });
      else await createAnnouncement({ body: { ...values, id } });
      showToast(t(announcement ? 'common.saved' : 'announcements.published'));
      goBack();
    },
  });
  const categoryOptions = ANNOUNCEMENT_CATEGORIES.map(value => ({
    value,
    label: t(`announcements.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <FormLayout
      title={t(announcement ? 'announcements.editAnnouncement' : 'announcements.newAnnouncement')}
      form={form}
      submitLabel={t(announcement ? 'common.save' : 'announcements.publish')}
    >
      <TextField label={t('announcements.title')} {...form.bindField('title')} />
      <TextField
        label={t('announcements.body')}
        kind="multiline"
        style={styles.body}
        {...form.bindField('body')}
      />
      {!announcement && <AudienceField {...form.bindField('audienceRoleIds')} />}
      <ChoiceField
        label={t('announcements.category')}
        options={categoryOptions}
        {...form.bindField('category')}
      />
      <Card>
        <SwitchField
          label={t('announcements.pinToTop')}
          hint={t('announcements.pinHint')}
          {...form.bindField('isPinned')}
        />
      </Card>
      {announcement && <Notice message={t('announcements.editHint')} />}
    </FormLayout>
  );
}

export function AnnouncementFormScreen(): ReactElement {
  return <AnnouncementForm />;
}

export function AnnouncementEditScreen({ route }: ScreenProps<'AnnouncementEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('announcements.editAnnouncement')}
      id={route.params.announcementId}
      useRecord={useAnnouncement}
    >
      {announcement => <AnnouncementForm announcement={announcement} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
