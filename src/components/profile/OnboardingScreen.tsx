import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { Text } from '@/components/core/Text';
import { useSaveProfile } from '@/hooks/account/useSaveProfile';
import { useSignOut } from '@/hooks/account/useSignOut';
import { getLanguage } from '@/i18n/i18n';
import { showSubmitError } from '@/utils/form-errors';
import { AvatarField } from './AvatarField';
import { useProfileForm } from './profile-form';
import { ProfileFields } from './ProfileFields';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();

  const submitForm = form.handleSubmit((values) =>
    saveProfile.mutate(
      { ...values, language: getLanguage() },
      { onError: (error) => showSubmitError(form, error) },
    ),
  );

  return (
    <FormScreen
      offlineMessage={t('common.offlineForm')}
      footer={<Button label={t('profile.start')} isLoading={saveProfile.isPending} onPress={submitForm} />}
    >
      <View className="pt-3">
        <Text variant="title" role="heading">
          {t('profile.onboardingTitle')}
        </Text>
        <Text color="muted">{t('profile.onboardingHint')}</Text>
      </View>
      <AvatarField control={form.control} isSaving={saveProfile.isPending} />
      <ProfileFields control={form.control} />
      <Button
        label={t('profile.useAnotherAccount')}
        variant="text"
        size="small"
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </FormScreen>
  );
}
