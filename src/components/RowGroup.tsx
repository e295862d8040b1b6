import {Divider} from '@rneui/themed';
import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Card} from './Card';
import {Text} from './Text';

/** A card with a divider between its direct children, under an optional title. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  const {tw} = useTheme();
  const rows = Children.toArray(children);
  return (
    <View style={tw`gap-2`}>
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          style={tw`px-1 pt-1`}>
          {title}
        </Text>
      ) : null}
      <Card style={tw`py-0.5`}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}
