import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HoldKind } from '@/engine';
import { colors, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';

import { useSession, useSessionState } from '../../session/SessionProvider';
import { describeResultAge, formatResultAge } from '../result-age';
import { StatusMessage } from '../StatusMessage';
import { ToolPage } from '../ToolPage';
import type { HoldResult } from './hold-rows';
import {
  HOLD_IDLE_TEXT,
  HOLD_NAMES,
  HOLD_PAUSED_TEXT,
  HOLD_STAGE_TEXTS,
  HOLD_UNAVAILABLE_TEXT,
  UNRELIABLE_TEXTS,
} from './hold-texts';
import { HoldResultRows } from './HoldResultRows';

const STAGE_ICONS = { waiting: 'timer-sand', holding: 'pause' } as const;

export function HoldPage({ kind }: { kind: HoldKind }): ReactElement {
  const session = useSession();
  const status = useSessionState(({ snapshot }) => snapshot.holdStatus);
  const storedResult = useSessionState(({ snapshot }) => snapshot.holdResults[kind]);
  const isRunning = useSessionState((state) => state.isRunning);
  const isCircuitOpen = useSessionState(({ snapshot }) => snapshot.isDisconnected);
  const stage = status?.kind === kind ? status.stage : null;
  const result = stage === null ? storedResult : null;
  // The warning takes the subtitle's line, so the age moves beside the title.
  const titleDetail = useSessionState(({ snapshot }) =>
    result?.unreliableReason ? formatResultAge(result.endTick, snapshot) : undefined,
  );
  const canStart = stage === null && status?.stage !== 'holding' && !isCircuitOpen;
  const action = { label: result ? 'Repeat' : 'Hold', onPress: () => session.requestHold(kind) };

  function renderBody(): ReactElement {
    if (result) return <HoldResultRows result={result} />;
    if (stage === null)
      return <StatusMessage icon="gauge" {...(isCircuitOpen ? HOLD_UNAVAILABLE_TEXT : HOLD_IDLE_TEXT)} />;
    return (
      <StatusMessage icon={STAGE_ICONS[stage]} {...(isRunning ? HOLD_STAGE_TEXTS[kind][stage] : HOLD_PAUSED_TEXT)} />
    );
  }

  return (
    <ToolPage
      title={HOLD_NAMES[kind]}
      titleDetail={titleDetail}
      subtitle={result && <ResultSubtitle result={result} />}
      action={canStart ? action : null}
    >
      {renderBody()}
    </ToolPage>
  );
}

function ResultSubtitle({ result: { endTick, unreliableReason } }: { result: HoldResult }): ReactElement {
  const ageText = useSessionState(({ snapshot }) => describeResultAge(endTick, snapshot));

  return unreliableReason ? (
    <View style={styles.warning}>
      <Icon name="alert" size={12} color={toneColors.warning.text} />
      <FittedText variant="captionStrong" color={toneColors.warning.text}>
        {UNRELIABLE_TEXTS[unreliableReason].title}
      </FittedText>
    </View>
  ) : (
    <FittedText variant="caption" color={colors.textSecondary}>
      {ageText}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: toneColors.warning.fill,
  },
});
