import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { useClutch } from '@/hooks/clutches/useClutches';
import { hasErrorCode } from '@/services/api-error';
import type { ClutchDetail } from '@/types/api';

/** Renders `screen` with the clutch of the route's `id`, once it has loaded. */
export function ClutchLoader({
  screen: LoadedScreen,
}: {
  screen: ComponentType<{ clutch: ClutchDetail }>;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const clutch = useClutch(id);
  // The offline cache can still hold a deleted clutch.
  if (!clutch.data || hasErrorCode(clutch.error, 'not_found')) {
    return <QueryScreen title={t('clutches.detailTitle')} query={clutch} />;
  }
  return <LoadedScreen clutch={clutch.data} />;
}
