import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NodeList } from '@/components/breeding/NodeList';
import { useSearchText } from '@/components/breeding/useSearchText';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Icon } from '@/components/core/Icon';
import { NodeRow } from '@/components/pedigree/NodeRow';
import { toPedigreeNode } from '@/components/pedigree/pedigree-nodes';
import { useMyChickens } from '@/hooks/chickens/useMyChickens';
import { useLoadFlock } from '@/hooks/health/useLoadFlock';
import { usePagedItems } from '@/hooks/query/usePagedQuery';

interface ChickenChecklistProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** The content of a sheet that selects several of the user's chickens. The selection outlasts a search. */
export function ChickenChecklist({ selectedIds, onChange, onClose }: ChickenChecklistProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearchText();
  const chickens = useMyChickens({ query: search.query });
  const hasChickens = usePagedItems(chickens).length > 0;
  const loadFlock = useLoadFlock();

  function selectAll(): void {
    loadFlock.mutate(search.text, {
      onSuccess: (flock) => onChange([...new Set([...selectedIds, ...flock.map(({ id }) => id)])]),
    });
  }

  function openEditor(): void {
    onClose();
    router.push('/chicken/new');
  }

  const selectionButtons = (
    <View className="flex-row gap-2 py-1.5">
      <Button
        label={t('health.selectAll')}
        variant="secondary"
        size="small"
        isLoading={loadFlock.isPending}
        onPress={selectAll}
      />
      {selectedIds.length > 0 && (
        <Button label={t('health.selectNone')} variant="neutral" size="small" onPress={() => onChange([])} />
      )}
    </View>
  );

  return (
    <NodeList
      search={search}
      query={chickens}
      header={hasChickens && selectionButtons}
      renderItem={(chicken) => {
        const isSelected = selectedIds.includes(chicken.id);
        return (
          <NodeRow
            node={toPedigreeNode(chicken)}
            role="checkbox"
            aria-checked={isSelected}
            trailing={
              <Icon
                icon={isSelected ? SquareCheck : Square}
                color={isSelected ? 'primary' : 'muted'}
                size={26}
              />
            }
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter((id) => id !== chicken.id) : [...selectedIds, chicken.id],
              )
            }
          />
        );
      }}
      empty={
        <EmptyState
          mascot="hen"
          title={t('health.noChickensTitle')}
          message={t('health.noChickensMessage')}
          action={{ label: t('breeding.addChicken'), icon: Plus, onPress: openEditor }}
        />
      }
    />
  );
}
