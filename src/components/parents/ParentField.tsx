import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Field } from '@/components/core/Field';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { SelectField } from '@/components/core/SelectField';
import { Sheet } from '@/components/core/Sheet';
import { NodeRow } from '@/components/pedigree/NodeRow';
import { getNodeName, SEX_BY_ROLE } from '@/components/pedigree/pedigree-nodes';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ParentCandidate, ParentRole, PedigreeNode, SetParentsRequest } from '@/types/api';
import { ParentPicker } from './ParentPicker';
import { useAncestorDraft } from './useAncestorDraft';

interface ParentFieldProps<Values extends SetParentsRequest, Output> {
  control: Control<Values, unknown, Output>;
  role: ParentRole;
  storedParent?: PedigreeNode;
  /** The node whose parent this is. A clutch has none, and its parents cannot be removed. */
  childId?: string;
  getHint?: (parent: PedigreeNode) => string | undefined;
}

/** Binds `sireId` or `damId`. `undefined` keeps the stored parent, whose id is unknown when it is unnamed. */
export function ParentField<Values extends SetParentsRequest, Output>(
  props: ParentFieldProps<Values, Output>,
): ReactNode {
  const { control, role, storedParent, childId, getHint } = props;
  const { t } = useTranslation();
  const picker = useDisclosure();
  const ancestorDraft = useAncestorDraft();
  const { field, fieldState } = useController({ control, name: `${role}Id` as FieldPath<Values> });
  const [selectedParent, setSelectedParent] = useState<ParentCandidate | null>();
  const parent = selectedParent === undefined ? storedParent : selectedParent;
  const label = t(`pedigree.roles.${role}`);
  const prompt = t(`pedigree.select.${role}`);
  const error = fieldState.error?.message;

  function selectParent(candidate: ParentCandidate | null): void {
    Keyboard.dismiss();
    picker.close();
    ancestorDraft.resetDraft();
    setSelectedParent(candidate);
    field.onChange(candidate?.id ?? null);
  }

  return (
    <>
      {parent ? (
        <Field label={label} error={error} hint={getHint?.(parent)}>
          <View
            className={clsx(
              'flex-row items-center rounded-card border bg-field',
              error ? 'border-danger' : 'border-transparent',
            )}
          >
            <NodeRow
              node={parent}
              aria-label={`${label}: ${getNodeName(parent)}`}
              className={clsx('flex-1 py-2 pl-2', !childId && 'pr-4')}
              trailing={!childId && <Icon icon={ChevronDown} color="muted" size={20} />}
              onPress={picker.open}
            />
            {childId !== undefined && (
              <IconButton
                icon={X}
                label={t(`pedigree.remove.${role}`)}
                className="mr-1"
                onPress={() => selectParent(null)}
              />
            )}
          </View>
        </Field>
      ) : (
        <SelectField
          label={label}
          error={error}
          valueText={undefined}
          placeholder={prompt}
          onPress={picker.open}
        />
      )}
      <Sheet isOpen={picker.isOpen} onClose={picker.close} title={prompt} isFullHeight>
        <ParentPicker
          sex={SEX_BY_ROLE[role]}
          childId={childId}
          ancestorDraft={ancestorDraft}
          onSelect={selectParent}
        />
      </Sheet>
    </>
  );
}
