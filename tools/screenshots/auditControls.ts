import type { Page } from 'playwright-core';

const MIN_TARGET_HEIGHT = 44;

/** Runs in the page. Returns one description per focusable element that breaks a rule. */
function findViolations(minHeight: number): string[] {
  const controls = Array.from(
    document.querySelectorAll<HTMLElement>('#phone-screen :is([tabindex="0"], input, textarea)'),
  );
  return controls
    .filter((control) => control.offsetParent !== null && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.getAttribute('aria-label') ?? control.innerText;
      const hasRole = control.hasAttribute('role') || control.matches('input, textarea');
      if (name.trim() === '') return [`has no name: ${control.outerHTML.slice(0, 200)}`];
      if (!hasRole) return [`"${name}" has no role`];
      if (control.offsetHeight < minHeight)
        return [`"${name}" is ${control.offsetHeight} high, expected ${minHeight}`];
      return [];
    });
}

/** Rejects when a visible control lacks a role or a name, or is too low for a thumb. */
export async function auditControls(page: Page): Promise<void> {
  const violations = await page.evaluate(findViolations, MIN_TARGET_HEIGHT);
  if (violations.length > 0)
    throw new Error(violations.map((violation) => `Control ${violation}`).join('\n'));
}
