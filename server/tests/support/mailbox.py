"""An aiosmtpd handler that records messages and can delay or reject them."""

import asyncio
import email
import email.policy
import re

ACCEPTED_REPLY = "250 OK"
# Example: "123456"
CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


class Mailbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.sessions = []
        self.queued_replies = []
        self.reply_allowed = asyncio.Event()
        self.reply_allowed.set()

    async def handle_DATA(self, server, session, envelope):
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        self.recipients.extend(envelope.rcpt_tos)
        self.sessions.append(session)
        await self.reply_allowed.wait()
        return self.queued_replies.pop(0) if self.queued_replies else ACCEPTED_REPLY

    def reject_next_message(self, reply="451 Temporary failure"):
        self.queued_replies.append(reply)

    def get_last_code(self):
        return CODE_PATTERN.search(self.messages[-1].get_content())[0]
