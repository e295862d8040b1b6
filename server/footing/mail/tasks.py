from celery import shared_task

from footing.integrations import get_integrations
from footing.integrations.mailer import MailMessage
from footing.task_queue import enqueue_after_commit


def send_mail_after_commit(message: MailMessage) -> None:
    enqueue_after_commit(send_mail, message.to, message.subject, message.body)


@shared_task(name="send_mail", autoretry_for=(OSError,), retry_backoff=10, max_retries=10)
def send_mail(recipient: str, subject: str, body: str) -> None:
    get_integrations().mailer.send_message(MailMessage(recipient, subject, body))
