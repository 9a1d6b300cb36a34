from celery import shared_task
from django.core.mail import send_mail

DELETION_SUBJECT = "Your Samaan account has been deleted"
DELETION_MESSAGE = """\
Your Samaan account has been deleted, as you asked.

We have removed your login, name, e-mail address, photo, UPI ID and nutrition data. If you shared \
expenses with others, your past shares stay in their records under the name "Former member".

This is the last message you will get from us.
"""


class MailDeliveryError(Exception):
    """Replaces an SMTP error, whose message can contain the recipient's address."""


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=60, max_retries=8)
def send_deletion_confirmation(email: str) -> None:
    try:
        send_mail(DELETION_SUBJECT, DELETION_MESSAGE, from_email=None, recipient_list=[email])
    except (OSError, ValueError) as error:
        raise MailDeliveryError(f"send_mail raised {type(error).__name__}") from None


def enqueue_deletion_confirmation(email: str) -> None:
    # Celery logs argsrepr in place of the arguments. celery-types omits this option.
    send_deletion_confirmation.apply_async((email,), argsrepr="<redacted>")  # type: ignore[call-arg]
