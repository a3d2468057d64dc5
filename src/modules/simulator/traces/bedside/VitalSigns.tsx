import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { MIN_TOUCH_TARGET, panelColors, space, type TextVariant } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Touchable } from '@/shared/ui/Touchable';

import { useReadout, type ReadoutDisplay } from '../../components/use-readout';
import { useSession } from '../../session/SessionProvider';

/** The columns have one number beside each trace. `grid` has two rows, for a height below four touch targets. */
export type VitalSignsVariant = 'row' | 'grid' | 'compactColumn' | 'column' | 'largeColumn';

type VariantStyle = {
  frame: ViewStyle;
  cell: ViewStyle;
  /** Added to the cells of blood pressure and EtCO2. */
  wideCell?: ViewStyle;
  valueVariant: TextVariant;
  pressureVariant: TextVariant;
  isUnitBelow: boolean;
};

type VitalSignProps = {
  metric: ExplainedMetricKey;
  display: ReadoutDisplay;
  variant: VitalSignsVariant;
};

/** The negative margin reclaims part of the chart's right margin. */
const COLUMN_FRAME: ViewStyle = { justifyContent: 'space-around', marginLeft: -6 };

const COLUMN_CELL: ViewStyle = { alignItems: 'flex-end' };

/** Each column is as wide as "188/105" in its `pressureVariant`. */
const VARIANTS: Record<VitalSignsVariant, VariantStyle> = {
  row: {
    frame: { flexDirection: 'row', paddingLeft: 6, paddingTop: space.xs, borderTopWidth: 1 },
    cell: { flexGrow: 1, flexShrink: 1 },
    valueVariant: 'readout',
    pressureVariant: 'readout',
    isUnitBelow: false,
  },
  grid: {
    frame: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', width: 144, marginLeft: -6 },
    cell: { ...COLUMN_CELL, width: 54, paddingHorizontal: space.xs },
    wideCell: { width: 82 },
    valueVariant: 'readout',
    pressureVariant: 'readoutSmall',
    isUnitBelow: false,
  },
  compactColumn: {
    frame: { ...COLUMN_FRAME, width: 106 },
    cell: COLUMN_CELL,
    valueVariant: 'readoutMedium',
    pressureVariant: 'readout',
    isUnitBelow: false,
  },
  column: {
    frame: { ...COLUMN_FRAME, width: 118 },
    cell: { ...COLUMN_CELL, paddingVertical: 2 },
    valueVariant: 'readoutLarge',
    pressureVariant: 'readoutMedium',
    isUnitBelow: true,
  },
  largeColumn: {
    frame: { ...COLUMN_FRAME, width: 168 },
    cell: { ...COLUMN_CELL, paddingVertical: 6 },
    valueVariant: 'readoutExtraLarge',
    pressureVariant: 'readoutLarge',
    isUnitBelow: true,
  },
};

export function VitalSigns({ variant }: { variant: VitalSignsVariant }): ReactElement {
  const heartRate = useReadout('hr');
  const systolic = useReadout('sys');
  const diastolic = useReadout('dia');
  const mean = useReadout('meanBp');
  const saturation = useReadout('spo2');
  const endTidalCo2 = useReadout('etco2');
  const bloodPressure: ReadoutDisplay = {
    ...mean,
    label: 'BP',
    text: `${systolic.text}/${diastolic.text}`,
    unit: `(${mean.text})`,
    accessibilityLabel: `BP ${systolic.text} over ${diastolic.text}, ${mean.accessibilityLabel}`,
  };

  return (
    <View style={[styles.frame, VARIANTS[variant].frame]}>
      <VitalSign metric="hr" display={heartRate} variant={variant} />
      <VitalSign metric="meanBp" display={bloodPressure} variant={variant} />
      <VitalSign metric="spo2" display={saturation} variant={variant} />
      <VitalSign metric="etco2" display={endTidalCo2} variant={variant} />
    </View>
  );
}

function VitalSign({ metric, display, variant }: VitalSignProps): ReactElement {
  const session = useSession();
  const { label, text, unit, valueColor, backgroundColor, accessibilityLabel } = display;
  const { cell, wideCell, valueVariant, pressureVariant } = VARIANTS[variant];
  const { fontScale } = useWindowDimensions();
  // A third line of enlarged text does not fit a column.
  const isUnitBelow = VARIANTS[variant].isUnitBelow && fontScale <= 1;
  const isPressure = metric === 'meanBp';
  const isWide = isPressure || metric === 'etco2';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Explains this number"
      onPress={() => session.setExplainedMetric(metric)}
      style={[styles.cell, cell, isWide && wideCell, { backgroundColor }]}
    >
      <FittedText variant="tabLabel" color={valueColor}>
        {isUnitBelow ? label : `${label} ${unit}`}
      </FittedText>
      {/* These numbers are already larger than body text at the largest font scale, and their cell cannot grow. */}
      <FittedText variant={isPressure ? pressureVariant : valueVariant} color={valueColor} maxFontScale={1}>
        {text}
      </FittedText>
      {isUnitBelow && (
        <FittedText variant="tabLabel" color={valueColor}>
          {unit}
        </FittedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 2, paddingRight: 6, paddingBottom: space.xs, borderColor: panelColors.grid },
  cell: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 6, borderRadius: space.sm },
});
