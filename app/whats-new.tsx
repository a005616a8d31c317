import type { ReactNode } from 'react';

import { ReleaseNoteView } from '@/components/discover/ReleaseNoteView';
import { Card, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { RELEASE_NOTES } from '@/domain/discover/releaseNotes';
import { useLocale } from '@/i18n/LocaleProvider';

export default function WhatsNewScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenHeader title={t('discover.whatsNew')} />
      <ScreenScrollView>
        {RELEASE_NOTES.map((note) => (
          <Card key={note.version}>
            <ReleaseNoteView note={note} />
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
