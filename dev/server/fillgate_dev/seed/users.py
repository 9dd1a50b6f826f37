"""The test logins and the rest of the staff. Everyone who has signed in has the password of the test logins."""

import json

from fillgate.access.models import Role, User, UserLocation, UserStatus
from fillgate.audit.models import AuditAction
from fillgate.mail.models import DeliveryState, MailKind, OutboxMail
from fillgate_dev.paths import LOGINS_PATH
from fillgate_dev.seed.dataset import SETUP_DAYS_AGO, Dataset
from fillgate_dev.seed.stations import Station

LOGINS = json.loads(LOGINS_PATH.read_bytes())
LOGIN_PASSWORD: str = LOGINS["password"]
LOGIN_EMAILS: dict[str, str] = LOGINS["emails"]

WORKING_STAFF = (
    ("Ngozi Eze", LOGIN_EMAILS[Role.REGISTRAR], Role.REGISTRAR, ["IKJ"]),
    ("Babatunde Lawal", LOGIN_EMAILS[Role.INCHARGE], Role.INCHARGE, ["IKJ", "LEK"]),
    ("Musa Danjuma", LOGIN_EMAILS[Role.ENTRY], Role.ENTRY, ["IKJ"]),
    ("Chinedu Obi", LOGIN_EMAILS[Role.FILLER], Role.FILLER, ["IKJ"]),
    ("Segun Akinola", "segun.akinola@example.com", Role.FILLER, ["IKJ"]),
    ("Halima Bello", "halima.bello@example.com", Role.REGISTRAR, ["LEK", "IBD"]),
    ("Ifeanyi Nwosu", "ifeanyi.nwosu@example.com", Role.ENTRY, ["LEK"]),
    ("Blessing Etim", "blessing.etim@example.com", Role.FILLER, ["LEK"]),
    (
        "Oluwadamilare Chukwuemeka Abdulrahman Ogunlade-Fashakin Snr.",
        "oluwadamilare.chukwuemeka.ogunlade-fashakin@example.com",
        Role.FILLER,
        ["LEK"],
    ),
    ("Funmilayo Ajayi", "funmilayo.ajayi@example.com", Role.INCHARGE, ["IBD"]),
    ("Kayode Oyelaran", "kayode.oyelaran@example.com", Role.ENTRY, ["IBD"]),
    ("Yusuf Adeleke", "yusuf.adeleke@example.com", Role.FILLER, ["IBD"]),
)


def add_admin(dataset: Dataset, password_hash: str) -> User:
    return dataset.add_row(
        User(
            name="Amaka Okafor",
            email=LOGIN_EMAILS[Role.ADMIN],
            role=Role.ADMIN,
            password_hash=password_hash,
            created_at=dataset.get_time(SETUP_DAYS_AGO, 8),
            last_sign_in_at=dataset.get_time(1, 8.2),
        )
    )


def add_staff(dataset: Dataset, admin: User, stations: dict[str, Station]) -> None:
    def add_user(name: str, email: str, role: Role, codes: list[str], days_ago: int = SETUP_DAYS_AGO) -> User:
        at = dataset.get_time(days_ago, dataset.random.uniform(11, 13))
        user = dataset.add_row(User(name=name, email=email, role=role, created_at=at))
        for code in codes:
            dataset.add_row(UserLocation(user_id=user.id, location_id=stations[code].location.id))
        dataset.add_audit_row(AuditAction.USER_CREATED, admin, at, user.id, name)
        return user

    for name, email, role, codes in WORKING_STAFF:
        user = add_user(name, email, role, codes)
        user.password_hash = admin.password_hash
        user.last_sign_in_at = dataset.get_time(dataset.random.randint(1, 6), dataset.random.uniform(5, 8))
        for code in codes:
            stations[code].staff.append(user)

    # A user who never signed in is shown as invited.
    invited_user = add_user("Temitope Salami", "temitope.salami@example.com", Role.FILLER, ["LEK"], days_ago=1)
    dataset.add_row(
        OutboxMail(
            user_id=invited_user.id,
            kind=MailKind.INVITATION,
            state=DeliveryState.SENT,
            next_attempt_at=None,
            sent_at=invited_user.created_at,
            created_at=invited_user.created_at,
        )
    )

    disabled_user = add_user("Emeka Uche", "emeka.uche@example.com", Role.FILLER, ["IKJ"])
    disabled_user.password_hash = admin.password_hash
    disabled_user.last_sign_in_at = dataset.get_time(40, 6)
    disabled_user.status = UserStatus.DISABLED
    dataset.add_audit_row(
        AuditAction.USER_DISABLED, admin, dataset.get_time(32, 17), disabled_user.id, disabled_user.name
    )
