import {Skeleton as ElementsSkeleton} from '@rneui/themed';
import type {DimensionValue} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A decorative loading placeholder. Its parent names what is loading. */
export function Skeleton({height, width = '100%'}: SkeletonProps) {
  const {tw} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ElementsSkeleton
      aria-hidden
      animation={isMotionReduced ? 'none' : 'pulse'}
      style={[tw`rounded-card`, {width, height}]}
      skeletonStyle={tw`bg-card/50`}
    />
  );
}
