import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NodeList } from '@/components/breeding/NodeList';
import { useSearchText } from '@/components/breeding/useSearchText';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { NodeRow } from '@/components/pedigree/NodeRow';
import { useParentCandidates } from '@/hooks/pedigree/usePedigree';
import type { ParentCandidate, ParentSex } from '@/types/api';
import { NewAncestorForm } from './NewAncestorForm';
import type { AncestorDraft } from './useAncestorDraft';

interface ParentPickerProps {
  sex: ParentSex;
  /** The node whose parent is being set, which the list leaves out. */
  childId?: string;
  ancestorDraft: AncestorDraft;
  onSelect: (candidate: ParentCandidate) => void;
}

/** The content of a sheet that selects a parent, or creates a name-only ancestor and selects that. */
export function ParentPicker({ sex, childId, ancestorDraft, onSelect }: ParentPickerProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearchText();
  const candidates = useParentCandidates(sex, search.query, childId);

  if (ancestorDraft.isFormOpen)
    return <NewAncestorForm sex={sex} draft={ancestorDraft} onCreated={onSelect} />;
  return (
    <NodeList
      search={search}
      query={candidates}
      renderItem={(candidate) => <NodeRow node={candidate} onPress={() => onSelect(candidate)} />}
      header={
        <Button
          label={t('pedigree.addAncestor')}
          icon={PenLine}
          variant="secondary"
          size="small"
          className="my-1.5"
          onPress={() => ancestorDraft.openForm(search.text.trim())}
        />
      }
      empty={
        <Text color="muted" className="py-8 text-center">
          {t('pedigree.noCandidates')}
        </Text>
      }
    />
  );
}
