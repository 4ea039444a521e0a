import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChickList } from '@/components/chicks/ChickList';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { NodeLink } from '@/components/pedigree/NodeLink';
import type { ClutchDetail } from '@/types/api';
import { ClutchLoader } from './ClutchLoader';
import { ClutchSummaryCard } from './ClutchSummaryCard';

function ClutchDetailContent({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const header = (
    <ScreenHeader title={t('clutches.detailTitle')}>
      <IconButton
        icon={Pencil}
        label={t('clutches.edit')}
        onPress={() => router.push(`/clutches/${clutch.id}/edit`)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ChickList
        clutch={clutch}
        header={
          <>
            <Card className="gap-2.5 p-3">
              <NodeLink node={clutch.sire} details={t('pedigree.roles.sire')} />
              <NodeLink node={clutch.dam} details={t('pedigree.roles.dam')} />
            </Card>
            <ClutchSummaryCard clutch={clutch} />
          </>
        }
      />
    </Screen>
  );
}

export function ClutchDetailScreen(): ReactNode {
  return <ClutchLoader screen={ClutchDetailContent} />;
}
