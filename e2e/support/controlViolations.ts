import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

/** Describes each control in the accessibility tree that has no label or too small a target. */
export const listControlViolations = async (page: Page): Promise<string[]> => {
  const controls = await CONTROL_ROLES.map(role => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        width: Math.round(element.getBoundingClientRect().width),
        height: Math.round(element.getBoundingClientRect().height),
        html: element.outerHTML.slice(0, 120),
      })),
    );
  if (controls.length === 0) {
    return ['The screen has no control'];
  }

  // An icon is a private-use character, which is not a label.
  const unlabelledControls = controls.filter(
    ({label}) => !/[\p{L}\p{N}]/u.test(label),
  );
  const smallControls = controls.filter(
    ({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
  return [
    ...unlabelledControls.map(({html}) => `No label: ${html}`),
    ...smallControls.map(
      ({label, width, height}) => `"${label}" is ${width} × ${height} pt`,
    ),
  ];
};
