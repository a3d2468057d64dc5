import type { ReactElement } from 'react';

import { COMPLICATIONS } from '@/content/complications';
import type { MetricKey, Readouts } from '@/engine';
import { formatMetric, getMetricUnit, METRICS } from '@/shared/format';
import { colors } from '@/shared/theme';
import { Notice } from '@/shared/ui/Notice';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { TopicLink } from '../../components/TopicLink';
import { useSessionState } from '../../session/SessionProvider';
import { ToolSheetFrame } from '../ToolSheetFrame';
import { ValueTable } from '../ValueTable';
import { buildDebrief } from './debrief';
import { FindingRow } from './FindingRow';

const COLUMNS = [{ title: 'Before' }, { title: 'During', isPrimary: true }, { title: 'Now' }];

export function DebriefSheet(): ReactElement | null {
  const incident = useSessionState((state) => state.incident);
  if (!incident?.treatment) return null;

  const { name, monitorSigns, bedsideSigns, practicePoint, topicId } = COMPLICATIONS[incident.type];
  const { performanceText, ventilatorTitle, ventilatorSigns, metrics, caveat } = buildDebrief(
    incident,
    incident.treatment,
  );
  return (
    <ToolSheetFrame sheet="debrief" title={name} subtitle={performanceText}>
      <Typography role="heading" variant="bodyStrong">
        The signs that give it away
      </Typography>
      <FindingRow icon="sine-wave" title={ventilatorTitle} text={ventilatorSigns} />
      <FindingRow icon="heart-pulse" title="Monitor" text={monitorSigns} />
      <FindingRow icon="stethoscope" title="Examination" text={bedsideSigns} />
      <CourseTable metrics={metrics} before={incident.onset.readouts} during={incident.treatment.readouts} />
      {caveat !== null && (
        <Typography variant="caption" color={colors.textSecondary}>
          {caveat}
        </Typography>
      )}
      <Notice tone="accent" title="With a real patient." message={practicePoint} />
      <TopicLink topicId={topicId} />
    </ToolSheetFrame>
  );
}

type CourseTableProps = { metrics: readonly MetricKey[]; before: Readouts; during: Readouts };

function CourseTable({ metrics, before, during }: CourseTableProps): ReactElement {
  const { co2Unit } = usePrefs();
  const current = useSessionState(({ snapshot }) => snapshot.readouts);
  const rows = metrics.map((metric) => ({
    name: METRICS[metric].label,
    detail: getMetricUnit(metric, co2Unit),
    cells: [before, during, current].map((readouts) => ({ text: formatMetric(metric, readouts[metric], co2Unit) })),
  }));

  return <ValueTable title="Your patient" columns={COLUMNS} rows={rows} />;
}
