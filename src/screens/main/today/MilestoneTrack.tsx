import {Fragment} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {STREAK_MILESTONES} from '../../../domain/streakMilestones';

/** A decorative row of the streak milestones, filled up to `dayCount`. */
export function MilestoneTrack({dayCount}: {dayCount: number}) {
  const {tw} = useTheme();
  return (
    <View aria-hidden style={tw`grow flex-row items-center justify-center`}>
      {STREAK_MILESTONES.map((milestone, index) => {
        const isReached = milestone <= dayCount;
        return (
          <Fragment key={milestone}>
            {index > 0 && (
              <View
                style={tw`h-0.5 w-6 bg-${isReached ? 'highlight' : 'border'}`}
              />
            )}
            <View
              style={tw.style(
                'size-11 items-center justify-center rounded-full',
                isReached ? 'bg-highlight' : 'border-2 border-border',
              )}>
              <Text
                variant="action"
                color={isReached ? 'hero' : 'textSecondary'}
                allowFontScaling={false}>
                {milestone}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
