import {CelebrationLayout} from '../../../components/CelebrationLayout';
import type {StreakMilestone} from '../../../domain/streakMilestones';
import type {MemberScreenProps} from '../../../navigation/types';
import {MilestoneTrack} from './MilestoneTrack';

interface Celebration {
  title: string;
  message: string;
}

const CELEBRATIONS: Record<StreakMilestone, Celebration> = {
  7: {
    title: 'A whole week of showing up',
    message:
      'Seven small looks at how money feels. This is how a habit begins.',
  },
  30: {
    title: 'A month, one day at a time',
    message: 'You made room for this on busy days and quiet ones alike.',
  },
  100: {
    title: 'A hundred days, all of them yours',
    message: 'Checking in was once something new. Now it’s part of your day.',
  },
  365: {
    title: 'Once around the sun',
    message:
      'You checked in every day for a year. Whatever comes next, that stays with you.',
  },
};

export function StreakCelebrationScreen({
  navigation,
  route,
}: MemberScreenProps<'StreakCelebration'>) {
  const {dayCount} = route.params;
  return (
    <CelebrationLayout
      {...CELEBRATIONS[dayCount]}
      overline={`${dayCount} day streak`}
      onContinue={navigation.goBack}>
      <MilestoneTrack dayCount={dayCount} />
    </CelebrationLayout>
  );
}
