import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { NodeRow } from '@/components/pedigree/NodeRow';
import { usePedigree, useSetParents } from '@/hooks/pedigree/usePedigree';
import type { SetParentsRequest } from '@/types/api';
import { PedigreeParentFields } from './PedigreeParentFields';

export function ParentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pedigree = usePedigree(id);
  const setParents = useSetParents(id);
  const form = useForm<SetParentsRequest>({ defaultValues: { sireId: undefined, damId: undefined } });
  const title = t('pedigree.parentsTitle');
  if (!pedigree.data) return <QueryScreen title={title} query={pedigree} />;

  return (
    <RecordFormScreen title={title} form={form} onSave={setParents.mutateAsync}>
      <NodeRow node={pedigree.data.node} className="rounded-card bg-tint p-3" />
      <Text color="muted">{t('pedigree.parentsHint')}</Text>
      <PedigreeParentFields control={form.control} childId={id} pedigree={pedigree.data} />
      <Button
        label={t('pedigree.ancestorsTitle')}
        icon={PenLine}
        variant="text"
        size="small"
        onPress={() => router.push('/ancestors')}
      />
    </RecordFormScreen>
  );
}
