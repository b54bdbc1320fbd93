import {TOUCH_TARGET} from 'theme/tokens';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'option',
  'radio',
  'slider',
  'switch',
  'tab',
];

const CONTROL_SELECTOR = [
  'button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');

const EXEMPT_SELECTOR = [
  // A link within a sentence, which WCAG exempts.
  'span[role="link"]',
  // Lines of output. The console's "Go to source" menu and a terminal row's menu list the links at full size.
  '[role="log"] [role="link"]',
  // A pane divider spans the pane, and a thicker one would cover the controls beside it.
  '[role="slider"]',
  // Drawn inside a control, and takes no input.
  '[inert] *',
].join(', ');

/** Runs in the page. */
function describeSmallTargets(controls, {exemptSelector, minSize}) {
  return controls
    .filter(control => !control.matches(exemptSelector))
    .map(control => ({
      name: control.ariaLabel ?? control.textContent,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }))
    .filter(({width, height}) => width < minSize || height < minSize)
    .map(({name, width, height}) => `${name}: ${width}×${height}`);
}

/** Returns "name: width×height" for each control under TOUCH_TARGET, in the app and in its pages. */
export async function findSmallTargets(page) {
  const descriptions = await Promise.all(
    page.frames().map(frame =>
      frame
        .locator(CONTROL_SELECTOR)
        .filter({visible: true})
        .evaluateAll(describeSmallTargets, {
          exemptSelector: EXEMPT_SELECTOR,
          minSize: TOUCH_TARGET,
        }),
    ),
  );
  return descriptions.flat();
}
