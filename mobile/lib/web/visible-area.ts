import { focusedField } from './browser';

/**
 * An iPhone's keyboard covers the page and slides it up, where Android's shrinks it. This keeps the
 * app to the part that can be seen, so that both look the same.
 */
export function followVisibleArea(): void {
  const area = window.visualViewport;
  const root = document.getElementById('root');
  if (!area || !root) return;

  const fit = (): void => {
    // Zooming in shrinks the visible area too, and must leave the layout alone.
    const isCovered = area.scale < 1.01 && area.height < document.documentElement.clientHeight - 1;
    root.style.height = isCovered ? `${area.height}px` : '';
    root.style.top = isCovered ? `${area.offsetTop}px` : '';
  };
  area.addEventListener('scroll', fit);
  area.addEventListener('resize', () => {
    fit();
    focusedField()?.scrollIntoView({ block: 'nearest' });
  });
}
