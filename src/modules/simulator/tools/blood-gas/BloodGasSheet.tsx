import type { ReactElement } from 'react';

import { colors } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { useSession, useSessionState } from '../../session/SessionProvider';
import { describeResultAge, formatResultAge } from '../result-age';
import { ToolSheetFrame } from '../ToolSheetFrame';
import { ValueTable } from '../ValueTable';
import type { BloodGas } from './blood-gas';
import { buildBloodGasRows, interpretBloodGas } from './blood-gas-report';

export function BloodGasSheet(): ReactElement {
  const session = useSession();
  const gas = useSessionState((state) => state.bloodGas);
  const ageText = useSessionState(({ snapshot }) => (gas ? describeResultAge(gas.tick, snapshot) : undefined));

  return (
    <ToolSheetFrame
      sheet="bloodGas"
      title="Arterial blood gas"
      subtitle={ageText}
      footer={<Button label="Take a new sample" icon="needle" size="compact" onPress={session.takeBloodGas} />}
    >
      {gas && <BloodGasReport gas={gas} />}
    </ToolSheetFrame>
  );
}

function BloodGasReport({ gas }: { gas: BloodGas }): ReactElement {
  const { co2Unit } = usePrefs();
  const scenario = useSessionState(({ snapshot }) => snapshot.scenario);
  const previousGas = useSessionState((state) => state.previousBloodGas);
  const previousAgeText = useSessionState(({ snapshot }) => previousGas && formatResultAge(previousGas.tick, snapshot));
  const previousRows = previousGas && buildBloodGasRows(previousGas, co2Unit);
  const columns = [{ title: 'Result', isPrimary: true }, ...(previousRows ? [{ title: 'Previous' }] : [])];
  const rows = buildBloodGasRows(gas, co2Unit).map(({ name, rangeText, valueText, status }, index) => ({
    name,
    detail: rangeText,
    cells: [{ text: valueText, status }, ...(previousRows ? [{ text: previousRows[index]!.valueText }] : [])],
  }));

  return (
    <>
      <Notice tone="accent" {...interpretBloodGas(gas, scenario, co2Unit)} />
      {gas.isSettling && <Notice tone="warning" title="Not settled yet." message="These values may still change." />}
      <ValueTable title="Reference range" columns={columns} rows={rows} />
      <Typography variant="caption" color={colors.textSecondary}>
        {previousAgeText ? `Previous sample: ${previousAgeText.toLowerCase()}. ` : ''}
        The PaO₂ range is for room air. Gases here settle in about 2 minutes; a real patient takes much longer.
      </Typography>
    </>
  );
}
