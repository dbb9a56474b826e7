"""An e-mail sender that prints each code instead of delivering it."""

from collections import deque

from app.auth.sign_in_email import SignInEmail

MAX_RETAINED_EMAILS = 1000


class ConsoleEmailSender:
    def __init__(self) -> None:
        self._emails: deque[SignInEmail] = deque(maxlen=MAX_RETAINED_EMAILS)

    async def send_email(self, email: SignInEmail) -> None:
        self._emails.appendleft(email)
        print(f"Sign-in code for {email.recipient}: {email.code}", flush=True)

    def close(self) -> None:
        self._emails.clear()

    def find_last_email(self, recipient: str | None) -> SignInEmail | None:
        """Return the newest e-mail to `recipient`, or to anyone when `recipient` is None."""
        return next((email for email in self._emails if recipient in (None, email.recipient)), None)
