import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontFamilies, fontScaleLimits, textStyles } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { IconRow } from '@/shared/ui/IconRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import { ChoicePicker, type ChoiceRowProps } from './ChoicePicker';

/** The iOS picker is a tall wheel, so the row shows the value and opens the wheel in a sheet. */
export function ChoiceRow<Value extends string>({
  choices,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueLabel = choices.find((choice) => choice.value === value)?.label;

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${row.title}, ${valueLabel}`}
        accessibilityHint={row.description}
        onPress={() => setIsSheetOpen(true)}
      >
        <IconRow {...row}>
          <Typography variant="detailStrong" color={colors.accent} maxFontScale={fontScaleLimits.compact}>
            {valueLabel}
          </Typography>
          <Icon name="unfold-more-horizontal" size={18} />
        </IconRow>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={row.title}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <ChoicePicker
          label={row.title}
          choices={choices}
          value={value}
          onChange={onChange}
          itemStyle={styles.wheelItem}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  wheelItem: { height: 160, color: colors.text, fontFamily: fontFamilies.medium, fontSize: textStyles.brand.fontSize },
});
