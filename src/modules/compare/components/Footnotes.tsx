import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import type { Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import { listFootnotes } from '../summary/notes';

export function Footnotes({ outcomes }: { outcomes: Pair<Outcome> }): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <View style={styles.footnotes}>
      {listFootnotes(outcomes, co2Unit).map((footnote) => (
        <Typography
          key={footnote}
          variant="caption"
          color={colors.textSecondary}
          maxFontScale={fontScaleLimits.compact}
        >
          {footnote}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
