import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptySection } from '@/components/breeding/EmptySection';
import { IconNote } from '@/components/breeding/IconNote';
import { PagedSection } from '@/components/breeding/PagedSection';
import { Button } from '@/components/core/Button';
import { useUserId } from '@/hooks/account/useAccount';
import { useHealthRecords } from '@/hooks/health/useHealthRecords';
import type { Chicken } from '@/types/api';
import { HealthRecordRow } from './HealthRecordRow';
import { HealthSummaryList } from './HealthSummaryList';

function HealthRecordList({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const records = useHealthRecords(chicken.id);
  return (
    <View className="gap-3">
      <Button
        label={t('health.add')}
        icon={Plus}
        variant="secondary"
        size="small"
        onPress={() => router.push({ pathname: '/health-records/new', params: { chickenId: chicken.id } })}
      />
      <PagedSection
        query={records}
        renderItem={(record) => (
          <HealthRecordRow record={record} isInFlock={chicken.flockStatus === 'in_flock'} />
        )}
        empty={
          <EmptySection
            icon={Syringe}
            title={t('health.emptyTitle')}
            message={t('health.emptyOwnerMessage')}
          />
        }
      />
      <IconNote icon={Info} text={t('health.visibilityNotice')} />
    </View>
  );
}

/** A section of Chicken Detail, which provides the scrolling and the side padding. */
export function HealthTab({ chicken }: { chicken: Chicken }): ReactNode {
  const isOwner = useUserId() === chicken.owner.id;
  return isOwner ? <HealthRecordList chicken={chicken} /> : <HealthSummaryList chickenId={chicken.id} />;
}
