import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {findMood} from '../../../components/moods';
import {ProgressRing} from '../../../components/ProgressRing';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {DAYS_PER_WEEK} from '../../../domain/dates';
import type {WeeklyReview} from '../../../domain/weeklyReview';
import {formatCount} from '../../../utils/formatters';
import {HabitReviewRow} from './HabitReviewRow';
import {ReviewRow} from './ReviewRow';
import {WeekStepper, type WeekStepperProps} from './WeekStepper';

function PartialWeekNote({review}: {review: WeeklyReview}) {
  const {formatWeekday} = useFormatters();
  const {midweekJoinDate, remainingDayCount} = review;
  const sentences = [
    midweekJoinDate && `You joined on ${formatWeekday(midweekJoinDate)}.`,
    remainingDayCount > 0 && `${formatCount(remainingDayCount, 'day')} to go.`,
  ].filter(Boolean);

  return sentences.length > 0 ? (
    <Text variant="caption" color="textSecondary">
      {sentences.join(' ')}
    </Text>
  ) : null;
}

interface WeeklyReviewCardProps extends WeekStepperProps {
  review: WeeklyReview;
}

export function WeeklyReviewCard({
  review,
  ...stepperProps
}: WeeklyReviewCardProps) {
  const {tw} = useTheme();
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
      <ReviewRow
        icon="calendar-check-outline"
        label="Days checked in"
        value={`${checkInCount} of ${DAYS_PER_WEEK}`}>
        <PartialWeekNote review={review} />
      </ReviewRow>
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
    </Card>
  );
}
