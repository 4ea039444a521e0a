import { router } from 'expo-router';
import Dna from 'lucide-react-native/icons/dna';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import type { Chicken } from '@/types/api';

export function PairingCheckButton({ chicken }: { chicken: Pick<Chicken, 'id'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('breeding.pairingCheck')}
      icon={Dna}
      variant="secondary"
      size="small"
      onPress={() => router.push({ pathname: '/pairing-check', params: { chickenId: chicken.id } })}
    />
  );
}
