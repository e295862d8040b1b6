import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TONES, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Colours the icon. `danger` also colours the title. */
  tone?: Tone;
  /** Puts the icon on a tile and emphasises the title. */
  hasIconTile?: boolean;
  /** Defaults to a chevron when the row can be pressed. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** A row of a list or of settings. Its parent supplies horizontal padding. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'primary',
  hasIconTile = false,
  onPress,
  isDisabled = false,
  trailing = onPress && !isDisabled && <Icon name="chevron-right" />,
  ...accessibilityProps
}: ListRowProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const iconTone = isDisabled ? 'neutral' : tone;
  const titleColor = tone === 'danger' ? 'danger' : 'text';

  const content = (
    <ListItem pad={12} containerStyle={tw`min-h-12 bg-transparent px-0 py-3`}>
      {icon && hasIconTile && <IconTile icon={icon} tone={iconTone} />}
      {icon && !hasIconTile && (
        <Icon name={icon} size={22} color={TONES[iconTone].foreground} />
      )}
      <View style={tw`flex-1 flex-row items-center gap-2`}>
        <View
          style={tw.style(
            'flex-1',
            !isLargeText && 'flex-row items-center gap-3',
          )}>
          <View style={tw`shrink grow gap-0.5`}>
            <Text
              variant={hasIconTile ? 'bodyStrong' : 'bodyMedium'}
              color={isDisabled ? 'textSecondary' : titleColor}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value ? (
            <Text variant="caption" color="textSecondary">
              {value}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </ListItem>
  );

  return onPress ? (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps}>{content}</View>
  );
}
