from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosette.database import Base, GeneratedId, OwnerId, Timestamp

DEFAULT_CURRENCY = "USD"


class User(Base):
    __tablename__ = "users"

    id: Mapped[GeneratedId]
    display_currency: Mapped[str] = mapped_column(default=DEFAULT_CURRENCY)
    recovery_email: Mapped[str | None] = mapped_column(unique=True)
    has_used_trial: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]


class DeviceCredential(Base):
    """`auth_subject` is the SHA-256 digest of the secret that one device keeps."""

    __tablename__ = "device_credentials"

    auth_subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    created_at: Mapped[Timestamp]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Session(Base):
    """A bearer token is valid while its row exists."""

    __tablename__ = "sessions"

    id: Mapped[GeneratedId]
    auth_subject: Mapped[str] = mapped_column(
        ForeignKey(DeviceCredential.auth_subject, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Timestamp]

    credential: Mapped[DeviceCredential] = relationship(lazy="joined", innerjoin=True)


class RecoveryChallenge(Base):
    """A user's pending proof of owning `email`. Its code is derived from `id`, not stored."""

    __tablename__ = "recovery_challenges"

    id: Mapped[GeneratedId]
    user_id: Mapped[OwnerId]
    email: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]
