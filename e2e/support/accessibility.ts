import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../mobile/src/lib/theme/metrics';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** Describes each visible control that lacks a role, a label or a large enough touch target. */
export async function findControlViolations(page: Page): Promise<string[]> {
  const controlsWithoutRole = page.locator('div[tabindex="0"]:not([role]):visible');
  const violations = (await controlsWithoutRole.allInnerTexts()).map((text) => `No role: ${text}`);

  for (const role of CONTROL_ROLES) {
    const unlabelledCount = await page.getByRole(role, { name: /^$/ }).count();
    if (unlabelledCount > 0) {
      violations.push(`No label: ${unlabelledCount} of role ${role}`);
    }
    const targets = await page.getByRole(role).evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
    for (const { label, size } of targets) {
      if (size < MIN_TARGET_SIZE) {
        violations.push(`Target of ${size} dp: ${label}`);
      }
    }
  }
  return violations;
}
