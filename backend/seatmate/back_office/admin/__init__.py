from seatmate.back_office.admin import tours, trips

__all__ = ["tours", "trips"]
