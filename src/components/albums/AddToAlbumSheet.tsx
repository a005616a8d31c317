import { useState, type ReactNode } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import type { Album } from '@/domain/albums/album';
import { useAlbumEdit } from '@/hooks/albums/useAlbumEdit';
import { useCanAccessAlbums } from '@/hooks/albums/useAlbums';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { useLocale } from '@/i18n/LocaleProvider';
import { addToAlbum, createAlbum } from '@/services/albums/albumEdits';

import { AlbumPicker } from './AlbumPicker';
import { FullAccessRequiredState } from './AlbumStates';
import { EditFailure } from './EditFailure';
import { NewAlbumForm } from './NewAlbumForm';

interface AddToAlbumSheetProps {
  assetIds: readonly string[];
  isOpen: boolean;
  /** Leaves out the list of existing albums. */
  isCreateOnly?: boolean;
  onClose(): void;
  /** Called after the assets have been added. */
  onAdded?(): void;
}

type Step = { name: 'pick' } | { name: 'create' } | { name: 'confirmMove'; album: Album };

/** Every step shares one sheet, because iOS cannot present a modal while another is closing. */
export function AddToAlbumSheet(props: AddToAlbumSheetProps): ReactNode {
  const { assetIds, isOpen, isCreateOnly = false, onClose, onAdded } = props;
  const { t } = useLocale();
  const runtime = useRuntime();
  const showToast = useToast();
  const canAccessAlbums = useCanAccessAlbums();
  const edit = useAlbumEdit();
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const [text, setText] = useState('');
  const { albumModel } = runtime.services.photoLibrary;
  const isRunning = edit.status === 'running';

  function showStep(nextStep: Step): void {
    if (isRunning) return;
    edit.clearFailure();
    setStep(nextStep);
  }

  function closeSheet(): void {
    if (isRunning) return;
    showStep({ name: 'pick' });
    onClose();
  }

  function reportAdded(title: string, count: number): void {
    setStep({ name: 'pick' });
    setText('');
    onClose();
    onAdded?.();
    showToast(t(`albums.${albumModel}.added`, { title, count }), { icon: 'albums-outline' });
  }

  function addAssets(album: Album): void {
    edit.runEdit(async () => reportAdded(album.title, await addToAlbum(runtime, album, assetIds)));
  }

  function createWithAssets(title: string): void {
    edit.runEdit(async () => {
      await createAlbum(runtime, title, assetIds);
      reportAdded(title, assetIds.length);
    });
  }

  const count = assetIds.length;
  const sheetProps = {
    isOpen,
    onClose: closeSheet,
    title: t(`albums.${albumModel}.sheetTitle`, { count }),
  };
  const backButton = (
    <Button
      variant="plain"
      title={t('common.back')}
      isDisabled={isRunning}
      onPress={() => showStep({ name: 'pick' })}
    />
  );

  if (!canAccessAlbums) {
    return (
      <Sheet {...sheetProps}>
        <FullAccessRequiredState />
      </Sheet>
    );
  }
  if (isCreateOnly || step.name === 'create') {
    return (
      <Sheet {...sheetProps} title={t('albums.newAlbum')}>
        <NewAlbumForm
          text={text}
          onChangeText={setText}
          submitTitle={t(`albums.${albumModel}.create`)}
          onSubmit={createWithAssets}
          edit={edit}
          backButton={!isCreateOnly && backButton}
        />
      </Sheet>
    );
  }
  if (step.name === 'confirmMove') {
    return (
      <Sheet
        {...sheetProps}
        title={t('albums.confirmMove', { title: step.album.title })}
        footer={
          <>
            <Button
              title={t('albums.move', { count })}
              isLoading={isRunning}
              onPress={() => addAssets(step.album)}
            />
            {backButton}
          </>
        }
      >
        <Text color="$textSecondary">{t('albums.moveNotice')}</Text>
        <EditFailure edit={edit} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isScrollDisabled>
      <AlbumPicker
        assetIds={assetIds}
        edit={edit}
        onPick={(album) =>
          albumModel === 'directory' ? showStep({ name: 'confirmMove', album }) : addAssets(album)
        }
        onCreate={() => showStep({ name: 'create' })}
      />
    </Sheet>
  );
}
