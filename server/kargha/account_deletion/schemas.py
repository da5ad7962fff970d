from datetime import datetime

from kargha.core.schemas import Schema


class DeletionSummary(Schema):
    grace_period_days: int
    undelivered_order_count: int


class ScheduledDeletion(Schema):
    deletion_scheduled_at: datetime
    undelivered_order_count: int
