import {useNavigation} from '@react-navigation/native';
import {AccessibilityInfo} from 'react-native';
import {useMemberData} from '../../../context/MemberDataContext';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import type {CheckInValues} from '../../../domain/checkInEdits';
import {getLocalDate} from '../../../domain/dates';
import {isStreakMilestone} from '../../../domain/streakMilestones';
import {calculateStreaks} from '../../../domain/streaks';
import type {MemberNavigation} from '../../../navigation/types';

/**
 * Returns a function that checks in for the current date and celebrates a
 * milestone. If that date has a check-in, the note is appended to it.
 */
export function useCreateCheckIn(): (values: CheckInValues) => Promise<void> {
  const navigation = useNavigation<MemberNavigation>();
  const {clock, haptics, locale} = useServices();
  const {checkIns} = useMemberData();
  const enqueueMutation = useEnqueueMutation();

  return async ({mood, note}) => {
    const localDate = getLocalDate(clock.getTime(), locale.getTimezone());
    await enqueueMutation({type: 'checkIn.create', mood, note: note || null});

    const dates = [...checkIns.keys(), localDate];
    const dayCount = calculateStreaks(dates, localDate).currentStreak;
    if (!checkIns.has(localDate) && isStreakMilestone(dayCount)) {
      navigation.navigate('StreakCelebration', {dayCount});
    } else {
      haptics.playFeedback('light');
      AccessibilityInfo.announceForAccessibility(
        `Checked in. ${dayCount} day streak.`,
      );
    }
  };
}
