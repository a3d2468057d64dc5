import type { ReactElement } from 'react';

import { fontScaleLimits } from '@/shared/theme';

import { BrandMark } from './BrandMark';
import { HeaderBar } from './HeaderBar';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { SettingsButton } from './SettingsButton';
import { Typography } from './Typography';
import { useIsWindowShort } from './use-window-size-class';

/** Shows the app's name. In a short window it shows `title` instead, in place of the TabTitle. */
export function TabHeader({ title }: { title: string }): ReactElement {
  const hasTitle = useIsWindowShort();

  return (
    <HeaderBar trailing={<SettingsButton />}>
      <BrandMark size={26} />
      <Typography role={hasTitle ? 'heading' : undefined} variant="brand" maxFontScale={fontScaleLimits.compact}>
        {hasTitle ? title : 'Bellows'}
      </Typography>
    </HeaderBar>
  );
}

/** The title at the top of a tab's scrolling content. */
export function TabTitle(props: PageTitleProps): ReactElement | null {
  return useIsWindowShort() ? null : <PageTitle {...props} />;
}
