import {Text} from './Text';

export function AdviceDisclaimer() {
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      Footing is for learning and building habits. It is not financial,
      investment, tax or legal advice, and promises no results.
    </Text>
  );
}
