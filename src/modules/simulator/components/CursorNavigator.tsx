import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { panelColors } from '@/shared/theme';
import type { IconName } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';

/** Without an `index`, the button is disabled. */
type CursorTarget = { label: string; index: number | undefined };

type CursorNavigatorProps = {
  previous: CursorTarget;
  next: CursorTarget;
  onMoveCursor: (index: number) => void;
  children: ReactNode;
};

/** Two buttons that move a chart's cursor, around a description of what it points at. */
export function CursorNavigator({ previous, next, onMoveCursor, children }: CursorNavigatorProps): ReactElement {
  function renderButton(icon: IconName, { label, index }: CursorTarget): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="plain"
        color={panelColors.text}
        disabled={index === undefined}
        onPress={() => index !== undefined && onMoveCursor(index)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderButton('chevron-left', previous)}
      {children}
      {renderButton('chevron-right', next)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
