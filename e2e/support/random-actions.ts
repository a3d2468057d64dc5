import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { advanceTime } from './clock';

type Control = { name: string; x: number; y: number; width: number; height: number };

/** Each number is uniform between 0 and 1. An action scales them to whatever is on screen. */
export type RandomAction = { kind: ActionKind; targetFraction: number; startFraction: number; endFraction: number };

const ACTION_WEIGHTS = { tap: 24, doubleTap: 2, drag: 4, swipe: 1, scroll: 3, type: 20, back: 1, resize: 1, wait: 3 };

type ActionKind = keyof typeof ACTION_WEIGHTS;

const CONTROL_SELECTOR =
  'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]';

/** The first match applies. Controls that lead deeper are favoured over those that leave a screen. */
const CONTROL_WEIGHTS = [
  { namePattern: /^(Tools|All tools|Complications|Examine|Blood gas|Check|Compare)/, weight: 600 },
  { namePattern: /^(Back|Leave|Read|Open|Simulator|Tutorials|Learn|Progress)\b/, weight: 8 },
  { namePattern: /^/, weight: 100 },
];

const TEXTS = [
  '',
  '   ',
  'peep',
  ' CO2 ',
  '0,5',
  `"'; DROP TABLE presets; --`,
  '(.*[\\',
  '肺 🫁 مرحبا',
  'W'.repeat(300),
];

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
];

const WAIT_DURATIONS_S = [1, 3, 8, 25];

export function createRandomActions(seed: number, actionCount: number): RandomAction[] {
  const fraction = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);
  const kinds = Object.entries(ACTION_WEIGHTS).flatMap(([kind, weight]) =>
    Array<ActionKind>(weight).fill(kind as ActionKind),
  );
  const kind = fc.noBias(fc.constantFrom(...kinds));
  const action = fc.record({ kind, targetFraction: fraction, startFraction: fraction, endFraction: fraction });
  return fc.sample(action, { seed, numRuns: actionCount });
}

function pickItem<Item>(items: Item[], fraction: number): Item {
  return items[Math.floor(fraction * items.length)];
}

/** Leaves out controls that are disabled, covered or scrolled out of view. */
function listReachableControls(page: Page, selector: string): Promise<Control[]> {
  return page.evaluate(
    (selector) =>
      [...document.querySelectorAll(selector)].flatMap((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const isReachable = element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
        const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
        return isReachable && element.ariaDisabled !== 'true' ? [{ name, x, y, width, height }] : [];
      }),
    selector,
  );
}

/** Returns a function that performs an action and describes it, or returns null if the screen has no target for it. */
export function createActionPerformer(page: Page) {
  const useCountsByFirstWord = new Map<string, number>();
  const getFirstWord = ({ name }: Control) => name.split(' ')[0];
  const getUseCount = (control: Control) => useCountsByFirstWord.get(getFirstWord(control)) ?? 0;

  /** Favours the least used controls. */
  async function pickControl(selector: string, fraction: number): Promise<Control | undefined> {
    const controls = await listReachableControls(page, selector);
    const weightedControls = controls.flatMap((control) => {
      const { weight } = CONTROL_WEIGHTS.find(({ namePattern }) => namePattern.test(control.name))!;
      return Array<Control>(Math.ceil(weight / (1 + getUseCount(control)))).fill(control);
    });
    const control = pickItem(weightedControls, fraction);
    if (control) useCountsByFirstWord.set(getFirstWord(control), getUseCount(control) + 1);
    return control;
  }

  return async function performAction({ kind, targetFraction, startFraction, endFraction }: RandomAction) {
    async function operateControl(selector: string, performGesture: (control: Control) => Promise<void>) {
      const control = await pickControl(selector, targetFraction);
      if (!control) return null;
      await performGesture(control);
      return `${kind} "${control.name}"`;
    }

    const tapControl = ({ x, y, width, height }: Control) => page.touchscreen.tap(x + width / 2, y + height / 2);

    async function dragAcrossControl({ x, y, width, height }: Control) {
      await page.mouse.move(x + width * startFraction, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * (1.2 * endFraction - 0.1), y + height / 2, { steps: 3 });
      await page.mouse.up();
    }

    switch (kind) {
      case 'tap':
        return operateControl(CONTROL_SELECTOR, tapControl);
      case 'doubleTap':
        return operateControl(CONTROL_SELECTOR, ({ x, y, width, height }) =>
          page.mouse.dblclick(x + width / 2, y + height / 2),
        );
      case 'drag':
        return operateControl('[role=slider]', dragAcrossControl);
      case 'swipe':
        return operateControl(CONTROL_SELECTOR, dragAcrossControl);
      case 'scroll':
        return operateControl(CONTROL_SELECTOR, async ({ x, y, width, height }) => {
          await page.mouse.move(x + width / 2, y + height / 2);
          await page.mouse.wheel(0, 1500 * endFraction - 500);
        });
      case 'type':
        return operateControl('input:not([type=checkbox])', async (control) => {
          await tapControl(control);
          await page.keyboard.press('ControlOrMeta+A');
          await page.keyboard.insertText(pickItem(TEXTS, startFraction));
          if (endFraction < 0.5) await page.keyboard.press('Enter');
        });
      case 'back':
        await page.keyboard.press('Escape');
        return kind;
      case 'resize':
        await page.setViewportSize(pickItem(VIEWPORTS, targetFraction));
        return `${kind} ${JSON.stringify(page.viewportSize())}`;
      case 'wait':
        await advanceTime(page, pickItem(WAIT_DURATIONS_S, targetFraction));
        return kind;
    }
  };
}
