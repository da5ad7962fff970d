"""What a notification says, independent of how it is delivered."""

from pydantic import BaseModel, Field


class EmailAction(BaseModel):
    label: str
    url: str


class EmailContent(BaseModel):
    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    details: list[tuple[str, str]] = Field(default_factory=list, description="Label and value.")
    action: EmailAction | None = None
    footnote: str | None = None


class OrderNotification(BaseModel):
    order_id: int
    status: str
    title: str
    body: str
    email: EmailContent | None = None

    @property
    def event_data(self) -> dict[str, str]:
        """The data of the push and of the socket event."""
        return {"orderId": str(self.order_id), "status": self.status}
