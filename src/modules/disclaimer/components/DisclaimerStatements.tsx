import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconRow } from '@/shared/ui/IconRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function DisclaimerStatements({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <RowGroup style={style}>
      <IconRow icon="school" title="For education only" description="The patients are simplified teaching models." />
      <IconRow
        icon="account-cancel-outline"
        title="Never for a real patient"
        description="Not for diagnosis, treatment, monitoring or clinical decisions."
      />
      <IconRow
        icon="clipboard-text-outline"
        title="No substitute"
        description="It does not replace formal training, judgement, device instructions or local guidance."
      />
      <IconRow icon="lock-outline" title="Private and offline" description="No account. No data is collected." />
    </RowGroup>
  );
}
