import { LANGUAGES, type Language } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Card, MenuGroup, SectionHeading } from '@components/common';
import { ChoiceField } from '@components/inputs';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useUpdateProfile } from '@services/profile.service';
import { useRuntime } from '@services/RuntimeContext';
import { preferencesSchema, updatePreferences } from '@store/preferences.slice';
import { useAppSelector } from '@store/useAppSelector';

export function PreferencesSection(): ReactElement {
  const { t, language } = useLocalization();
  const { navigate } = useAppNavigation();
  const { store, session } = useRuntime();
  const theme = useAppSelector(state => state.preferences.theme);
  const updateProfile = useUpdateProfile();
  // The account holds the language, because mail uses it too. The theme belongs to the device.
  const languageAction = useAction(async (value: Language) => {
    await updateProfile({ body: { language: value } });
    store.dispatch(updatePreferences({ language: value }));
    await session.refreshProfile();
  });

  return (
    <>
      <SectionHeading title={t('profile.preferences')} />
      <Card>
        <ChoiceField
          label={t('profile.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language}
          onChange={languageAction.run}
        />
        <ChoiceField
          label={t('profile.theme')}
          options={preferencesSchema.shape.theme.options.map(value => ({
            value,
            label: t(`profile.themes.${value}`),
          }))}
          value={theme}
          onChange={value => store.dispatch(updatePreferences({ theme: value }))}
        />
      </Card>
      <MenuGroup
        rows={[
          {
            icon: 'bell-outline',
            title: t('profile.notificationSettings'),
            onPress: () => navigate('NotificationSettings'),
          },
        ]}
      />
    </>
  );
}
