import type { ReactElement } from 'react';

import { ALARM_LIMIT_KEYS, DEFAULT_ALARM_LIMITS } from '@/engine';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { InlineAction } from '@/shared/ui/InlineAction';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';

import { useSession, useSessionState } from '../session/SessionProvider';
import { ActiveAlarmList } from './ActiveAlarmList';
import { AlarmLimitRow } from './AlarmLimitRow';
import { useVentilatorNotice } from './use-ventilator-notice';

export function AlarmSheet(): ReactElement {
  const session = useSession();
  const isOpen = useSessionState((state) => state.isAlarmSheetOpen);
  const notice = useVentilatorNotice();

  return (
    <Sheet
      isOpen={isOpen}
      title="Alarms"
      subtitle="Check the patient before the limit."
      onClose={() => session.setAlarmSheetOpen(false)}
    >
      <ActiveAlarmList />
      {notice && <Notice tone="warning" title={`${notice.summary}.`} message={notice.explanation} />}
      <GroupHeading
        title="Limits"
        action={
          <InlineAction label="Restore defaults" onPress={() => session.applyAlarmLimits(DEFAULT_ALARM_LIMITS)} />
        }
      />
      <RowGroup>
        {ALARM_LIMIT_KEYS.map((key) => (
          <AlarmLimitRow key={key} limitKey={key} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
