import type { ExpiratoryHoldResult, InspiratoryHoldResult } from '@/engine';
import { formatNumber, METRICS, MISSING_VALUE_TEXT, roundToPrecision } from '@/shared/format';

export type HoldResult = InspiratoryHoldResult | ExpiratoryHoldResult;

export type HoldRow = {
  name: string;
  /** The formula in words, or the reason that there is no value. */
  definition: string;
  /** The formula in displayed numbers, which give exactly `valueText`. Null for a direct reading. */
  arithmetic: string | null;
  valueText: string;
  unit: string;
};

const PRESSURE_UNIT = METRICS.pplat.unit;

/** Whole numbers would put the derived compliance and resistance out by up to 20%. */
const PRESSURE_PRECISION = 1;

/** Below these, as in an infant, one more decimal place keeps the rounding error near 1%. */
const SMALL_FLOW_LPS = 0.3;
const SMALL_COMPLIANCE_ML_PER_CMH2O = 20;

/** Below this driving pressure the quotient for compliance is noise. */
const MIN_DRIVING_PRESSURE_CMH2O = 0.5;

function roundPressure(pressureCmH2O: number): number {
  return roundToPrecision(pressureCmH2O, PRESSURE_PRECISION);
}

function formatPressure(pressureCmH2O: number): string {
  return formatNumber(pressureCmH2O, PRESSURE_PRECISION);
}

function createReadingRow(name: string, definition: string, pressureCmH2O: number): HoldRow {
  return { name, definition, arithmetic: null, valueText: formatPressure(pressureCmH2O), unit: PRESSURE_UNIT };
}

function createMissingRow(name: string, reason: string): HoldRow {
  return { name, definition: reason, arithmetic: null, valueText: MISSING_VALUE_TEXT, unit: '' };
}

function buildResistanceRow({ endInspPressureCmH2O, pplatCmH2O, flowLps }: InspiratoryHoldResult): HoldRow {
  const name = 'Resistance';
  if (flowLps === null) return createMissingRow(name, 'Needs the constant flow of a volume breath');

  const gapCmH2O = roundPressure(endInspPressureCmH2O) - roundPressure(pplatCmH2O);
  const flowPrecision = flowLps < SMALL_FLOW_LPS ? 3 : 2;
  const roundedFlowLps = roundToPrecision(flowLps, flowPrecision);
  if (gapCmH2O <= 0 || roundedFlowLps === 0) return createMissingRow(name, 'The pressure did not fall to a plateau');

  const gapText = `${formatPressure(endInspPressureCmH2O)} − ${formatPressure(pplatCmH2O)}`;
  return {
    name,
    definition: '(Peak − Pplat) ÷ flow',
    arithmetic: `(${gapText}) ÷ ${formatNumber(flowLps, flowPrecision)}`,
    valueText: formatNumber(gapCmH2O / roundedFlowLps, 0),
    unit: 'cmH₂O/L/s',
  };
}

function findMissingElasticReason(volumeMl: number, drivingCmH2O: number): string | null {
  if (drivingCmH2O < MIN_DRIVING_PRESSURE_CMH2O) return 'Pplat was not clearly above total PEEP';
  // Compliance that falls during a pressure breath can expel more gas than the breath delivered.
  return volumeMl > 0 ? null : 'This breath added no volume';
}

function buildInspiratoryRows(result: InspiratoryHoldResult): HoldRow[] {
  const { pplatCmH2O, totalPeepCmH2O } = result;
  const drivingCmH2O = roundPressure(roundPressure(pplatCmH2O) - roundPressure(totalPeepCmH2O));
  const volumeMl = Math.round(result.volumeMl);
  const compliance = volumeMl / drivingCmH2O;
  const elasticRows: HoldRow[] = [
    {
      ...createReadingRow('Driving pressure', 'Pplat − total PEEP', drivingCmH2O),
      arithmetic: `${formatPressure(pplatCmH2O)} − ${formatPressure(totalPeepCmH2O)}`,
    },
    {
      name: 'Static compliance',
      definition: 'Volume ÷ driving pressure',
      arithmetic: `${volumeMl} ÷ ${formatPressure(drivingCmH2O)}`,
      valueText: formatNumber(compliance, compliance < SMALL_COMPLIANCE_ML_PER_CMH2O ? 1 : 0),
      unit: 'mL/cmH₂O',
    },
  ];
  const missingReason = findMissingElasticReason(volumeMl, drivingCmH2O);
  return [
    createReadingRow('Pplat', 'Pressure in the full lung, with no flow', pplatCmH2O),
    ...elasticRows.map((row) => (missingReason === null ? row : createMissingRow(row.name, missingReason))),
    buildResistanceRow(result),
  ];
}

function buildExpiratoryRows({ totalPeepCmH2O, setPeepCmH2O }: ExpiratoryHoldResult): HoldRow[] {
  const autoPeepCmH2O = roundPressure(totalPeepCmH2O) - roundPressure(setPeepCmH2O);
  const autoPeepRow = {
    ...createReadingRow('Auto-PEEP', 'Total PEEP − set PEEP', autoPeepCmH2O),
    arithmetic: `${formatPressure(totalPeepCmH2O)} − ${formatPressure(setPeepCmH2O)}`,
  };
  return [
    createReadingRow('Total PEEP', 'Pressure left in the lung, with no flow', totalPeepCmH2O),
    createReadingRow('Set PEEP', 'Baseline held by the ventilator', setPeepCmH2O),
    autoPeepCmH2O < 0 ? createMissingRow(autoPeepRow.name, 'The reading was below set PEEP') : autoPeepRow,
  ];
}

/** The first row is the pressure that the hold read. The others are derived from the numbers as displayed. */
export function buildHoldRows(result: HoldResult): HoldRow[] {
  return 'pplatCmH2O' in result ? buildInspiratoryRows(result) : buildExpiratoryRows(result);
}
