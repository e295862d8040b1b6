import {View} from 'react-native';
import {AdviceDisclaimer} from '../../../components/AdviceDisclaimer';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {StackScreen} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberScreenProps} from '../../../navigation/types';

const SUPPORT_OPTIONS: {icon: IconName; title: string; text: string}[] = [
  {
    icon: 'forum-outline',
    title: 'A free debt adviser',
    text: 'Many countries have a charity or public service that goes through it with you in confidence. Look for “free debt advice” on your government’s website. You shouldn’t have to pay up front.',
  },
  {
    icon: 'email-open-outline',
    title: 'The people you owe',
    text: 'Lenders, landlords and utility companies can often pause or spread payments. “I’m finding it hard to pay. What are my options?” is enough to begin.',
  },
  {
    icon: 'account-heart-outline',
    title: 'A doctor, or someone you trust',
    text: 'If worry is affecting your sleep or mood, or someone else controls your money, tell one person. You don’t have to share any numbers.',
  },
];

export function SupportScreen({navigation}: MemberScreenProps<'Support'>) {
  const {tw} = useTheme();
  return (
    <StackScreen
      surface="background"
      onBack={navigation.goBack}
      title="If money feels like too much"
      subtitle="Some things need a person more than an app. Free help exists, and it’s never too early or too late to ask.">
      <Card variant="hero" style={tw`mt-1 gap-1.5`}>
        <Text variant="subheading" color="onHero">
          If you don’t feel safe
        </Text>
        <Text color="onHeroSecondary">
          If you’re thinking of harming yourself, call your local emergency
          number or a crisis line now. You matter more than any debt.
        </Text>
      </Card>
      {SUPPORT_OPTIONS.map(({icon, title, text}) => (
        <Card key={title} style={tw`gap-2.5`}>
          <View style={tw`flex-row items-center gap-3`}>
            <IconTile icon={icon} />
            <Text role="heading" variant="headline" style={tw`flex-1`}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
      <View style={tw`px-2 pt-2`}>
        <AdviceDisclaimer />
      </View>
    </StackScreen>
  );
}
