import type { CameraAccess, CameraServices } from '@/platform/CameraServices';

import type { DevContext } from '../../DevContext';
import { browserCaptureFiles } from './browserCaptureFiles';
import { ScenePreview } from './ScenePreview';

const ACCESS_KEY = 'dev.cameraAccess';

/** The `scene` URL parameter holds the labels of the photo to show, or `missing`, `slow` or `busy`. */
export function createDevCameraServices(context: DevContext): CameraServices {
  const sceneName = new URLSearchParams(location.search).get('scene') ?? 'people,sunset_sunrise';

  async function getAccess(): Promise<CameraAccess> {
    if (context.settings.getState().failures.includes('cameraPermission')) return 'denied';
    return localStorage.getItem(ACCESS_KEY) ? 'granted' : 'undetermined';
  }

  return {
    camera: {
      Preview: (props) => <ScenePreview context={context} sceneName={sceneName} {...props} />,
      listLenses: async () => (sceneName === 'missing' ? [] : ['back', 'front']),
      getAccess,
      async requestAccess() {
        const access = await context.showSystemDialog<CameraAccess>({
          title: '“Keeplight” would like to access the camera',
          buttons: [
            { label: 'Allow', answer: 'granted' },
            { label: 'Don’t Allow', answer: 'denied' },
          ],
        });
        // Like Android after a first refusal, it asks again on the next visit.
        if (access === 'granted') localStorage.setItem(ACCESS_KEY, access);
        return access;
      },
    },
    captureFiles: browserCaptureFiles,
  };
}
