import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { READOUT_EXPLANATIONS, type ExplainedMetricKey } from '@/content/readouts';
import { appendUnit, METRICS } from '@/shared/format';
import { colors, space } from '@/shared/theme';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Typography } from '@/shared/ui/Typography';

import { useSession, useSessionState } from '../session/SessionProvider';
import { TopicLink } from './TopicLink';
import { useReadout } from './use-readout';

function LabelledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.labelledValue}>
      <Typography variant="caption" color={colors.textSecondary}>
        {label}
      </Typography>
      <Typography variant="bodyStrong">{value}</Typography>
    </View>
  );
}

function ReadoutExplanation({ metric }: { metric: ExplainedMetricKey }): ReactElement {
  const { text, unit, isEstimated, patientRateBpm } = useReadout(metric);
  const ageGroup = useSessionState((state) => state.snapshot.scenario.patient.ageGroup);
  const { description, usualRange, modelNote, topicId } = READOUT_EXPLANATIONS[metric];

  return (
    <>
      <Typography>{description}</Typography>
      <RowGroup>
        <LabelledValue label={isEstimated ? 'Now, estimated' : 'Now'} value={appendUnit(text, unit)} />
        {patientRateBpm !== null && (
          <LabelledValue label="Patient’s own rate (pt)" value={`${patientRateBpm} ${unit}`} />
        )}
        <LabelledValue label="Usual range" value={usualRange[ageGroup] ?? usualRange.adult} />
      </RowGroup>
      {modelNote !== undefined && <Notice tone="accent" icon="information-outline" message={modelNote} />}
      <TopicLink topicId={topicId} />
    </>
  );
}

export function ReadoutSheet(): ReactElement {
  const session = useSession();
  const metric = useSessionState((state) => state.explainedMetric);

  return (
    <Sheet
      isOpen={metric !== null}
      title={metric ? METRICS[metric].label : ''}
      subtitle={metric ? METRICS[metric].name : ''}
      onClose={() => session.setExplainedMetric(null)}
    >
      {metric && <ReadoutExplanation metric={metric} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labelledValue: { paddingVertical: space.sm },
});
