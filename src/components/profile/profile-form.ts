import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Profile } from '@/types/api';
import { buildTextSchema } from '@/utils/form-schemas';

export interface ProfileValues {
  displayName: string;
  province: string;
  bio: string;
  /** A new avatar. `null` removes the saved one, and `undefined` keeps it. */
  avatarFileUri?: string | null;
}

export function useProfileForm(profile?: Profile): UseFormReturn<ProfileValues> {
  const { t } = useTranslation();
  const { displayNameMinLength: min, displayNameMaxLength: max } = LIMITS;
  const lengthMessage = t('profile.displayNameLength', { min, max });
  const schema = z.object({
    displayName: z.string().trim().min(min, lengthMessage).max(max, lengthMessage),
    province: z.string().min(1, t('profile.provinceRequired')),
    bio: buildTextSchema(LIMITS.bioMaxLength),
    avatarFileUri: z.string().nullish(),
  });
  return useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      displayName: profile?.displayName ?? '',
      province: profile?.province ?? '',
      bio: profile?.bio ?? '',
      avatarFileUri: undefined,
    },
  });
}
