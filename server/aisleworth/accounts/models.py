from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.engine import Base


class AccountDeletionRecord(Base):
    """Records that a user deleted their account, so that their phones can erase its data.

    A missing user is no such proof: restoring a backup also removes the users created since.
    """

    __tablename__ = "account_deletions"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
