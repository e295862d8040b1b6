"""The fields and the context that every mutation type has."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from marshmallow import ValidationError, fields, validate

from footing.api.fields import TimezoneField
from footing.api.schemas import ApiSchema
from footing.dates import get_local_date
from footing.users.models import User

# Earlier than any phone's clock, and late enough that timezone conversion cannot overflow.
MIN_YEAR = 1900


def validate_year(value: date) -> None:
    if value.year < MIN_YEAR:
        raise ValidationError(f"The year must be {MIN_YEAR} or later.")


def create_type_field(mutation_type: str) -> fields.String:
    return fields.String(required=True, validate=validate.OneOf([mutation_type]))


class BaseMutationSchema(ApiSchema):
    id = fields.UUID(required=True)
    occurred_at = fields.AwareDateTime(required=True, validate=validate_year)
    timezone = TimezoneField(required=True)


@dataclass(frozen=True)
class MutationContext:
    """The first argument of every mutation handler. The row of `user` is locked."""

    user: User
    mutation_id: UUID
    # The device's time of the action, at most `received_at`.
    occurred_at: datetime
    timezone: str
    received_at: datetime
    # See `Installation.last_pulled_at`.
    last_pulled_at: datetime

    @property
    def local_date(self) -> date:
        return get_local_date(self.occurred_at, self.timezone)

    @property
    def unlock_check_time(self) -> datetime:
        """A device with a slow clock unlocks lessons by the server time of its last pull."""
        return max(self.occurred_at, self.last_pulled_at)
