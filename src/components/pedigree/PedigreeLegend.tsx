import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconNote } from '@/components/breeding/IconNote';
import type { Pedigree } from '@/types/api';
import { listAncestors } from './pedigree-nodes';

/** Explains the kinds of node that occur in the tree. */
export function PedigreeLegend({ pedigree }: { pedigree: Pedigree }): ReactNode {
  const { t } = useTranslation();
  const ancestors = listAncestors(pedigree);
  const kinds = new Set(ancestors.map(({ node }) => node.kind));
  return (
    <>
      {ancestors.some(({ isPending }) => isPending) && (
        <IconNote icon={Clock} color="warning" text={t('pedigree.legend.pending')} />
      )}
      {kinds.has('ancestor') && <IconNote icon={PenLine} text={t('pedigree.legend.unverified')} />}
      {kinds.has('unnamed') && <IconNote icon={EyeOff} text={t('pedigree.legend.unnamed')} />}
    </>
  );
}
