class DeliveryError(Exception):
    """A failed send. The message is logged and shown to staff, so it holds no address or token."""

    def __init__(self, message: str, *, is_retryable: bool = True) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable


class UnregisteredDeviceError(DeliveryError):
    def __init__(self) -> None:
        super().__init__("Expo reported DeviceNotRegistered", is_retryable=False)
