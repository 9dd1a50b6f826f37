"""Renders a mail as plain text with an HTML alternative."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from fillgate.access.models import Role, User
from fillgate.core.clock import get_current_time
from fillgate.core.settings import Settings
from fillgate.mail.models import MailKind

SUBJECTS = {
    MailKind.INVITATION: "You are invited to Fillgate",
    MailKind.SIGN_IN_CODE: "Your Fillgate sign-in code",
}
ROLE_NAMES = {
    Role.ADMIN: "Admin",
    Role.REGISTRAR: "Vehicle Registration User",
    Role.INCHARGE: "Location In-charge",
    Role.ENTRY: "Entry Boy",
    Role.FILLER: "Filler Boy",
}

templates = Environment(
    loader=PackageLoader("fillgate.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_message(settings: Settings, kind: MailKind, user: User, **template_values: object) -> EmailMessage:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage()
    message["Subject"] = SUBJECTS[kind]
    message["From"] = sender
    # The ASCII form of an internationalised domain needs no SMTPUTF8 support.
    message["To"] = validate_email(user.email, check_deliverability=False).ascii_email or user.email
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"

    values = {"subject": SUBJECTS[kind], "name": user.name, "email": user.email, "role_name": ROLE_NAMES[user.role]}
    text = templates.get_template(f"{kind}.txt").render(values, **template_values)
    html = templates.get_template(f"{kind}.html").render(values, **template_values)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
