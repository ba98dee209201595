from seatmate.back_office.admin import tours, trips, vehicles

__all__ = ["tours", "trips", "vehicles"]
