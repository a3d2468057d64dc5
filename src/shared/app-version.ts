import { createContext, use } from 'react';

export const AppVersionContext = createContext<string | null>(null);

export function useAppVersion(): string {
  const appVersion = use(AppVersionContext);
  if (!appVersion) throw new Error('useAppVersion requires an AppVersionContext ancestor with a non-empty value');
  return appVersion;
}
