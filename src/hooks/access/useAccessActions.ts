import { useMemo } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { useAction } from '../useAction';
import { useRuntime } from '../useRuntime';

interface AccessActions {
  requestAccess(): void;
  /** Reads the access again, since the user can change it outside the app. */
  refreshAccess(): void;
  changeSelection(): void;
  openSettings(): void;
}

/** Each action updates `runtime.libraryAccess`, and reports its own failure in a toast. */
export function useAccessActions(): AccessActions {
  const { services, libraryAccess, librarySync } = useRuntime();
  const { t } = useLocale();
  const runAction = useAction();

  return useMemo(() => {
    const { photoLibrary } = services;
    const createAction = (action: () => Promise<void>) => () =>
      runAction(action, t('access.requestError'));

    async function readAccess(): Promise<void> {
      libraryAccess.setState(await photoLibrary.getAccess());
    }

    return {
      requestAccess: createAction(async () =>
        libraryAccess.setState(await photoLibrary.requestAccess()),
      ),
      refreshAccess: createAction(readAccess),
      // Android's picker can also grant full access, and raises no change event.
      changeSelection: createAction(async () => {
        await photoLibrary.presentLimitedPicker();
        await readAccess();
        await librarySync.requestSync();
      }),
      openSettings: createAction(() => services.openSystemSettings()),
    };
  }, [libraryAccess, librarySync, runAction, services, t]);
}
