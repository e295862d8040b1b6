from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Deliver a plain-text message, or raise OSError."""
