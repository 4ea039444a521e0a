import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { AvatarField } from '@/components/profile/AvatarField';
import { useProfileForm } from '@/components/profile/profile-form';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useAccount } from '@/hooks/account/useAccount';
import { useSaveProfile } from '@/hooks/account/useSaveProfile';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { showSubmitError } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useAccount().data?.profile ?? undefined;
  const form = useProfileForm(profile);
  const saveProfile = useSaveProfile();
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm(): void {
    leaveScreen(navigateBack);
    showToast('success', t('common.saved'));
  }

  const submitForm = form.handleSubmit((values) =>
    saveProfile.mutate(values, { onSuccess: closeForm, onError: (error) => showSubmitError(form, error) }),
  );

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.editProfile')} backButton="close" />}
      offlineMessage={t('common.offlineForm')}
      footer={<Button label={t('common.save')} isLoading={saveProfile.isPending} onPress={submitForm} />}
    >
      <AvatarField control={form.control} savedUrl={profile?.avatarUrl} isSaving={saveProfile.isPending} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
