import pytest

from dev.mocks.faults import Fault, FaultMode, MockService
from kargha.notifications.content import EmailAction, EmailContent
from kargha.notifications.errors import DeliveryError
from kargha.notifications.mail import send_email

RECIPIENT = "shopper@example.com"
CONTENT = EmailContent(
    subject="Order K-10007 has shipped",
    heading="On its way",
    paragraphs=["<b>Amer & Co</b>"],
    details=[("Size", "8′ × 10′")],
    action=EmailAction(label="Track it", url="https://example.com/track?a=1&b=2"),
)


def test_text_part_holds_all_of_the_content(app, mocks):
    send_email(RECIPIENT, CONTENT)

    [message] = mocks.inbox.list_messages(RECIPIENT)
    assert [line for line in message.body.splitlines() if line] == [
        "On its way",
        "<b>Amer & Co</b>",
        "Size: 8′ × 10′",
        "Track it: https://example.com/track?a=1&b=2",
        "Kargha, hand-knotted in India",
    ]


def test_html_part_shows_markup_as_text(app, mocks):
    send_email(RECIPIENT, CONTENT)

    assert "&lt;b&gt;Amer &amp; Co&lt;/b&gt;" in mocks.inbox.list_messages(RECIPIENT)[0].html


def test_line_break_in_the_subject_becomes_a_space(app, mocks):
    send_email(RECIPIENT, CONTENT.model_copy(update={"subject": "Order\r\nshipped"}))

    assert mocks.inbox.list_messages(RECIPIENT)[0].subject == "Order shipped"


def test_stalled_server_times_out(app, mocks, override_settings):
    override_settings(smtp_timeout_seconds=0.3)
    mocks.faults.inject(MockService.SMTP, Fault(mode=FaultMode.TIMEOUT, delay_seconds=60))

    with pytest.raises(DeliveryError, match="SMTPServerDisconnected"):
        send_email(RECIPIENT, CONTENT)
