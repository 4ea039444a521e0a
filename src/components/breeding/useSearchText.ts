import { useState } from 'react';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The text, trimmed and debounced. */
  query: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  return { text, setText, query: useDebouncedValue(text.trim()) };
}
