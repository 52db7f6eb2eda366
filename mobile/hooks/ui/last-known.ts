import { useState } from 'react';

/** Keeps a title steady while another week loads. */
export function useLastKnown(text: string | undefined): string | undefined {
  const [known, setKnown] = useState(text);
  if (text !== undefined && text !== known) setKnown(text);
  return text ?? known;
}
