import type { ReactNode } from 'react';

import { DelayedSpinner } from './DelayedSpinner';
import { Notice } from './Notice';

type ListPlaceholderProps = {
  status: 'loading' | 'ready' | 'failed';
  failureMessage: string;
  onRetry: () => void;
  /** The empty state, shown only once the list is known to be empty. */
  children: ReactNode;
};

/** What a stored list shows while it has no rows. */
export function ListPlaceholder({ status, failureMessage, onRetry, children }: ListPlaceholderProps): ReactNode {
  if (status === 'loading') return <DelayedSpinner />;
  if (status === 'ready') return children;
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={failureMessage}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
