import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { PairingCheckButton } from '@/components/pairing/PairingCheckButton';
import { UserRow } from '@/components/users/UserRow';
import { useUser } from '@/hooks/users/useUser';
import type { Chicken } from '@/types/api';
import { formatDate } from '@/utils/dates';

function FactRow({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <View accessible className="flex-row gap-4 border-t border-border py-2.5">
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

export function AboutTab({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const owner = useUser(chicken.owner.id);
  return (
    <View className="gap-3">
      {Boolean(chicken.description) && <Text selectable>{chicken.description}</Text>}
      <UserRow user={chicken.owner} chickenCount={owner.data?.chickenCount} />
      <View>
        <FactRow label={t('chickenDetail.hatchDate')} value={formatDate(chicken.hatchDate)} />
        <FactRow label={t('chickenDetail.bandNumber')} value={chicken.bandNumber} />
        <FactRow label={t('chickenDetail.bloodline')} value={chicken.bloodline} />
      </View>
      <PairingCheckButton chicken={chicken} />
    </View>
  );
}
