import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildCountSchema } from '@/components/breeding/count-schemas';
import { LIMITS } from '@/constants/limits';
import type { Clutch } from '@/types/api';
import { getToday } from '@/utils/dates';
import { buildTextSchema } from '@/utils/form-schemas';

export interface ClutchValues {
  sireId: string | undefined;
  damId: string | undefined;
  setDate: string;
  eggCount: string;
  note: string;
}

interface ClutchOutput<ParentId> {
  sireId: ParentId;
  damId: ParentId;
  setDate: string;
  eggCount: number;
  note: string;
}

/** `parentIdSchema` decides whether a parent has to be selected: an existing clutch keeps its stored parents. */
export function useClutchForm<ParentId>(
  parentIdSchema: z.ZodType<ParentId, string | undefined>,
  clutch?: Clutch,
): UseFormReturn<ClutchValues, unknown, ClutchOutput<ParentId>> {
  const schema = z.object({
    sireId: parentIdSchema,
    damId: parentIdSchema,
    setDate: z.string(),
    eggCount: buildCountSchema(LIMITS.eggsPerClutch),
    note: buildTextSchema(LIMITS.noteMaxLength),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      sireId: undefined,
      damId: undefined,
      setDate: clutch?.setDate ?? getToday(),
      eggCount: String(clutch?.eggCount ?? ''),
      note: clutch?.note ?? '',
    },
  });
}
