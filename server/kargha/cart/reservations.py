"""Access to the stock that a customer's pending order holds.

`orders` imports this package, so the application factory supplies the query.
"""

from collections.abc import Callable, Mapping

from flask import Flask, current_app

# User id to the reserved quantity by variant id.
ReservationQuery = Callable[[int], Mapping[int, int]]

EXTENSION_NAME = "reservation_query"


def init_reservations(app: Flask, reservation_query: ReservationQuery) -> None:
    app.extensions[EXTENSION_NAME] = reservation_query


def get_own_reservations(user_id: int) -> Mapping[int, int]:
    reservation_query: ReservationQuery = current_app.extensions[EXTENSION_NAME]
    return reservation_query(user_id)
