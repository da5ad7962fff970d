from celery import shared_task

from kargha.orders import anonymization
from kargha.payments.errors import GatewayUnavailableError


@shared_task(name="orders.erase_payment_customers", throws=(GatewayUnavailableError,))
def erase_payment_customers() -> None:
    anonymization.erase_payment_customers()
