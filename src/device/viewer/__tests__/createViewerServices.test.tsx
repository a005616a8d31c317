import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { createViewerServices } from '../createViewerServices';

const mockStartPlayback = jest.fn();
const mockGetVideoUri = jest.fn<Promise<string | null>, []>();
const mockDeletedUris: string[] = [];

jest.mock('expo-video', () => ({}));
jest.mock('expo-media-library', () => ({
  Asset: class {
    getUri = async (): Promise<string> => 'file:///DCIM/IMG_1.HEIC';
    getLivePhotoVideoUri = mockGetVideoUri;
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeletedUris.push(uri) })),
}));
jest.mock('expo-live-photo', () => {
  const react = jest.requireActual('react');
  return {
    LivePhotoView({ ref, ...props }: { ref: unknown }) {
      react.useImperativeHandle(ref, () => ({ startPlayback: mockStartPlayback }));
      return react.createElement('View', { testID: 'live-photo-view', ...props });
    },
  };
});

const { LivePhotoPlayer, TextSelectionLayer } = createViewerServices();

describe('TextSelectionLayer', () => {
  const layer = (
    <TextSelectionLayer
      imageUri="ph://1"
      size={{ width: 400, height: 200 }}
      textBlocks={[{ text: 'EXIT', box: { x: 0.25, y: 0.5, width: 0.5, height: 0.1 } }]}
    />
  );

  if (Platform.OS === 'ios') {
    it('enables Live Text before the image loads', () => {
      render(layer);

      expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
        source: { uri: 'ph://1' },
        enableLiveTextInteraction: true,
      });
    });
  } else {
    it('makes each block selectable', () => {
      render(layer);

      expect(screen.getByText('EXIT')).toHaveProp('selectable', true);
    });

    it('stretches the text to the size of its box', () => {
      render(layer);

      fireEvent(screen.getByText('EXIT'), 'layout', { nativeEvent: { layout: { width: 50 } } });

      expect(screen.getByText('EXIT')).toHaveStyle({ lineHeight: 20, transform: [{ scaleX: 4 }] });
    });
  }
});

describe('LivePhotoPlayer', () => {
  const onError = jest.fn();
  const player = <LivePhotoPlayer assetId="ph://1" onEnd={jest.fn()} onError={onError} />;

  beforeEach(() => {
    jest.clearAllMocks();
    mockGetVideoUri.mockResolvedValue('file:///tmp/paired.MOV');
  });

  afterEach(async () => {
    await screen.unmountAsync();
    mockDeletedUris.length = 0;
  });

  it('starts playback when the photo and its video have loaded', async () => {
    render(player);

    fireEvent(await screen.findByTestId('live-photo-view'), 'loadComplete');

    expect(mockStartPlayback).toHaveBeenCalledWith('full');
  });

  it('removes only the temporary video when it unmounts', async () => {
    render(player);
    await screen.findByTestId('live-photo-view');

    await screen.rerenderAsync(<></>);

    expect(mockDeletedUris).toEqual(['file:///tmp/paired.MOV']);
  });

  it('removes a video whose export finishes after it unmounts', async () => {
    let finishExport: (uri: string) => void = jest.fn();
    mockGetVideoUri.mockReturnValue(new Promise((resolve) => (finishExport = resolve)));
    render(player);
    await screen.rerenderAsync(<></>);

    await act(async () => finishExport('file:///tmp/late.MOV'));

    expect(mockDeletedUris).toEqual(['file:///tmp/late.MOV']);
  });

  it('reports an error when the asset has no paired video', async () => {
    mockGetVideoUri.mockResolvedValue(null);

    render(player);
    await act(async () => undefined);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
