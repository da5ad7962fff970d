"""What the server uses outside its own process, apart from PostgreSQL and Redis."""

from concurrent.futures import Executor
from dataclasses import dataclass

from kargha.core.settings import Settings
from kargha.media.store import MediaStore
from kargha.notifications.push_client import ExpoPushClient, PushClient
from kargha.payments.gateway import PaymentGateway
from kargha.payments.service import create_payment_gateway

# Image work is CPU-bound, and each running job holds a decoded image in memory.
IMAGE_THREAD_COUNT = 2


@dataclass(frozen=True)
class Services:
    """Each field is stored in `app.extensions` under its name; its package has the accessor."""

    media_store: MediaStore
    push_client: PushClient
    payment_gateway: PaymentGateway


def create_services(settings: Settings, image_executor: Executor) -> Services:
    return Services(
        media_store=MediaStore(settings.media_directory, image_executor),
        payment_gateway=create_payment_gateway(settings),
        push_client=ExpoPushClient(
            settings.expo_push_url, settings.expo_access_token.get_secret_value()
        ),
    )
