import type { ReactNode } from 'react';
import type { ViewfinderHandle } from '../../services/camera/camera';

import { atom, useAtom, useSetAtom } from 'jotai';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DARK_THEME, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePendingAction } from '../../ui/usePendingAction';
import { FullScreenFrame } from './FullScreenFrame';

/** Receives the captured file's URI, or none when the user closes the camera. */
type FinishCapture = (uris: string[]) => void;

const captureRequestAtom = atom<{ finish: FinishCapture } | null>(null);

/** Returns a function that opens the camera. Ask for camera access first. */
export function useCapturePhoto(): () => Promise<string[]> {
  const setRequest = useSetAtom(captureRequestAtom);
  return () => new Promise((finish) => setRequest({ finish }));
}

function CameraView({ onFinish }: { onFinish: FinishCapture }): ReactNode {
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = (): void => setHasFailed(true);
  const capture = usePendingAction(() =>
    viewfinderRef.current?.capturePhoto().then((uri) => onFinish([uri]), markFailed),
  );

  if (hasFailed) {
    return (
      <FullScreenFrame title="Camera" onClose={() => onFinish([])}>
        <EmptyState icon={CameraOff} title="The camera didn't respond" message="Another app may be using it.">
          <Button label="Retry" variant="secondary" onPress={() => setHasFailed(false)} />
        </EmptyState>
      </FullScreenFrame>
    );
  }

  const torchButton = (
    <IconButton
      label={isTorchOn ? 'Turn light off' : 'Turn light on'}
      icon={isTorchOn ? Flashlight : FlashlightOff}
      color={isTorchOn ? 'accentText' : 'text'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <FullScreenFrame title="Camera" action={torchButton} onClose={() => onFinish([])}>
      <Column fill>
        <Viewfinder ref={viewfinderRef} isTorchOn={isTorchOn} onError={markFailed} />
      </Column>
      <Column inset gap="lg" align="center" style={styles.controls}>
        <Text variant="secondary" color="textMuted" align="center">
          Fill the frame and tilt the piece away from glare.
        </Text>
        <Touchable aria-label="Take photo" disabled={capture.isPending} onPress={capture.run} style={styles.shutter}>
          <View style={styles.shutterCenter} />
        </Touchable>
      </Column>
    </FullScreenFrame>
  );
}

/** Shows the camera over every screen while a capture is requested. */
export function CameraHost(): ReactNode {
  const [request, setRequest] = useAtom(captureRequestAtom);

  function finishCapture(uris: string[]): void {
    setRequest(null);
    request?.finish(uris);
  }

  if (!request) return null;
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={() => finishCapture([])}>
      <CameraView onFinish={finishCapture} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.xl },
  shutter: { borderColor: DARK_THEME.colors.text, borderRadius: 38, borderWidth: 3, height: 76, padding: 4, width: 76 },
  shutterCenter: { backgroundColor: DARK_THEME.colors.text, borderRadius: 31, flex: 1 },
});
