import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PATIENTS } from '@/content/patients';
import type { PatientProfile } from '@/engine';
import { SCREEN_PADDING, space } from '@/shared/theme';

import { PatientCard } from './PatientCard';

type PatientListProps = {
  currentPatientId: string;
  onSelect: (patient: PatientProfile) => void;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Scrolls and pads itself, and opens centred on the current patient. Inside a Sheet, set `bodyHeight`. */
export function PatientList({ currentPatientId, onSelect, contentStyle }: PatientListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [currentCenterY, setCurrentCenterY] = useState(0);
  const offsetY = Math.max(0, currentCenterY - viewportHeight / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
  }, [offsetY]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.grid, contentStyle]}
    >
      {PATIENTS.map((patient) => {
        const isCurrent = patient.id === currentPatientId;
        return (
          <View
            key={patient.id}
            onLayout={({ nativeEvent: { layout } }) => {
              if (isCurrent) setCurrentCenterY(layout.y + layout.height / 2);
            }}
            style={styles.cell}
          >
            <PatientCard patient={patient} isCurrent={isCurrent} onPress={() => onSelect(patient)} />
          </View>
        );
      })}
      {/* In two columns, this empty cell keeps an unpaired last card at the width of the others. */}
      <View style={styles.cell} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: space.lg,
  },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
