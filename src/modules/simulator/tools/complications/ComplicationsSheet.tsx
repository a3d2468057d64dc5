import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPLICATIONS } from '@/content/complications';
import { COMPLICATION_TYPES, type ComplicationType } from '@/engine';
import { colors, MIN_TOUCH_TARGET, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import { useSession } from '../../session/SessionProvider';
import { ToolSheetFrame } from '../ToolSheetFrame';
import { isCauseHidden, pickRandomComplication, type Incident } from './incident';

export function ComplicationsSheet(): ReactElement {
  return (
    <ToolSheetFrame sheet="complications" title="Complications" subtitle="Read the traces, examine, then treat">
      <SheetBody />
    </ToolSheetFrame>
  );
}

function SheetBody(): ReactElement {
  const session = useSession();
  // Read once on opening, so that the list does not change while the sheet closes after a choice.
  const [incident] = useState(() => session.getState().incident);

  return incident?.treatment === null ? (
    <UntreatedNotice incident={incident} />
  ) : (
    <ComplicationList incident={incident} />
  );
}

function UntreatedNotice({ incident }: { incident: Incident }): ReactElement {
  const session = useSession();

  return (
    <>
      <Notice
        tone="warning"
        icon="alert-outline"
        title={isCauseHidden(incident) ? 'Something is wrong.' : `${COMPLICATIONS[incident.type].name} is under way.`}
        message="Treat it, or reset the patient, before you start another."
      />
      <Button label="Examine and treat" icon="stethoscope" onPress={() => session.setToolSheet('examination')} />
    </>
  );
}

function ComplicationList({ incident }: { incident: Incident | null }): ReactElement {
  const session = useSession();

  function startComplication(type: ComplicationType, isNamed: boolean): void {
    session.startComplication(type, { isNamed });
    session.setToolSheet(null);
    session.setFrozen(false);
  }

  return (
    <>
      <Button
        label="Surprise me"
        icon="dice-multiple-outline"
        accessibilityHint="Starts one of the six and hides which"
        onPress={() => startComplication(pickRandomComplication(incident?.type), false)}
      />
      <RowGroup>
        {COMPLICATION_TYPES.map((type) => (
          <Touchable
            key={type}
            aria-label={`Start ${COMPLICATIONS[type].name.toLowerCase()}`}
            accessibilityHint={COMPLICATIONS[type].summary}
            onPress={() => startComplication(type, true)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <Typography variant="detailStrong">{COMPLICATIONS[type].name}</Typography>
              <Typography variant="caption" color={colors.textSecondary}>
                {COMPLICATIONS[type].summary}
              </Typography>
            </View>
            <Icon name="play-circle-outline" />
          </Touchable>
        ))}
      </RowGroup>
      {incident && (
        <Button
          label="See the last debrief"
          variant="text"
          size="compact"
          onPress={() => session.setToolSheet('debrief')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
