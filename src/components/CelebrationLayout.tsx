import {useEffect, type PropsWithChildren} from 'react';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {Button} from './Button';
import {LandscapeScreen} from './LandscapeScreen';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';
import {useIsShortWindow} from './useIsShortWindow';

interface CelebrationLayoutProps extends PropsWithChildren {
  /** Names the milestone, above the title. */
  overline: string;
  title: string;
  message: string;
  stoneCount?: number;
  continueLabel?: string;
  onContinue(): void;
}

/** A full-screen milestone. Announces itself and plays the success haptic. */
export function CelebrationLayout({
  overline,
  title,
  message,
  stoneCount,
  continueLabel = 'Continue',
  onContinue,
  children,
}: CelebrationLayoutProps) {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(`${overline}. ${title}`);
  useEffect(() => {
    haptics.playFeedback('success');
  }, [haptics]);

  return (
    <LandscapeScreen
      stoneCount={stoneCount}
      heightRatio={isShortWindow ? 0.44 : 0.5}
      footer={<Button title={continueLabel} onPress={onContinue} />}>
      <Text
        variant="label"
        color="success"
        align="center"
        style={!isShortWindow && tw`mt-4`}>
        {overline}
      </Text>
      <Text variant="title" align="center" style={tw`px-3`}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </LandscapeScreen>
  );
}
