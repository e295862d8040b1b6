"""The text of each e-mail. No subject mentions money, because an inbox preview is not private."""

from flask import current_app

from footing.integrations.mailer import MailMessage


def create_reset_code_message(recipient: str, code: str) -> MailMessage:
    return _create_message(
        recipient,
        "Your Footing password reset code",
        f"Enter this code in the app to choose a new password: {code}",
        "It works once, for 10 minutes. If you did not ask for it, you can ignore this e-mail and"
        " your password stays the same.",
    )


def create_deletion_code_message(recipient: str, code: str) -> MailMessage:
    return _create_message(
        recipient,
        "Your code to delete your Footing account",
        f"Enter this code on the deletion page to delete your account for good: {code}",
        "It works once, for 10 minutes. If you did not ask for it, you can ignore this e-mail and"
        " your account stays as it is.",
    )


def create_password_changed_message(recipient: str) -> MailMessage:
    return _create_message(
        recipient,
        "Your Footing password has changed",
        "Your account has a new password, and your other devices have been signed out.",
        "If this was not you, reset your password from the sign-in screen in the app.",
    )


def create_email_changed_message(recipient: str, new_email: str) -> MailMessage:
    return _create_message(
        recipient,
        "Your Footing e-mail address has changed",
        f"Your account now uses {new_email}, so this is our last e-mail to this address.",
        "If this was not you, please write to us straight away.",
    )


def create_account_deleted_message(recipient: str) -> MailMessage:
    return _create_message(
        recipient,
        "Your Footing account is deleted",
        "You are signed out everywhere, and all of your data will be removed within 30 days.",
        "This does not cancel a subscription. If you have one, cancel it in the App Store or"
        " Google Play.",
        "Thank you for spending time with Footing.",
    )


def _create_message(recipient: str, subject: str, *paragraphs: str) -> MailMessage:
    signature = f"Footing\n{current_app.config['SUPPORT_EMAIL']}"
    return MailMessage(recipient, subject, "\n\n".join([*paragraphs, signature]))
