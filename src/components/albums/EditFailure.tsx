import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import type { AlbumEdit } from '@/hooks/albums/useAlbumEdit';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

export function EditFailure({ edit }: { edit: AlbumEdit }): ReactNode {
  const { t } = useLocale();
  const { albumModel } = useServices().photoLibrary;
  if (edit.status !== 'failed') return null;
  return (
    <Text role="alert" variant="label" color="$dangerText">
      {t(`albums.${albumModel}.failed`)}
    </Text>
  );
}
