import type { ReactElement, ReactNode } from 'react';

import type { AlarmPriority } from '@/engine';
import { ALARM_NAMES, appendUnit, formatSettingValue, getMetricUnit, METRICS, SETTINGS } from '@/shared/format';
import { colors, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { RowGroup } from '@/shared/ui/RowGroup';
import { usePrefs } from '@/storage';

import { COMPARED_METRICS, type Outcome } from '../outcome/outcome';
import { getValueDisplay } from '../outcome/value-display';
import { listDifferingSettings, SIDES, type Pair, type Side } from '../sides';
import { listOutcomeNotes } from '../summary/notes';
import { SIDE_COLORS } from './side-colors';
import { TableRow } from './TableRow';

type OutcomesProps = { outcomes: Pair<Outcome> };

const ALARM_TEXT_COLORS: Record<AlarmPriority, string> = {
  high: toneColors.error.text,
  medium: toneColors.warning.text,
};

function describeRow(label: string, describeCell: (side: Side) => string): string {
  return `${label}: ${SIDES.map((side) => `${side} ${describeCell(side)}`).join('; ')}`;
}

export function OutcomeTable({ outcomes }: OutcomesProps): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <RowGroup>
      <TableRow
        isHeader
        label="Results"
        accessibilityLabel="Results"
        renderCell={(side) => (
          <>
            <SideText side={side} text={side} />
            {listOutcomeNotes(outcomes[side], side).map(({ tag }) => (
              <FittedText key={tag} variant="caption" color={colors.textSecondary}>
                {tag}
              </FittedText>
            ))}
          </>
        )}
      />
      {COMPARED_METRICS.map((metric) => {
        const { label } = METRICS[metric];
        const displays = {
          A: getValueDisplay(outcomes.A, metric, co2Unit),
          B: getValueDisplay(outcomes.B, metric, co2Unit),
        };
        return (
          <TableRow
            key={metric}
            label={metric === 'vtePerKg' ? METRICS.vte.label : label}
            unit={getMetricUnit(metric, co2Unit)}
            accessibilityLabel={describeRow(label, (side) => displays[side].accessibilityLabel)}
            renderCell={(side) => <SideText side={side} text={displays[side].text} />}
          />
        );
      })}
      <TableRow
        label="Alarms"
        accessibilityLabel={describeRow(
          'Alarms',
          (side) => outcomes[side].alarms.map(({ type }) => ALARM_NAMES[type]).join(', ') || 'none',
        )}
        renderCell={(side) => <AlarmNames alarms={outcomes[side].alarms} />}
      />
    </RowGroup>
  );
}

/** Shows the settings that the side cards omit, such as a different FiO₂ or Ti. */
export function SettingsTable({ outcomes }: OutcomesProps): ReactElement | null {
  const keys = listDifferingSettings(outcomes.A.scenario.settings, outcomes.B.scenario.settings);
  if (keys.length === 0) return null;

  return (
    <RowGroup>
      <TableRow
        isHeader
        label="Set differently"
        accessibilityLabel="Set differently"
        renderCell={(side) => <SideText side={side} text={side} />}
      />
      {keys.map((key) => {
        const { label, name, unit } = SETTINGS[key];
        const formatValue = (side: Side): string => formatSettingValue(key, outcomes[side].scenario.settings);
        return (
          <TableRow
            key={key}
            label={label}
            unit={unit}
            accessibilityLabel={describeRow(name, (side) => appendUnit(formatValue(side), unit))}
            renderCell={(side) => <SideText side={side} text={formatValue(side)} />}
          />
        );
      })}
    </RowGroup>
  );
}

function SideText({ side, text }: { side: Side; text: string }): ReactElement {
  return (
    <FittedText variant="readoutSmall" color={SIDE_COLORS[side]}>
      {text}
    </FittedText>
  );
}

function AlarmNames({ alarms }: Pick<Outcome, 'alarms'>): ReactNode {
  if (alarms.length === 0) {
    return (
      <FittedText variant="detail" color={colors.textSecondary}>
        None
      </FittedText>
    );
  }
  return alarms.map(({ type, priority }) => (
    <FittedText key={type} variant="captionStrong" color={ALARM_TEXT_COLORS[priority]}>
      {ALARM_NAMES[type]}
    </FittedText>
  ));
}
