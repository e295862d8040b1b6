from datetime import datetime

from footing.accounts.credentials import replace_password
from footing.errors import ApiError, ErrorCode
from footing.verification_codes.models import CodePurpose
from footing.verification_codes.service import redeem_code


def reset_password(email: str, code: str, password: str, now: datetime) -> None:
    user = redeem_code(email, CodePurpose.PASSWORD_RESET, code, now)
    if user is None:
        message = "code is incorrect, expired, already used or over its attempt limit."
        raise ApiError(ErrorCode.INVALID_RESET_CODE, message)
    replace_password(user, password, current_session_id=None)
