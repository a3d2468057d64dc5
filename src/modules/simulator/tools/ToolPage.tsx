import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';
import type { ButtonAction } from '@/shared/ui/Button';
import { FittedText } from '@/shared/ui/FittedText';
import { IconButton } from '@/shared/ui/IconButton';
import { InlineAction } from '@/shared/ui/InlineAction';

import { useSession } from '../session/SessionProvider';

type ToolPageProps = {
  title: string;
  titleDetail?: string;
  subtitle?: ReactNode;
  action: ButtonAction | null;
  children: ReactNode;
};

/** A page of the Tools card, with a way back to its menu. */
export function ToolPage({ title, titleDetail, subtitle, action, children }: ToolPageProps): ReactElement {
  const session = useSession();

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="All tools"
          variant="plain"
          onPress={() => session.setToolsPage('menu')}
        />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <FittedText role="heading" variant="detailStrong">
              {title}
            </FittedText>
            {titleDetail ? (
              <FittedText variant="caption" color={colors.textSecondary}>
                {titleDetail}
              </FittedText>
            ) : null}
          </View>
          {subtitle}
        </View>
        {action && <InlineAction {...action} />}
      </View>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
