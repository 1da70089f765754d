/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused field, which displaces a sheet
 * that is still opening. A phone never scrolls such a view, so this resets the offset.
 */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
