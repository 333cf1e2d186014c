import {createContext, useContext} from 'react';

export const ContentCoveredContext = createContext(false);

/** True while the lock covers the app. System dialogs draw above the cover, so they must close. */
export function useIsContentCovered(): boolean {
  return useContext(ContentCoveredContext);
}
