import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {hasErrorCode} from '../../../services/api/ApiError';
import {getErrorMessage} from '../../../utils/errorMessages';

function SubmitErrorMessage({error}: {error: Error}) {
  if (hasErrorCode(error, 'unreachable', 'invalid_response')) {
    return (
      <InlineMessage
        variant="info"
        icon="cloud-off-outline"
        message="Your report needs a connection. Your answers are saved on this phone, so try again when you’re online."
      />
    );
  }
  if (hasErrorCode(error, 'validation_failed')) {
    return (
      <InlineMessage
        variant="info"
        message="We’ve just updated the questions. Your answers are saved, so you can try again."
      />
    );
  }
  return <InlineMessage message={getErrorMessage(error)} />;
}

interface SubmitFooterProps {
  error: Error | null;
  isSubmitting: boolean;
  onSubmit(): void;
}

export function SubmitFooter({
  error,
  isSubmitting,
  onSubmit,
}: SubmitFooterProps) {
  return (
    <>
      {error && <SubmitErrorMessage error={error} />}
      <Button
        title="See my report"
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
