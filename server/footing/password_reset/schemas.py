from footing.auth.passwords import NewPasswordField
from footing.verification_codes.schemas import CodeSubmissionSchema


class PasswordResetConfirmationSchema(CodeSubmissionSchema):
    password = NewPasswordField()
