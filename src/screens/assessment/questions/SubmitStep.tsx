import {Divider} from '@rneui/themed';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {RETAKE_INTERVAL_DAYS} from '../../../domain/assessments';
import {AssessmentHeading} from '../AssessmentHeading';

export const SUBMIT_STEP_TITLE = 'That’s every question answered';

export function SubmitStep() {
  const {tw} = useTheme();
  const {latestAssessment} = useMemberData();
  return (
    <View style={tw`grow justify-center gap-5 pb-3`}>
      <AssessmentHeading
        stage={latestAssessment?.stage ?? 1}
        title={SUBMIT_STEP_TITLE}
        message="Thank you for taking an honest look."
      />
      <Card variant="inset" style={tw`px-4 py-0`}>
        <ListRow icon="pencil-outline" title="Go back to change any answer" />
        <Divider />
        <ListRow
          icon="calendar-refresh-outline"
          title={`You can retake it in ${RETAKE_INTERVAL_DAYS} days`}
        />
      </Card>
    </View>
  );
}
