from celery import shared_task
from sqlalchemy import delete

from footing.database import db
from footing.integrations import get_current_time, get_integrations
from footing.mail.messages import create_deletion_code_message, create_reset_code_message
from footing.verification_codes.models import CodePurpose, VerificationCode
from footing.verification_codes.service import issue_code

MESSAGE_FACTORIES = {
    CodePurpose.PASSWORD_RESET: create_reset_code_message,
    CodePurpose.ACCOUNT_DELETION: create_deletion_code_message,
}


@shared_task(name="send_code", autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_code(email: str, purpose_name: str) -> None:
    """E-mail a new code to `email` if it has an account.

    The lookup happens in the task, so a request takes the same time for an unknown address and the
    code never passes through the broker.
    """
    purpose = CodePurpose(purpose_name)
    if code := issue_code(email, purpose, get_current_time()):
        db.session.commit()
        get_integrations().mailer.send_message(MESSAGE_FACTORIES[purpose](email, code))


@shared_task(name="delete_expired_codes")
def delete_expired_codes() -> None:
    db.session.execute(
        delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time())
    )
