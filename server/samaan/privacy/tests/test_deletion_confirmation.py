import logging
import traceback
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from samaan.accounts.models import User
from samaan.privacy.tasks import MailDeliveryError, send_deletion_confirmation

# The confirmation is enqueued after the commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_deletion_sends_one_confirmation(owner, owner_client, mailoutbox):
    owner_client.delete("/me")

    assert [message.to for message in mailoutbox] == [[owner.user.email]]


def test_refused_deletion_sends_no_confirmation(owner_client, member, mailoutbox):
    owner_client.delete("/me")

    assert mailoutbox == []


def test_address_is_not_logged(owner, owner_client, caplog):
    caplog.set_level(logging.INFO)

    owner_client.delete("/me")

    assert "send_deletion_confirmation" in caplog.text
    assert owner.user.email not in caplog.text


def test_delivery_error_omits_the_address(monkeypatch):
    email = "meera@example.com"
    smtp_error = SMTPRecipientsRefused({email: (450, b"Mailbox busy")})
    monkeypatch.setattr("samaan.privacy.tasks.send_mail", Mock(side_effect=smtp_error))

    with pytest.raises(MailDeliveryError) as error_info:
        send_deletion_confirmation(email)

    assert email not in "".join(traceback.format_exception(error_info.value))


def test_broker_outage_does_not_fail_the_deletion(owner_client, monkeypatch):
    monkeypatch.setattr(
        send_deletion_confirmation, "apply_async", Mock(side_effect=OperationalError)
    )

    response = owner_client.delete("/me")

    assert (response.status_code, User.objects.count()) == (204, 0)
