import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { MIN_TOUCH_TARGET } from "../../../src/theme/spacing";

/** The axe rules that also apply to a phone app. */
const AXE_RULE_IDS = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "focus-order-semantics",
  "label",
  "nested-interactive",
];

const CONTROL_SELECTOR = `main :is(button, input, textarea, [tabindex="0"], [role=link], [role=radio], [role=slider], [role=switch], [role=tab])`;
const HIDDEN_SELECTOR = "[aria-hidden=true]";

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include("main")
    .exclude(HIDDEN_SELECTOR)
    .withRules(AXE_RULE_IDS)
    // The preview has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

function findSmallTargets(page: Page) {
  return page
    .locator(`${CONTROL_SELECTOR}:not(${HIDDEN_SELECTOR} *)`)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} dp`,
          ),
      MIN_TOUCH_TARGET,
    );
}

/** Describes each control without a role, a name or the minimum target size, and each text with low contrast. */
export async function findAccessibilityViolations(page: Page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
  ];
}
