import { z } from 'zod/v3';

import { patientProfileSchema, type PatientProfile } from '@/engine';

import patientsJson from './patients.json';

export const PATIENTS: readonly PatientProfile[] = z.array(patientProfileSchema).parse(patientsJson);

export const DEFAULT_PATIENT_ID = 'healthy-passive';

export const patientIdSchema = z.enum(PATIENTS.map((patient) => patient.id) as [string, ...string[]]);

export function getPatient(patientId: string): PatientProfile {
  const patient = PATIENTS.find(({ id }) => id === patientId);
  if (patient === undefined) throw new RangeError(`Unknown patientId "${patientId}"`);
  return patient;
}
