import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {useTheme} from '@/providers/ThemeProvider';

import {Entrance} from './Entrance';
import {Icon} from './Icon';
import {ModalLayer} from './ModalLayer';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import type {Progress} from './useProgress';

interface StepRowProps {
  label: string;
  isActive: boolean;
  isComplete: boolean;
}

function StepRow({label, isActive, isComplete}: StepRowProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      {isActive ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon
          icon={isComplete ? CircleCheck : Circle}
          color={isComplete ? 'primary' : 'outline'}
        />
      )}
      <Text
        variant={isActive ? 'bodyStrong' : 'body'}
        color={isActive ? 'text' : 'muted'}
        className="flex-1">
        {label}
      </Text>
    </View>
  );
}

interface ProgressDialogProps {
  progress: Progress;
}

export function ProgressDialog({progress}: ProgressDialogProps): ReactNode {
  const {t} = useTranslation();
  const {title, stepLabels, stepIndex, percentage} = progress;

  return (
    <ModalLayer
      label={title}
      onDismiss={() => undefined}
      className="justify-center px-7">
      <Entrance offsetY={12}>
        <View className="gap-3 rounded-summary border border-border bg-surface p-5">
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <Text variant="bodyStrong" color="primary">{`${percentage}%`}</Text>
          </View>
          <ProgressBar label={title} ratio={percentage / 100} />
          <View className="gap-3 py-2">
            {stepLabels.map((label, index) => (
              <StepRow
                key={label}
                label={label}
                isActive={index === stepIndex}
                isComplete={index < stepIndex}
              />
            ))}
          </View>
          <Text variant="label" color="muted">
            {t('common.keepOpen')}
          </Text>
        </View>
      </Entrance>
    </ModalLayer>
  );
}
