const isForPin = ({ key, ctrlKey, metaKey }: KeyboardEvent): boolean =>
  /^(\d|Backspace)$/.test(key.normalize('NFKC')) || ((ctrlKey || metaKey) && key === 'v');

/** A browser moves the focus to whatever was clicked. This brings it back in time for the key. */
export function catchStrayKeys(focusField: () => void): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (isForPin(event)) focusField();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
