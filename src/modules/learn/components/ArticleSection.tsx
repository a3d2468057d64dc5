import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TopicItem, TopicSection } from '@/content/topics';
import { space, toneColors } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';

import { preventNumberBreaks } from '../prevent-number-breaks';
import { DiagramFigure } from './DiagramFigure';
import { ItemList } from './ItemList';
import { TitledSection } from './TitledSection';

export function ArticleSection({ section }: { section: TopicSection }): ReactElement {
  if (section.type === 'warning')
    return <Notice tone="warning" title={section.heading} message={preventNumberBreaks(section.text)} />;

  return (
    <TitledSection title={section.heading}>
      <SectionContent section={section} />
    </TitledSection>
  );
}

function SectionContent({ section }: { section: Exclude<TopicSection, { type: 'warning' }> }): ReactElement {
  switch (section.type) {
    case 'text':
      return (
        <>
          {section.formula !== undefined && (
            <Card variant="tinted" style={styles.formula}>
              <Typography variant="detailStrong" color={toneColors.accent.text} align="center">
                {section.formula}
              </Typography>
            </Card>
          )}
          {section.paragraphs.map((paragraph) => (
            <Typography key={paragraph}>{preventNumberBreaks(paragraph)}</Typography>
          ))}
        </>
      );
    case 'list':
      return <ItemList items={section.items} marker="bullet" />;
    case 'steps':
      return <ItemList items={section.items} marker="step" />;
    case 'table':
      return <ItemTable items={section.items} />;
    case 'diagram':
      return <DiagramFigure diagram={section.diagram} />;
  }
}

function ItemTable({ items }: { items: readonly TopicItem[] }): ReactElement {
  const hasColumns = !useIsTextLarge();

  return (
    <RowGroup>
      {items.map(({ term, text }) => (
        <View key={term} accessible style={[styles.row, hasColumns && styles.columns]}>
          <Typography variant="detailStrong" style={hasColumns && styles.termCell}>
            {term}
          </Typography>
          <Typography variant="detail" style={hasColumns && styles.textCell}>
            {preventNumberBreaks(text)}
          </Typography>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  formula: { paddingVertical: space.md },
  row: { paddingVertical: space.md },
  columns: { flexDirection: 'row', gap: space.md },
  termCell: { flex: 2 },
  textCell: { flex: 3 },
});
