import { COMPARE_ROUTES } from './compare-routes';
import { LEARN_ROUTES } from './learn-routes';
import { PATIENTS_ROUTES } from './patients-routes';
import { PROGRESS_ROUTES } from './progress-routes';
import { SETTINGS_ROUTES } from './settings-routes';
import { SIMULATOR_ROUTES } from './simulator-routes';
import { TUTORIALS_ROUTES } from './tutorials-routes';

/** Tabs appear in this order. */
const ROUTES = [
  ...SIMULATOR_ROUTES,
  ...TUTORIALS_ROUTES,
  ...LEARN_ROUTES,
  ...PROGRESS_ROUTES,
  ...PATIENTS_ROUTES,
  ...COMPARE_ROUTES,
  ...SETTINGS_ROUTES,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.kind === 'tab');

export const STACK_ROUTES = ROUTES.filter((route) => route.kind === 'stack');
