import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Icon, Text, Touchable} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';
import {useTheme} from '@/providers/ThemeProvider';
import type {CameraHandle} from '@/services/camera';

import {FramingGuide} from './FramingGuide';

interface TorchSwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function TorchSwitch({isOn, onChange}: TorchSwitchProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-label={t('receiptCamera.torch')}
      aria-checked={isOn}
      className={`absolute right-6 h-12 w-12 items-center justify-center rounded-full ${isOn ? 'bg-on-inverse-amber' : 'bg-scrim/70'}`}
      onPress={() => onChange(!isOn)}>
      <Icon
        icon={isOn ? Flashlight : FlashlightOff}
        color={isOn ? 'scrim' : 'on-inverse'}
      />
    </Touchable>
  );
}

interface ViewfinderProps {
  isBusy: boolean;
  onCapture(camera: CameraHandle): Promise<void>;
  onUnavailable(): void;
}

/** The live camera with its guide, shutter and torch. The torch is off after each mount. */
export function Viewfinder({
  isBusy,
  onCapture,
  onUnavailable,
}: ViewfinderProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {camera, device} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean} | null>(
    null,
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canCapture = capabilities !== null && !isBusy;

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    device.playHaptic('selection');
    await onCapture(cameraRef.current);
  }

  return (
    <>
      <camera.View
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={setCapabilities}
        onUnavailable={onUnavailable}
      />
      <View className="mx-4 mt-3 self-center rounded-card bg-scrim/70 px-3 py-1.5">
        <Text
          variant="captionStrong"
          color="on-inverse"
          className="text-center">
          {t('receiptCamera.framingHint')}
        </Text>
      </View>
      <FramingGuide className="mx-8 my-3 flex-1" />
      <View className="mb-3 items-center justify-center">
        <Touchable
          aria-label={t('receiptCamera.takePhoto')}
          disabled={!canCapture}
          className="h-[72px] w-[72px] rounded-full border-[3px] border-on-inverse bg-scrim/70 p-1"
          onPress={capturePhoto}>
          <View className="flex-1 items-center justify-center rounded-full bg-on-inverse">
            {!canCapture && (
              <ActivityIndicator aria-hidden color={colors.scrim} />
            )}
          </View>
        </Touchable>
        {capabilities?.hasTorch && (
          <TorchSwitch isOn={isTorchOn} onChange={setIsTorchOn} />
        )}
      </View>
    </>
  );
}
