"""One valid request per route, with the roles that may send it. `{name}` is a value from `create_records`."""

from dataclasses import dataclass
from enum import Enum, auto


class Scope(Enum):
    ALL = auto()
    ASSIGNED = auto()
    OWN = auto()


@dataclass(frozen=True)
class Route:
    request_line: str
    # A role without an entry is refused. None means that the route needs no token.
    scopes: dict[str, Scope] | None
    body: dict | None = None
    # For a list, which may refuse by omission: the text that shows that the record was returned.
    marker: str = ""
    has_upload: bool = False


ALL, ASSIGNED, OWN = Scope
ROLES = ("admin", "registrar", "incharge", "entry", "filler")

PUBLIC = None
SIGNED_IN = dict.fromkeys(ROLES, ALL)
ADMIN = {"admin": ALL}
ADMIN_OR_REGISTRAR = {"admin": ALL, "registrar": ALL}
READ_LOCATION = dict.fromkeys(ROLES, ASSIGNED) | ADMIN
CREATE_VEHICLE = {"registrar": ASSIGNED}
EDIT_VEHICLE = {"admin": ALL, "registrar": ASSIGNED}
READ_VEHICLE = {"admin": ALL, "registrar": ASSIGNED, "incharge": ASSIGNED}
# Staff scan a vehicle of any location, but only at a location that is assigned to them.
SCAN_VEHICLE = {"admin": ALL, "registrar": ASSIGNED, "entry": ASSIGNED, "filler": ASSIGNED}
REVIEW = {"incharge": ASSIGNED}
SUPERVISE = {"admin": ALL, "incharge": ASSIGNED}
DECIDE_ENTRY = {"entry": ASSIGNED}
LIST_OR_CLOSE_ENTRY = {"incharge": ASSIGNED, "entry": ASSIGNED, "filler": ASSIGNED}
FILL = {"filler": ASSIGNED}
READ_RECEIPT = {"admin": ALL, "incharge": ASSIGNED, "filler": OWN}

AT_LOCATION = "locationId={location_id}"
TODAY = "startDate={today}&endDate={today}"
VERSION = {"version": 1}
REASON = {"reason": "Wrong details"}
VEHICLE_BODY = {
    "tagCode": "VT:{unused_id}",
    "locationId": "{location_id}",
    "regNumber": "ABC-123",
    "ownerName": "Metro Cabs Ltd",
    "ownerPhone": "08000000117",
    "type": "car",
    "makeModel": "Toyota Corolla",
    "cylinderKg": "14",
}
GATE_ENTRY_BODY = {"vehicleId": "{vehicle_id}", "locationId": "{location_id}", "decision": "allowed"}
FILL_BODY = {
    "clientKey": "{unused_id}",
    "gateEntryId": "{gate_entry_id}",
    "armId": "{arm_id}",
    "quantityKg": "4",
    "paymentType": "cash",
    "expectedPricePerKgMinor": 50_000,
}
TOPUP_BODY = {"clientKey": "{unused_id}", "kind": "topup", "amountMinor": 100_000}
HANDOVER_BODY = {
    "locationId": "{location_id}",
    "fillerId": "{filler_id}",
    "countMarker": "{count_marker}",
    "expectedMinor": 525_000,
    "cashCountedMinor": 525_000,
}
REPRICING = {"replacement": {"quantityKg": "4", "paymentType": "cash", "pricePerKgMinor": 40_000}}

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("POST /auth/login", PUBLIC, {"email": "{email}", "password": "{password}"}),
    Route("POST /auth/code/request", PUBLIC, {"email": "{email}"}),
    Route("POST /auth/code/verify", PUBLIC, {"email": "{email}", "code": "{code}"}),
    Route("POST /auth/logout", SIGNED_IN),
    Route("GET /me", SIGNED_IN),
    Route("PUT /me/password", SIGNED_IN, {"newPassword": "{password}"}),
    # Users
    Route("GET /users", ADMIN),
    Route("POST /users", ADMIN, {"name": "Tunde Bakare", "email": "tunde@example.com", "role": "admin"}),
    Route("GET /users/{user_id}", ADMIN),
    Route("PATCH /users/{user_id}", ADMIN, {"role": "admin"}),
    Route("DELETE /users/{user_id}", ADMIN),
    Route("POST /users/{user_id}/disable", ADMIN),
    Route("POST /users/{user_id}/enable", ADMIN),
    Route("POST /users/{user_id}/invitation", ADMIN),
    Route("DELETE /users/{user_id}/sessions", ADMIN),
    # Locations and tags
    Route("GET /locations", READ_LOCATION, marker="{location_id}"),
    Route("POST /locations", ADMIN, {"code": "YAB", "name": "Yaba", "timeZone": "Africa/Lagos"}),
    Route("GET /locations/{location_id}", READ_LOCATION),
    Route("PATCH /locations/{location_id}", ADMIN, {"name": "Yaba"}),
    Route("GET /locations/{location_id}/prices", READ_LOCATION),
    Route("POST /locations/{location_id}/prices", ADMIN, {"pricePerKgMinor": 51_000}),
    Route("POST /prices/{future_price_id}/cancel", ADMIN),
    Route("POST /locations/{location_id}/dispensers", ADMIN, {"label": "North"}),
    Route("PATCH /dispensers/{dispenser_id}", ADMIN, {"label": "North"}),
    Route("POST /dispensers/{dispenser_id}/arms", ADMIN, {"label": "Arm B"}),
    Route("PATCH /arms/{arm_id}", ADMIN, {"active": False}),
    Route("GET /tag-batches", ADMIN),
    Route("POST /tag-batches", ADMIN, {"tagCount": 1}),
    Route("GET /tag-batches/{batch_id}", ADMIN),
    # Vehicles
    Route("GET /vehicles", READ_VEHICLE, marker="{vehicle_id}"),
    Route(f"GET /vehicles?{AT_LOCATION}", READ_VEHICLE),
    Route("GET /vehicles/counts", READ_VEHICLE, marker='"pending":1'),
    Route("GET /vehicles/reg-number-availability?regNumber=ABC-123", ADMIN_OR_REGISTRAR),
    Route("POST /vehicles", CREATE_VEHICLE, VEHICLE_BODY),
    Route("GET /vehicles/{vehicle_id}", READ_VEHICLE),
    Route("PATCH /vehicles/{vehicle_id}", EDIT_VEHICLE, VERSION | {"ownerName": "Lagoon Transit"}),
    Route("PATCH /vehicles/{vehicle_id}", ADMIN, VERSION | {"locationId": "{other_location_id}"}),
    Route("POST /vehicles/{pending_vehicle_id}/approve", REVIEW, VERSION),
    Route("POST /vehicles/{pending_vehicle_id}/reject", REVIEW, VERSION | REASON),
    Route("POST /vehicles/{rejected_vehicle_id}/resubmit", EDIT_VEHICLE, VERSION),
    Route("POST /vehicles/{vehicle_id}/suspend", ADMIN, VERSION | REASON),
    Route("POST /vehicles/{suspended_vehicle_id}/reinstate", ADMIN, VERSION),
    Route("PUT /vehicles/{vehicle_id}/tag", EDIT_VEHICLE, VERSION | {"tagCode": "VT:{unused_id}"}),
    Route("POST /vehicles/{vehicle_id}/photos", EDIT_VEHICLE, has_upload=True),
    Route("GET /vehicles/{vehicle_id}/photos/{photo_id}", SIGNED_IN),
    Route("DELETE /vehicles/{vehicle_id}/photos/{photo_id}", EDIT_VEHICLE),
    Route("GET /vehicles/{vehicle_id}/history", SUPERVISE),
    # Gate and fills
    Route("GET /scans/vehicle?scannedCode=VT:{foreign_tag_id}&locationId={location_id}", SCAN_VEHICLE),
    Route("POST /gate-entries", DECIDE_ENTRY, GATE_ENTRY_BODY),
    Route("GET /gate-entries", LIST_OR_CLOSE_ENTRY, marker="{gate_entry_id}"),
    Route(f"GET /gate-entries?{AT_LOCATION}", LIST_OR_CLOSE_ENTRY),
    Route("POST /gate-entries/{gate_entry_id}/close", LIST_OR_CLOSE_ENTRY),
    Route(f"GET /queue?{AT_LOCATION}", FILL),
    Route("GET /scans/arm?scannedCode=ARM:{arm_id}&locationId={location_id}", FILL),
    Route("POST /fills", FILL, FILL_BODY),
    Route("POST /fills/{fill_id}/void", SUPERVISE, REASON),
    Route("POST /fills/{fill_id}/void", ADMIN, REASON | REPRICING),
    # Receipts and cash
    Route("GET /receipts", READ_RECEIPT, marker="{receipt_no}"),
    Route(f"GET /receipts?{AT_LOCATION}", READ_RECEIPT, marker="{receipt_no}"),
    Route("GET /receipts?q={receipt_no}", READ_RECEIPT, marker="{receipt_no}"),
    Route(f"GET /receipts.csv?{TODAY}", READ_RECEIPT, marker="{receipt_no}"),
    Route("GET /receipts/{fill_id}", READ_RECEIPT),
    Route("GET /cash-handovers", READ_RECEIPT, marker="{handover_id}"),
    Route("GET /cash-handovers?fillerId={filler_id}", READ_RECEIPT, marker="{handover_id}"),
    Route("GET /cash-handovers/pending", READ_RECEIPT, marker="{filler_id}"),
    Route("GET /cash-handovers/pending?fillerId={filler_id}", READ_RECEIPT, marker="{filler_id}"),
    Route("GET /cash-handovers/{handover_id}", READ_RECEIPT),
    Route("POST /cash-handovers", SUPERVISE, HANDOVER_BODY),
    # Accounts
    Route("GET /accounts", ADMIN_OR_REGISTRAR),
    Route("GET /accounts", ADMIN, marker='"balanceMinor":{balance_minor}'),
    Route("POST /accounts", ADMIN, {"name": "Lagoon Transit", "kind": "advance"}),
    Route("GET /accounts/{account_id}", ADMIN),
    Route("PATCH /accounts/{account_id}", ADMIN, {"name": "Lagoon Transit"}),
    Route("GET /accounts/{account_id}/entries", ADMIN),
    Route("POST /accounts/{account_id}/entries", ADMIN, TOPUP_BODY),
    Route("GET /accounts/{account_id}/statement?" + TODAY, ADMIN),
    Route("GET /accounts/{account_id}/statement.csv?" + TODAY, ADMIN),
    # Reports
    Route(f"GET /reports/sales?{TODAY}", SUPERVISE, marker=":525000"),
    Route(f"GET /reports/sales?{TODAY}&{AT_LOCATION}", SUPERVISE),
    Route("GET /reports/attention", ADMIN),
    Route("GET /reports/setup", ADMIN),
    Route("GET /audit-log", ADMIN),
    Route(f"GET /activity?{AT_LOCATION}", SUPERVISE),
]
