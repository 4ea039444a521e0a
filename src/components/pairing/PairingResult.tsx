import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconNote } from '@/components/breeding/IconNote';
import { Icon } from '@/components/core/Icon';
import { QueryFallback } from '@/components/core/QueryFallback';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { usePairingCheck } from '@/hooks/pedigree/usePairingCheck';
import { formatCoefficient } from '@/utils/inbreeding';
import { CoefficientScale } from './CoefficientScale';
import { CommonAncestorList } from './CommonAncestorList';
import { PairingSideCard } from './PairingSideCard';
import { PairingVerdictCard } from './PairingVerdictCard';

export function PairingResult({ sireId, damId }: { sireId: string; damId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePairingCheck(sireId, damId);
  const check = query.data;
  if (!check) {
    return (
      <ScrollContainer>
        <QueryFallback
          query={query}
          skeleton={
            <View className="gap-3">
              <Skeleton className="h-40 rounded-card" />
              <Skeleton className="h-40 rounded-card" />
            </View>
          }
        />
      </ScrollContainer>
    );
  }

  return (
    <ScrollContainer className="gap-4 pt-1">
      <View className="flex-row">
        <PairingSideCard role="sire" side={check.sire} />
        <View className="h-24 justify-center">
          <Icon icon={X} color="muted" />
        </View>
        <PairingSideCard role="dam" side={check.dam} />
      </View>
      <PairingVerdictCard check={check} />
      {check.hasPendingLinks && <IconNote icon={Clock} color="warning" text={t('pairing.pendingNotice')} />}
      {check.verdict === 'related' && (
        <>
          <View>
            <Text variant="subheading" role="heading">
              {t('pairing.meaningTitle')}
            </Text>
            <Text variant="small" color="muted">
              {t('pairing.meaning', { percent: formatCoefficient(check.inbreedingCoefficient) })}
            </Text>
          </View>
          <CoefficientScale coefficient={check.inbreedingCoefficient} />
          <CommonAncestorList check={check} />
        </>
      )}
      <IconNote icon={Info} text={t('pairing.recordsNotice')} />
    </ScrollContainer>
  );
}
