import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Touchable, type TouchableProps } from '@/shared/ui/Touchable';

type PanelButtonProps = Omit<TouchableProps, 'children'> & { icon: IconName; label: string };

/** A small pill on the instrument panel, within a full-size touch target. */
export function PanelButton({ icon, label, style, ...touchableProps }: PanelButtonProps): ReactElement {
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View style={styles.pill}>
        <Icon name={icon} size={14} color={panelColors.text} />
        <FittedText variant="captionStrong" color={panelColors.text}>
          {label}
        </FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: panelColors.selected,
  },
});
