import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp, setAppState } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';
import { openViewer } from '@test/steps/viewerSteps';

describe('a video', () => {
  beforeEach(async () => {
    const assets = [
      buildAsset({ id: 'video', mediaType: 'video', duration: 60 }),
      buildAsset({ id: 'oldest', capturedAt: parseLocalTime('2026-04-01T10:00') }),
    ];
    await renderApp(createTestServices({ assets }));
    await openViewer('video');
    await screen.findByTestId('video-surface');
  });

  it('starts muted', () => {
    expect(screen.getByTestId('video-surface').props).toMatchObject({
      isPlaying: true,
      isMuted: true,
    });
  });

  it('pauses on Pause', async () => {
    await pressButton('Pause');

    expect(screen.getByTestId('video-surface')).toHaveProp('isPlaying', false);
  });

  it('plays sound on Unmute', async () => {
    await pressButton('Unmute');

    expect(screen.getByTestId('video-surface')).toHaveProp('isMuted', false);
  });

  it('seeks a tenth forward with a screen reader', () => {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByTestId('video-surface')).toHaveProp('seconds', 6);
  });

  it('pauses in the background', async () => {
    await setAppState('background');

    expect(screen.getByTestId('video-surface')).toHaveProp('isPlaying', false);
  });

  it('releases its player when another asset opens', () => {
    fireEvent.press(screen.getByTestId('filmstrip-oldest'));

    expect(screen.queryByTestId('video-surface', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the placeholder when playback fails', () => {
    fireEvent(screen.getByTestId('video-surface'), 'error');

    expect(screen.getByText('This can’t be shown')).toBeOnTheScreen();
  });
});
