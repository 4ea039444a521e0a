import { create } from 'zustand';

const useUploadProgressStore = create<Record<string, number>>(() => ({}));

export function setUploadProgress(uploadKey: string, fraction: number): void {
  useUploadProgressStore.setState({ [uploadKey]: fraction });
}

/** Returns the fraction sent, from 0 to 1. Only the component that shows it re-renders. */
export function useUploadProgress(uploadKey: string): number {
  return useUploadProgressStore((fractions) => fractions[uploadKey] ?? 0);
}
