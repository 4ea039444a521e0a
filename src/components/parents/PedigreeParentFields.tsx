import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PARENT_ROLES } from '@/components/pedigree/pedigree-nodes';
import { useUserId } from '@/hooks/account/useAccount';
import type { Pedigree, PedigreeNode, SetParentsRequest } from '@/types/api';
import { ParentField } from './ParentField';

interface PedigreeParentFieldsProps<Values extends SetParentsRequest, Output> {
  control: Control<Values, unknown, Output>;
  childId: string;
  pedigree: Pedigree;
}

/** The sire and dam of a chicken or of a name-only ancestor. */
export function PedigreeParentFields<Values extends SetParentsRequest, Output>({
  control,
  childId,
  pedigree,
}: PedigreeParentFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();

  function getConfirmationHint(parent: PedigreeNode, link: Pedigree | null): string | undefined {
    if (parent.kind === 'unnamed' || parent.owner.id === userId) return undefined;
    const isConfirmed = link?.node.kind === 'chicken' && link.node.id === parent.id && !link.isPending;
    return t(isConfirmed ? 'pedigree.confirmedBy' : 'pedigree.needsConfirmation', {
      name: parent.owner.displayName,
    });
  }

  return PARENT_ROLES.map((role) => (
    <ParentField
      key={role}
      control={control}
      role={role}
      childId={childId}
      storedParent={pedigree[role]?.node}
      getHint={(parent) => getConfirmationHint(parent, pedigree[role])}
    />
  ));
}
