from dataclasses import dataclass, field

from footing.integrations.mailer import MailMessage


@dataclass
class FakeMailer:
    """Records each message and prints it to the console."""

    messages: list[MailMessage] = field(default_factory=list)

    def send_message(self, message: MailMessage) -> None:
        self.messages.append(message)
        print(f"\nTo: {message.to}\nSubject: {message.subject}\n\n{message.body}\n", flush=True)

    def find_messages(self, recipient: str) -> list[MailMessage]:
        """Return the messages sent to `recipient`, oldest first."""
        return [message for message in self.messages if message.to.lower() == recipient.lower()]
