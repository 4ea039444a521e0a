import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NodeList } from '@/components/breeding/NodeList';
import { useSearchText } from '@/components/breeding/useSearchText';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { NodeLink } from '@/components/pedigree/NodeLink';
import { useAncestors } from '@/hooks/pedigree/useAncestors';
import type { Ancestor } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

export function AncestorsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearchText();
  const ancestors = useAncestors(search.query);

  function formatDetails({ sex, bandNumber }: Ancestor): string {
    const sexName = t(`catalog.sexes.${sex}`);
    return bandNumber ? `${sexName} · ${t('breeding.band', { bandNumber })}` : sexName;
  }

  return (
    <Screen background="surface" header={<ScreenHeader title={t('pedigree.ancestorsTitle')} />}>
      <NodeList
        search={search}
        query={ancestors}
        renderItem={(ancestor) => <NodeLink node={ancestor} details={formatDetails(ancestor)} />}
        empty={
          <EmptyState
            mascot="rooster"
            title={t('pedigree.ancestorsEmptyTitle')}
            message={t('pedigree.ancestorsEmptyMessage')}
            action={{ label: t('pedigree.addParents'), onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
