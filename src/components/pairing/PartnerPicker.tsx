import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NodeList } from '@/components/breeding/NodeList';
import { useSearchText } from '@/components/breeding/useSearchText';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Chip } from '@/components/core/Chip';
import { EmptyState } from '@/components/core/EmptyState';
import { Text } from '@/components/core/Text';
import { NodeRow } from '@/components/pedigree/NodeRow';
import { toPedigreeNode } from '@/components/pedigree/pedigree-nodes';
import { useMyChickens } from '@/hooks/chickens/useMyChickens';
import type { Chicken, Sex } from '@/types/api';

const PARTNER_SEXES: Record<Sex, [Sex, Sex]> = {
  rooster: ['hen', 'unknown'],
  hen: ['rooster', 'unknown'],
  unknown: ['hen', 'rooster'],
};

interface PartnerPickerProps {
  chicken: Chicken;
  onSelect: (partner: Chicken) => void;
}

export function PartnerPicker({ chicken, onSelect }: PartnerPickerProps): ReactNode {
  const { t } = useTranslation();
  const partnerSexes = PARTNER_SEXES[chicken.sex];
  const [sex, setSex] = useState(partnerSexes[0]);
  const search = useSearchText();
  const partners = useMyChickens({ sex, query: search.query });

  return (
    <>
      <View className="mx-5 mb-3 flex-row items-center gap-3 rounded-card bg-tint p-2.5">
        <ChickenThumbnail cover={chicken.media[0]} className="h-12 w-12 rounded-xl" />
        <Text variant="smallStrong" className="flex-1">
          {t('pairing.prompt', { name: chicken.name })}
        </Text>
      </View>
      <NodeList
        search={search}
        query={partners}
        renderItem={(partner) => <NodeRow node={toPedigreeNode(partner)} onPress={() => onSelect(partner)} />}
        header={
          <View role="radiogroup" className="flex-row flex-wrap gap-2 py-1">
            {partnerSexes.map((value) => (
              <Chip
                key={value}
                label={t(`pairing.partnerSexes.${value}`)}
                isSelected={value === sex}
                onPress={() => setSex(value)}
              />
            ))}
          </View>
        }
        empty={
          <EmptyState
            mascot={sex === 'unknown' ? 'bantam' : sex}
            title={t(`pairing.noPartners.${sex}`)}
            action={{
              label: t('breeding.addChicken'),
              icon: Plus,
              onPress: () => router.push('/chicken/new'),
            }}
          />
        }
      />
    </>
  );
}
