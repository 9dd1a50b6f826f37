"""Runs generated sequences of requests and compares the ledger with an independent model of the balances."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import accumulate
from uuid import uuid4

import hypothesis
from hypothesis import strategies as st

from fillgate.accounts.models import AccountEntry
from tests.support.factory import PRICE_PER_KG_MINOR

CREDIT_LIMIT_MINOR = 600_000
OPENING_BALANCES_MINOR = {"credit": 0, "advance": 600_000}
FILL_SIGNS = {"credit": 1, "advance": -1}


@dataclass(frozen=True)
class ManualEntry:
    account_kind: str
    kind: str
    amount_minor: int


@dataclass(frozen=True)
class Sale:
    payment_type: str
    quantity_grams: int

    @property
    def quantity_kg(self):
        return str(Decimal(self.quantity_grams) / 1000)

    @property
    def amount_minor(self):
        return self.quantity_grams * PRICE_PER_KG_MINOR // 1000


@dataclass(frozen=True)
class Void:
    fill_index: int
    replacement: Sale | None


ACCOUNT_KINDS = st.sampled_from(["credit", "advance"])
# The sampled quantities add up to exactly the available funds.
QUANTITIES_GRAMS = st.sampled_from([6000, 12_000]) | st.integers(1, 15_000)
SALES = st.builds(Sale, st.sampled_from(["credit", "advance", "cash"]), QUANTITIES_GRAMS)
OPERATIONS = st.one_of(
    SALES,
    st.builds(Void, st.integers(0, 5), st.none() | SALES),
    st.builds(ManualEntry, ACCOUNT_KINDS, st.just("topup"), st.integers(1, 600_000)),
    st.builds(ManualEntry, ACCOUNT_KINDS, st.just("adjustment"), st.integers(-600_000, 600_000).filter(bool)),
)


def apply_sale(balances, sale, *, direction=1):
    if sale is None or sale.payment_type == "cash":
        return balances
    kind = sale.payment_type
    return balances | {kind: balances[kind] + direction * FILL_SIGNS[kind] * sale.amount_minor}


def has_funds(balances, sale):
    if sale is None or sale.payment_type == "cash":
        return True
    funds_minor = {"credit": CREDIT_LIMIT_MINOR - balances["credit"], "advance": balances["advance"]}
    return sale.amount_minor <= funds_minor[sale.payment_type]


class LedgerScenario:
    """Each `run_*` method sends one request, asserts that the model predicts its outcome, and returns the response."""

    def __init__(self, factory, admin_client, filler_client, accounts):
        self.factory = factory
        self.admin_client = admin_client
        self.filler_client = filler_client
        self.accounts = accounts
        self.balances = dict(OPENING_BALANCES_MINOR)
        self.active_fills = []

    async def run_operation(self, operation):
        handlers = {ManualEntry: self.run_entry, Sale: self.run_sale, Void: self.run_void}
        return await handlers[type(operation)](operation)

    async def run_entry(self, entry):
        body = {"clientKey": str(uuid4()), "kind": entry.kind, "amountMinor": entry.amount_minor, "note": "Transfer"}
        response = await self.admin_client.post(f"/accounts/{self.accounts[entry.account_kind].id}/entries", json=body)
        assert response.status_code == 201
        sign = -FILL_SIGNS[entry.account_kind] if entry.kind == "topup" else 1
        self.balances[entry.account_kind] += sign * entry.amount_minor
        return response

    async def run_sale(self, sale):
        account_kind = "credit" if sale.payment_type == "cash" else sale.payment_type
        body = await self.factory.build_fill_request(
            account=self.accounts[account_kind], quantity_kg=sale.quantity_kg, payment_type=sale.payment_type
        )
        response = await self.filler_client.post("/fills", json=body)
        assert response.status_code == (201 if has_funds(self.balances, sale) else 409)
        if response.is_success:
            self.balances = apply_sale(self.balances, sale)
            self.active_fills.append((response.json()["id"], account_kind, sale))
        return response

    async def run_void(self, void):
        if not self.active_fills:
            await self.run_sale(Sale("cash", 1000))
        index = void.fill_index % len(self.active_fills)
        fill_id, account_kind, sale = self.active_fills[index]
        balances = apply_sale(self.balances, sale, direction=-1)
        body, is_valid = {"reason": "Mistyped"}, True
        if replacement := void.replacement:
            body["replacement"] = {"quantityKg": replacement.quantity_kg, "paymentType": replacement.payment_type}
            is_valid = replacement.payment_type in {"cash", account_kind} and has_funds(balances, replacement)

        response = await self.admin_client.post(f"/fills/{fill_id}/void", json=body)
        assert response.status_code == (200 if is_valid else 409)
        if is_valid:
            self.balances = apply_sale(balances, replacement)
            del self.active_fills[index]
            if replacement:
                self.active_fills.append((response.json()["replacementFill"]["id"], account_kind, replacement))
        return response


# Examples can share the function-scoped fixtures because each creates its own accounts.
@hypothesis.settings(
    derandomize=True,
    max_examples=15,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture],
)
@hypothesis.given(steps=st.lists(st.tuples(OPERATIONS, st.booleans()), min_size=6, max_size=12))
async def test_balances_equal_their_entries_and_fills_stay_within_funds(factory, admin_client, filler_client, steps):
    accounts = {
        "credit": await factory.create_account(kind="credit", credit_limit_minor=CREDIT_LIMIT_MINOR),
        "advance": await factory.create_account(kind="advance", balance_minor=OPENING_BALANCES_MINOR["advance"]),
    }
    scenario = LedgerScenario(factory, admin_client, filler_client, accounts)

    for operation, is_retried in steps:
        response = await scenario.run_operation(operation)
        if is_retried:
            # The request carries the token of the client that first sent it.
            retry_response = await admin_client.send(response.request)
            assert retry_response.status_code in {200, 409}

    for kind, account in accounts.items():
        entries = await factory.list_rows(AccountEntry, account_id=account.id)
        amounts_minor = [entry.amount_minor for entry in entries]
        assert (await factory.reload_row(account)).balance_minor == sum(amounts_minor) == scenario.balances[kind]
        assert [entry.balance_after_minor for entry in entries] == list(accumulate(amounts_minor))
