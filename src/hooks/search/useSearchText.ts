import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 200;

interface SearchText {
  /** The contents of the field. */
  text: string;
  /** The trimmed text, once typing has paused. */
  query: string;
  typeText(text: string): void;
  /** Sets both values at once, for a tap on a chip or a tile. */
  setQuery(query: string): void;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function setQuery(query: string): void {
    setText(query);
    setSettledText(query);
  }

  return {
    text,
    query: settledText.trim(),
    typeText: (typedText) => (typedText === '' ? setQuery('') : setText(typedText)),
    setQuery,
  };
}
