import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { Button, Text, TextField } from '@/components/ui';
import { findTitleError, MAX_TITLE_LENGTH, normalizeTitle } from '@/domain/albums/albumTitle';
import type { AlbumEdit } from '@/hooks/albums/useAlbumEdit';
import { useAlbums } from '@/hooks/albums/useAlbums';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

import { EditFailure } from './EditFailure';

interface NewAlbumFormProps {
  /** Held by the caller, so that it outlives the sheet. */
  text: string;
  onChangeText(text: string): void;
  submitTitle: string;
  /** Receives a valid, normalised title. */
  onSubmit(title: string): void;
  edit: AlbumEdit;
  /** Shown beneath the submit button. */
  backButton?: ReactNode;
}

export function NewAlbumForm(props: NewAlbumFormProps): ReactNode {
  const { text, onChangeText, submitTitle, onSubmit, edit, backButton } = props;
  const { t } = useLocale();
  const { albumModel } = useServices().photoLibrary;
  const { albums = [] } = useAlbums();
  // Errors wait for a submission: a Chinese keyboard shows apostrophes while it composes a word.
  const [isSubmitted, setIsSubmitted] = useState(false);

  const title = normalizeTitle(text);
  const existingTitles = albums
    .filter(({ origin }) => origin === 'user')
    .map((album) => album.title);
  const error = findTitleError(title, albumModel, existingTitles);

  function submitForm(): void {
    setIsSubmitted(error !== null);
    if (error === null) onSubmit(title);
  }

  return (
    <>
      <YStack gap={6}>
        <Text variant="label" weight={600} color="$textSecondary">
          {t('albums.titleLabel')}
        </Text>
        <TextField
          autoFocus
          aria-label={t('albums.titleLabel')}
          placeholder={t('albums.titlePlaceholder')}
          value={text}
          isInvalid={isSubmitted && error !== null}
          onChangeText={onChangeText}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        {isSubmitted && error && (
          <Text role="alert" variant="label" color="$dangerText">
            {t(`albums.titleErrors.${error}`, { maxLength: MAX_TITLE_LENGTH })}
          </Text>
        )}
        <EditFailure edit={edit} />
      </YStack>
      {albumModel === 'directory' && (
        <Text variant="label" color="$textSecondary">
          {t('albums.moveNotice')}
        </Text>
      )}
      <YStack gap="$xs" paddingTop="$xs">
        <Button title={submitTitle} isLoading={edit.status === 'running'} onPress={submitForm} />
        {backButton}
      </YStack>
    </>
  );
}
