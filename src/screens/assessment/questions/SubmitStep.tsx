import {Divider} from '@rneui/themed';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../context/ThemeContext';
import {RETAKE_INTERVAL_DAYS} from '../../../domain/assessments';
import {AssessmentHeading} from '../AssessmentHeading';

export const SUBMIT_STEP_TITLE = 'That’s every question answered';

export function SubmitStep() {
  const {tw} = useTheme();
  return (
    <View style={tw`grow justify-center gap-5 pb-3`}>
      <AssessmentHeading
        illustration={<IconTile icon="check" tone="success" size="large" />}
        title={SUBMIT_STEP_TITLE}
        message="Thank you for taking an honest look."
      />
      <Card variant="inset" style={tw`px-4 py-0`}>
        <ListRow icon="pencil-outline" title="You can still go back to edit" />
        <Divider />
        <ListRow
          icon="calendar-refresh-outline"
          title={`You can retake it in ${RETAKE_INTERVAL_DAYS} days`}
        />
      </Card>
    </View>
  );
}
