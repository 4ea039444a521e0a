import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { TintedIcon } from '@/components/breeding/TintedIcon';
import type { HealthRecordType } from '@/types/api';

export function HealthTypeIcon({ type }: { type: HealthRecordType }): ReactNode {
  if (type === 'deworming') return <TintedIcon icon={Pill} tone="warning" />;
  if (type === 'other') return <TintedIcon icon={NotebookPen} tone="primary" />;
  return <TintedIcon icon={Syringe} tone="success" />;
}
