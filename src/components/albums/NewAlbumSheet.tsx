import { useState, type ReactNode } from 'react';

import { ConfirmSheet, Sheet } from '@/components/ui';
import { useAlbumEdit } from '@/hooks/albums/useAlbumEdit';
import { useAlbumNavigation } from '@/hooks/albums/useAlbumNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';
import { createAlbum } from '@/services/albums/albumEdits';

import { NewAlbumForm } from './NewAlbumForm';

interface NewAlbumSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called when an album has been created, or is about to be from the chosen photos. */
  onCreate(): void;
}

/** Creates an empty album. A directory album cannot be empty, so there it leads to the photos. */
export function NewAlbumSheet({ isOpen, onClose, onCreate }: NewAlbumSheetProps): ReactNode {
  const { t } = useLocale();
  const runtime = useRuntime();
  const { choosePhotos } = useAlbumNavigation();
  const edit = useAlbumEdit();
  const [text, setText] = useState('');

  function closeSheet(): void {
    edit.clearFailure();
    onClose();
  }

  async function createEmptyAlbum(title: string): Promise<void> {
    await createAlbum(runtime, title, []);
    setText('');
    onClose();
    onCreate();
  }

  const sheetProps = { isOpen, onClose: closeSheet, title: t('albums.newAlbum') };
  if (runtime.services.photoLibrary.albumModel === 'directory') {
    return (
      <ConfirmSheet
        {...sheetProps}
        message={t('albums.choosePhotosFirst')}
        confirmTitle={t('albums.choosePhotos')}
        onConfirm={() => {
          onClose();
          onCreate();
          choosePhotos();
        }}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      <NewAlbumForm
        text={text}
        onChangeText={setText}
        submitTitle={t('albums.create')}
        onSubmit={(title) => edit.runEdit(() => createEmptyAlbum(title))}
        edit={edit}
      />
    </Sheet>
  );
}
