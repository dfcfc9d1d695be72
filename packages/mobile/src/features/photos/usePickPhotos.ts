import type { PromptOption } from '../../ui/prompts';

import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Keyboard, Linking } from 'react-native';

import { useServices } from '../../services/services';
import { usePrompts } from '../../ui/prompts';
import { showErrorToast, showToast } from '../../ui/toast';
import { useSession } from '../auth/session';
import { useCapturePhoto } from './CameraHost';
import { createLocalPhoto } from './localPhoto';

type PhotoSource = 'camera' | 'library';

const SOURCE_OPTIONS: PromptOption<PhotoSource>[] = [
  { value: 'camera', label: 'Take a photo', icon: CameraIcon },
  { value: 'library', label: 'Choose from library', icon: Images },
];

const DENIAL_TEXTS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, allow Fineweight to use the camera in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose a photo, allow Fineweight to see your photos in Settings.',
  },
};

/**
 * Returns a function that asks for up to `maxCount` photos from the camera or the library, and resolves to their
 * `local:` URIs. It resolves to none when the user cancels or denies access.
 */
export function usePickPhotos(): (maxCount: number) => Promise<string[]> {
  const services = useServices();
  const { uid } = useSession();
  const { chooseOption, confirmAction } = usePrompts();
  const capturePhoto = useCapturePhoto();

  async function takePhoto(): Promise<string[] | 'denied'> {
    const access = await services.camera.requestAccess();
    if (access === 'denied') return 'denied';
    if (access === 'granted') return capturePhoto();
    showToast("This device's camera isn't available. Choose a photo from your library.", { type: 'info' });
    return [];
  }

  async function offerSettings(source: PhotoSource): Promise<void> {
    const isConfirmed = await confirmAction({
      ...DENIAL_TEXTS[source],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return async (maxCount) => {
    Keyboard.dismiss();
    const source = (await chooseOption('Add a photo', SOURCE_OPTIONS))?.value;
    if (!source) return [];
    const sourceUris = await (source === 'camera' ? takePhoto() : services.photoLibrary.pickPhotos(maxCount));
    if (sourceUris === 'denied') {
      await offerSettings(source);
      return [];
    }

    // One at a time, because a decoded 48-megapixel photo takes about 200 MB. An unreadable file is skipped.
    const localUris: string[] = [];
    for (const sourceUri of sourceUris) {
      await createLocalPhoto(services, uid, sourceUri).then((uri) => localUris.push(uri), showErrorToast);
    }
    return localUris;
  };
}
