const ROOT_THEME_SELECTOR = /^:root:where\((\.light|\.dark)\b/;

function rewriteSelectors(rules: CSSRuleList): void {
  for (const rule of Array.from(rules)) {
    if (rule instanceof CSSLayerBlockRule) rewriteSelectors(rule.cssRules);
    if (rule instanceof CSSStyleRule) {
      const themeSelector = ROOT_THEME_SELECTOR.exec(rule.selectorText)?.[1];
      if (themeSelector) rule.selectorText = themeSelector;
    }
  }
}

/**
 * In a browser, Uniwind's `ScopedTheme` applies only the first block of variables per theme, which
 * is HeroUI's. This makes the design system's block apply too, as it does on a phone.
 */
export function enableScopedThemes(): void {
  // Metro inserts the stylesheet when the app first renders, and replaces it after each edit.
  new MutationObserver(() => {
    for (const styleSheet of Array.from(document.styleSheets))
      rewriteSelectors(styleSheet.cssRules);
  }).observe(document.head, { childList: true, subtree: true });
}
