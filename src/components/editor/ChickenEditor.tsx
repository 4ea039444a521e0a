import { type ReactNode, useState } from 'react';
import type { ChickenValues } from '@/utils/chicken-values';
import { ChickenForm, type ChickenFormProps } from './ChickenForm';

/** Replaces the form with a fresh one for "Start over" and for the next of several chickens. */
export function ChickenEditor({ initialValues, ...props }: Omit<ChickenFormProps, 'onRestart'>): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  const [sharedValues, setSharedValues] = useState<Partial<ChickenValues>>({});
  return (
    <ChickenForm
      key={restartCount}
      {...props}
      initialValues={{ ...initialValues, ...sharedValues }}
      onRestart={(values) => {
        setSharedValues(values);
        setRestartCount(restartCount + 1);
      }}
    />
  );
}
