import { useEffect, useState, type ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import { getUnseenNotes, isUpgrade, RELEASE_NOTES } from '@/domain/discover/releaseNotes';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import { useAppSettings } from '@/store/settingsStore';

import { ReleaseNoteView } from './ReleaseNoteView';

/** Opens on the first launch of a newer version. Mounted behind the permission gate. */
export function WhatsNewPopup(): ReactNode {
  const { t } = useLocale();
  const { appVersion } = useServices();
  const [previousVersion] = useState(() => useAppSettings.getState().lastSeenVersion);
  const [isOpen, setIsOpen] = useState(() => isUpgrade(appVersion, previousVersion));

  useEffect(() => {
    if (previousVersion === null || isUpgrade(appVersion, previousVersion)) {
      useAppSettings.setState({ lastSeenVersion: appVersion });
    }
  }, [appVersion, previousVersion]);

  if (previousVersion === null) return null;
  const closePopup = (): void => setIsOpen(false);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closePopup}
      title={t('discover.popupTitle')}
      footer={<Button title={t('discover.continue')} onPress={closePopup} />}
    >
      {getUnseenNotes(RELEASE_NOTES, previousVersion).map((note) => (
        <ReleaseNoteView key={note.version} note={note} />
      ))}
    </Sheet>
  );
}
