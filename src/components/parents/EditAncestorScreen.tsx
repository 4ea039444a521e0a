import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { RecordFormScreen } from '@/components/breeding/RecordFormScreen';
import { FormTextField } from '@/components/core/FormTextField';
import { useAncestorPedigree, useDeleteAncestor, useUpdateAncestor } from '@/hooks/pedigree/useAncestors';
import type { Ancestor, Pedigree } from '@/types/api';
import { buildAncestorSchema } from './ancestor-schema';
import { PedigreeParentFields } from './PedigreeParentFields';

function AncestorForm({ ancestor, pedigree }: { ancestor: Ancestor; pedigree: Pedigree }): ReactNode {
  const { t } = useTranslation();
  const { id, name, bandNumber } = ancestor;
  const updateAncestor = useUpdateAncestor(id);
  const deleteAncestor = useDeleteAncestor(id);
  const form = useForm({
    resolver: zodResolver(
      buildAncestorSchema().extend({ sireId: z.string().nullish(), damId: z.string().nullish() }),
    ),
    defaultValues: { name, bandNumber: bandNumber ?? '', sireId: undefined, damId: undefined },
  });

  return (
    <RecordFormScreen
      title={t('pedigree.editAncestor')}
      form={form}
      onSave={updateAncestor.mutateAsync}
      deletion={{
        label: t('pedigree.deleteAncestor'),
        message: t('pedigree.deleteAncestorMessage', { name }),
        onDelete: deleteAncestor.mutateAsync,
      }}
    >
      <FormTextField control={form.control} name="name" label={t('pedigree.name')} />
      <FormTextField
        control={form.control}
        name="bandNumber"
        label={t('breeding.bandNumber')}
        isOptional
        autoCorrect={false}
      />
      <PedigreeParentFields control={form.control} childId={id} pedigree={pedigree} />
    </RecordFormScreen>
  );
}

export function EditAncestorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pedigree = useAncestorPedigree(id);
  if (pedigree.data?.node.kind !== 'ancestor')
    return <QueryScreen title={t('pedigree.editAncestor')} query={pedigree} />;
  return <AncestorForm ancestor={pedigree.data.node} pedigree={pedigree.data} />;
}
