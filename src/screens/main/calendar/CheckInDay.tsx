import {memo} from 'react';
import {View} from 'react-native';
import {DayButton} from '../../../components/calendar/DayButton';
import {findMood} from '../../../components/moods';
import {useTheme} from '../../../context/ThemeContext';
import type {LocalDate} from '../../../domain/dates';
import type {CheckIn} from '../../../types/api';

interface CheckInDayProps {
  date: LocalDate;
  checkIn: CheckIn | undefined;
  isToday: boolean;
  isDisabled: boolean;
  hasLeftBand: boolean;
  hasRightBand: boolean;
  onPress(date: LocalDate): void;
}

function describeCheckIn({mood, note}: CheckIn): string {
  const moodLabel = findMood(mood)?.label.toLowerCase();
  return ['checked in', moodLabel && `felt ${moodLabel}`, note && 'with a note']
    .filter(Boolean)
    .join(', ');
}

/** A day without a check-in is a plain number, on screen and when spoken. */
export const CheckInDay = memo(
  ({checkIn, hasLeftBand, hasRightBand, ...dayProps}: CheckInDayProps) => {
    const {tw} = useTheme();
    return (
      <DayButton
        {...dayProps}
        description={checkIn && describeCheckIn(checkIn)}
        isFilled={checkIn !== undefined}
        hasDot={Boolean(checkIn?.note)}>
        {(hasLeftBand || hasRightBand) && (
          <View
            style={tw.style(
              'absolute h-9 bg-primaryTint',
              hasLeftBand ? 'left-0' : 'left-1/2',
              hasRightBand ? 'right-0' : 'right-1/2',
            )}
          />
        )}
      </DayButton>
    );
  },
);
