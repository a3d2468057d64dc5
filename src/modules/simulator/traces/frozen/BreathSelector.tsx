import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { alarmColors, MIN_TOUCH_TARGET, panelColors, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { CursorNavigator } from '../../components/CursorNavigator';
import { BREATH_KIND_TEXTS, BREATH_STATUS_TEXTS, FINDING_TEXTS } from './breath-texts';
import { BreathSheet } from './BreathSheet';
import { findBreathAt, type FrozenBreath } from './frozen-breaths';

type BreathSelectorProps = {
  breaths: readonly FrozenBreath[];
  cursorIndex: number;
  onMoveCursor: (index: number) => void;
};

/** Names the breath under the cursor, and moves the cursor to its neighbours. */
export function BreathSelector({ breaths, cursorIndex, onMoveCursor }: BreathSelectorProps): ReactElement {
  const breath = findBreathAt(breaths, cursorIndex);
  const previousBreath = breaths.findLast(({ endIndex }) => endIndex <= cursorIndex);
  const nextBreath = breaths.find(({ startIndex }) => startIndex > cursorIndex);

  return (
    <CursorNavigator
      previous={{ label: 'Previous breath', index: previousBreath?.selectionIndex }}
      next={{ label: 'Next breath', index: nextBreath?.selectionIndex }}
      onMoveCursor={onMoveCursor}
    >
      {breath ? (
        <BreathLabel breath={breath} position={`Breath ${breaths.indexOf(breath) + 1} of ${breaths.length}`} />
      ) : (
        <View accessible style={styles.label}>
          <FittedText variant="label" color={panelColors.text}>
            {breaths.length === 0 ? 'No breath on screen' : 'No breath at the cursor'}
          </FittedText>
          <FittedText variant="tabLabel" color={panelColors.label}>
            The ventilator measured no flow
          </FittedText>
        </View>
      )}
    </CursorNavigator>
  );
}

function BreathLabel({ breath, position }: { breath: FrozenBreath; position: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const findingNames = breath.findings.map((finding) => FINDING_TEXTS[finding].name).join(' · ');

  return (
    <>
      <Touchable accessibilityHint="Explains this breath" onPress={() => setIsSheetOpen(true)} style={styles.label}>
        <View style={styles.titleRow}>
          <FittedText variant="label" color={panelColors.text}>
            {position} · {BREATH_KIND_TEXTS[breath.kind].name.toLowerCase()}
          </FittedText>
          <Icon name="information-outline" size={15} color={panelColors.label} />
        </View>
        <FittedText
          variant="tabLabel"
          align="center"
          numberOfLines={2}
          color={findingNames ? alarmColors.medium.fill : panelColors.label}
        >
          {findingNames || BREATH_STATUS_TEXTS[breath.status].summary}
        </FittedText>
      </Touchable>
      <BreathSheet breath={breath} subtitle={position} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
