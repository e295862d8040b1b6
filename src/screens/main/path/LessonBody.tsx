import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {MAX_FONT_SCALE, TYPE_SCALE} from '../../../theme/tokens';
import type {LessonBlock} from '../../../types/api';

function BulletList({text}: {text: string}) {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  const lineHeight =
    TYPE_SCALE.lesson.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const items = text
    .split('\n')
    .map(item => item.trim())
    .filter(Boolean);

  return (
    <View role="list" style={tw`gap-2.5`}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={tw`flex-row gap-3`}>
          <View style={[tw`justify-center`, {height: lineHeight}]}>
            <View style={tw`h-1.75 w-2.5 rounded-full bg-highlight`} />
          </View>
          <Text variant="lesson" style={tw`flex-1`}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Block({type, text}: LessonBlock) {
  const {tw} = useTheme();
  switch (type) {
    case 'heading':
      return (
        <Text variant="heading" style={tw`-mb-1 mt-2`}>
          {text}
        </Text>
      );
    case 'list':
      return <BulletList text={text} />;
    case 'para':
      return <Text variant="lesson">{text}</Text>;
  }
}

function Blocks({blocks}: {blocks: LessonBlock[]}) {
  return blocks.map((block, index) => <Block key={index} {...block} />);
}

/** Memoized, because the reader renders again as it scrolls. */
export const LessonBody = memo(Blocks);
