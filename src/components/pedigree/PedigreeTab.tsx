import { router } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptySection } from '@/components/breeding/EmptySection';
import { PagedSection } from '@/components/breeding/PagedSection';
import { Button } from '@/components/core/Button';
import { QueryFallback } from '@/components/core/QueryFallback';
import { SkeletonList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { useUserId } from '@/hooks/account/useAccount';
import { useOffspring, usePedigree } from '@/hooks/pedigree/usePedigree';
import type { Chicken } from '@/types/api';
import { NodeLink } from './NodeLink';
import { countGenerations, toPedigreeNode } from './pedigree-nodes';
import { PedigreeLegend } from './PedigreeLegend';
import { PedigreeTree } from './PedigreeTree';

/** A section of Chicken Detail, which provides the scrolling and the side padding. */
export function PedigreeTab({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useUserId() === chicken.owner.id;
  const pedigree = usePedigree(chicken.id);
  const offspring = useOffspring(chicken.id);
  if (!pedigree.data) {
    return (
      <QueryFallback
        query={pedigree}
        isCompact
        skeleton={<SkeletonList thumbnailClassName="h-24 w-24 rounded-xl" rowCount={2} />}
      />
    );
  }

  const hasParents = countGenerations(pedigree.data) > 0;
  return (
    <View className="gap-3">
      {hasParents ? (
        <PedigreeTree pedigree={pedigree.data} />
      ) : (
        <EmptySection
          icon={Network}
          title={t('pedigree.emptyTitle')}
          message={t(isOwner ? 'pedigree.emptyOwnerMessage' : 'pedigree.emptyMessage')}
        />
      )}
      <PedigreeLegend pedigree={pedigree.data} />
      {isOwner && (
        <Button
          label={t(hasParents ? 'pedigree.editParents' : 'pedigree.addParents')}
          icon={hasParents ? Pencil : Plus}
          variant="secondary"
          size="small"
          onPress={() => router.push(`/chicken/${chicken.id}/parents`)}
        />
      )}
      <Text variant="subheading" role="heading" className="pt-2">
        {t('pedigree.offspring')}
      </Text>
      <PagedSection
        query={offspring}
        renderItem={(child) => <NodeLink node={toPedigreeNode(child)} />}
        empty={<Text color="muted">{t('pedigree.noOffspring')}</Text>}
      />
    </View>
  );
}
