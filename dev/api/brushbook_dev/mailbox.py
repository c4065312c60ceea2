"""The dev mailer. Mail is stored in a JSON Lines file, so that the server can list what the worker sent."""

import json
import re
from dataclasses import asdict, dataclass
from pathlib import Path

from brushbook.notifications.models import OutboundMail

LINK_PATTERN = re.compile(r"\b[a-z]+://\S+")


@dataclass(frozen=True)
class StoredMail:
    to: str
    sender_name: str
    reply_to: str | None
    subject: str
    text: str
    html: str
    attachments: list[str]
    links: list[str]


class FileMailer:
    def __init__(self, mailbox_path: Path) -> None:
        self._mailbox_path = mailbox_path
        mailbox_path.parent.mkdir(parents=True, exist_ok=True)
        mailbox_path.touch()

    def send_mail(self, mail: OutboundMail) -> None:
        stored_mail = StoredMail(
            to=mail.recipient,
            sender_name=mail.sender_name,
            reply_to=mail.reply_to,
            subject=mail.subject,
            text=mail.text,
            html=mail.html,
            attachments=[attachment.filename for attachment in mail.attachments],
            links=list(dict.fromkeys(LINK_PATTERN.findall(mail.text))),
        )
        with self._mailbox_path.open("a") as mailbox_file:
            mailbox_file.write(json.dumps(asdict(stored_mail)) + "\n")
        print(f"Mail to {stored_mail.to}: {stored_mail.subject}", *stored_mail.links, sep="\n  ", flush=True)

    def list_mail(self, recipient: str) -> list[StoredMail]:
        """Return the mail to `recipient`, or all mail if it is empty, newest first."""
        # The text after the last newline is empty, or a mail that the worker is still writing.
        *lines, _ = self._mailbox_path.read_text().split("\n")
        mails = [StoredMail(**json.loads(line)) for line in reversed(lines)]
        return [mail for mail in mails if not recipient or mail.to.casefold() == recipient.casefold()]
