import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {findMood, MOODS} from '../../../components/moods';
import {ProgressRing} from '../../../components/ProgressRing';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {DAYS_PER_WEEK} from '../../../domain/dates';
import type {WeeklyReview} from '../../../domain/weeklyReview';
import type {MemberNavigation} from '../../../navigation/types';
import {CheckInReviewRow} from './CheckInReviewRow';
import {HabitReviewRow} from './HabitReviewRow';
import {ReviewRow} from './ReviewRow';
import {WeekStepper, type WeekStepperProps} from './WeekStepper';

const [LOWEST_MOOD] = MOODS;

interface WeeklyReviewCardProps extends WeekStepperProps {
  review: WeeklyReview;
}

export function WeeklyReviewCard({
  review,
  ...stepperProps
}: WeeklyReviewCardProps) {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const isLargeText = useIsLargeText();
  const {checkInCount, lessonCount} = review;
  const mood = findMood(review.usualMood);

  return (
    <Card style={tw`gap-2`}>
      <View
        style={tw.style(
          'mb-1 items-start gap-2',
          !isLargeText && 'flex-row justify-between',
        )}>
        <View style={tw`max-w-full shrink`}>
          <Text variant="heading">Weekly review</Text>
          <WeekStepper {...stepperProps} />
        </View>
        <ProgressRing
          progress={checkInCount / DAYS_PER_WEEK}
          text={`${checkInCount}/${DAYS_PER_WEEK}`}
          label={`Checked in on ${checkInCount} of ${DAYS_PER_WEEK} days`}
        />
      </View>
      <CheckInReviewRow review={review} />
      <HabitReviewRow review={review} />
      <ReviewRow
        icon="book-open-page-variant-outline"
        label="Lessons finished"
        value={String(lessonCount)}
      />
      {mood && (
        <ReviewRow
          icon={mood.icon}
          label="Money mostly felt"
          value={mood.label}
        />
      )}
      {mood === LOWEST_MOOD && (
        <Button
          title="If money feels like too much"
          icon="hand-heart-outline"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Support')}
          style={tw`-mb-2`}
        />
      )}
    </Card>
  );
}
