import { PatientPickerScreen } from '@/modules/patients';

import type { RouteEntry } from '../route-entry';

export const PATIENTS_ROUTES: RouteEntry[] = [{ kind: 'stack', name: 'PatientPicker', component: PatientPickerScreen }];
