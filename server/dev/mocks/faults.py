"""Failures that a test or a developer injects into a mock service."""

from enum import StrEnum
from threading import Lock

from flask import Blueprint, abort, request
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class MockService(StrEnum):
    SMTP = "smtp"
    PUSH = "push"
    SHOPIFY = "shopify"


class FaultMode(StrEnum):
    TIMEOUT = "timeout"
    THROTTLE = "throttle"
    ERROR = "error"


class Fault(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)

    mode: FaultMode
    count: int | None = Field(default=1, ge=1, description="Requests to fail; None is unlimited.")
    delay_seconds: float = Field(default=15, ge=0, le=120, description="Stall of a timeout fault.")


class FaultRegistry:
    def __init__(self) -> None:
        self._faults: dict[MockService, Fault] = {}
        self._lock = Lock()

    def inject(self, service: MockService, fault: Fault) -> None:
        with self._lock:
            self._faults[service] = fault.model_copy()

    def consume(self, service: MockService) -> Fault | None:
        """Return the fault that applies to the current request and decrement its count."""
        with self._lock:
            fault = self._faults.get(service)
            if fault is not None and fault.count is not None:
                fault.count -= 1
                if fault.count == 0:
                    del self._faults[service]
            return fault

    def clear(self) -> None:
        with self._lock:
            self._faults.clear()


def create_faults_blueprint(faults: FaultRegistry) -> Blueprint:
    blueprint = Blueprint("faults", __name__)

    @blueprint.put("/faults/<service>")
    def inject_fault(service: str) -> tuple[str, int]:
        try:
            faults.inject(MockService(service), Fault.model_validate(request.get_json()))
        except ValueError as error:
            abort(400, str(error))
        return "", 204

    @blueprint.delete("/faults")
    def clear_faults() -> tuple[str, int]:
        faults.clear()
        return "", 204

    return blueprint
