import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MARGIN_CLASSES, Screen} from './Screen';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {StackHeader, type StackHeaderProps} from './StackHeader';
import {Text} from './Text';

interface StackScreenProps extends StackHeaderProps, ScreenBodyProps {
  title?: string;
  subtitle?: string;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A pushed screen: an optional top bar, a scrolling body and a pinned footer. */
export function StackScreen({
  surface = 'card',
  onBack,
  headerCenter,
  headerRight,
  title,
  subtitle,
  contentStyle,
  children,
  ...bodyProps
}: StackScreenProps) {
  const {tw} = useTheme();
  const hasHeader = Boolean(onBack || headerCenter || headerRight);
  const gapClass = surface === 'card' ? 'gap-4' : 'gap-3';

  return (
    <Screen surface={surface}>
      {hasHeader && (
        <StackHeader
          surface={surface}
          onBack={onBack}
          headerCenter={headerCenter}
          headerRight={headerRight}
        />
      )}
      <ScreenBody surface={surface} {...bodyProps}>
        <View
          style={[
            tw`content-column grow pb-4 pt-3 ${gapClass} ${MARGIN_CLASSES[surface]}`,
            contentStyle,
          ]}>
          {title ? (
            <View style={tw`gap-1.5`}>
              <Text variant="title">{title}</Text>
              {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
            </View>
          ) : null}
          {children}
        </View>
      </ScreenBody>
    </Screen>
  );
}
