import type { Control } from 'react-hook-form';
import type { ChickenValues } from '@/utils/chicken-values';

export interface ChickenFieldProps {
  control: Control<ChickenValues>;
}
