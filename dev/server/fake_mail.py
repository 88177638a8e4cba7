from collections import deque

from aisleworth.core.mail import Mail

MAX_STORED_MAIL_COUNT = 50


class FakeMailSender:
    """Keeps mail in memory, newest first, for the /dev page."""

    def __init__(self) -> None:
        self.sent_mail: deque[Mail] = deque(maxlen=MAX_STORED_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mail.appendleft(mail)
