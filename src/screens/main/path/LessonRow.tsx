import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import type {LessonStatus} from '../../../domain/path';
import type {MemberNavigation} from '../../../navigation/types';

const MARKERS = {
  finished: {icon: 'check-bold', color: 'success', background: 'successTint'},
  open: {
    icon: 'book-open-page-variant',
    color: 'onPrimary',
    background: 'primary',
  },
  locked: {
    icon: 'lock-outline',
    color: 'textSecondary',
    background: 'background',
  },
} as const;

interface TimelineMarkerProps {
  status: LessonStatus;
  isNext: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function TimelineMarker({
  status,
  isNext,
  isFirst,
  isLast,
}: TimelineMarkerProps) {
  const {tw} = useTheme();
  const {icon, color, background} = MARKERS[status];
  return (
    <View style={tw`-ml-1 items-center self-stretch`}>
      <View style={tw.style('w-0.5 grow', !isFirst && 'bg-border')} />
      <View style={tw.style('rounded-full p-1', isNext && 'bg-primaryTint')}>
        <View
          style={tw`size-9 items-center justify-center rounded-full bg-${background}`}>
          <Icon name={icon} size={18} color={color} />
        </View>
      </View>
      <View style={tw.style('w-0.5 grow', !isLast && 'bg-border')} />
    </View>
  );
}

interface LessonRowProps extends TimelineMarkerProps {
  lessonId: string;
  title: string;
  caption: string;
}

function Row({lessonId, title, caption, ...markerProps}: LessonRowProps) {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const {status, isNext} = markerProps;
  const isLocked = status === 'locked';

  return (
    <Touchable
      aria-label={`${title}. ${caption}`}
      disabled={isLocked}
      onPress={() => navigation.navigate('Lesson', {lessonId})}
      style={tw`flex-row items-center gap-2`}>
      <TimelineMarker {...markerProps} />
      <View style={tw`flex-1 py-2.5`}>
        <Text
          variant={isLocked ? 'bodyMedium' : 'bodyStrong'}
          color={isLocked ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        <Text
          variant={isNext ? 'label' : 'caption'}
          color={isNext ? 'primary' : 'textSecondary'}>
          {caption}
        </Text>
      </View>
      {!isLocked && <Icon name="chevron-right" />}
    </Touchable>
  );
}

/** Takes primitive props, because the path's objects are rebuilt each minute. */
export const LessonRow = memo(Row);
