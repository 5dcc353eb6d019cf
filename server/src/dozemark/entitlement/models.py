from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dozemark.auth.models import User
from dozemark.database import Base


class EntitlementRecord(Base):
    """A user's latest Premium period. The row outlives it, which ends trial eligibility."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    plan: Mapped[str]
    expires_at: Mapped[datetime]
