import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { buildAncestorSchema } from './ancestor-schema';

export interface AncestorDraft {
  clientId: string;
  form: UseFormReturn<{ name: string; bandNumber: string }>;
  isFormOpen: boolean;
  /** An empty `name` keeps the typed one. */
  openForm: (name: string) => void;
  closeForm: () => void;
  resetDraft: () => void;
}

/** The form of a new name-only ancestor. Call it outside the sheet, whose content unmounts when it closes. */
export function useAncestorDraft(): AncestorDraft {
  const [clientId, setClientId] = useState(randomUUID);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(buildAncestorSchema()),
    defaultValues: { name: '', bandNumber: '' },
  });

  function openForm(name: string): void {
    if (name) form.setValue('name', name);
    setIsFormOpen(true);
  }

  function resetDraft(): void {
    form.reset();
    setClientId(randomUUID());
    setIsFormOpen(false);
  }

  return { clientId, form, isFormOpen, openForm, closeForm: () => setIsFormOpen(false), resetDraft };
}
