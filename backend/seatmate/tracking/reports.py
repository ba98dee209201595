"""Reads position reports in the formats of Traccar Client and of a forwarding Traccar server."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from django.utils import timezone

MAX_CLOCK_LEAD = timedelta(minutes=2)
MAX_ACCURACY_METERS = 1000
MIN_MILLISECOND_TIMESTAMP = 2_147_483_647


@dataclass(frozen=True)
class PositionReport:
    lat: float
    lon: float
    heading: float | None
    recorded_at: datetime


def parse_report(payload: Any) -> PositionReport | None:
    """Return None if `payload` holds no usable position."""
    try:
        fields = flatten_payload(payload)
        lat, lon = float(fields["lat"]), float(fields["lon"])
        accuracy_meters = float(fields.get("accuracy") or 0)
        recorded_at = parse_timestamp(fields.get("timestamp"))
    except (KeyError, TypeError, ValueError, OverflowError, OSError, AttributeError):
        return None

    now = timezone.now()
    is_usable = (
        str(fields.get("valid")).lower() not in ("false", "0")
        and -90 <= lat <= 90
        and -180 <= lon <= 180
        # Receivers without a fix report 0, 0.
        and (lat, lon) != (0, 0)
        and accuracy_meters <= MAX_ACCURACY_METERS
        and recorded_at <= now + MAX_CLOCK_LEAD
    )
    if not is_usable:
        return None
    return PositionReport(lat, lon, parse_heading(fields.get("heading")), min(recorded_at, now))


def flatten_payload(payload: Any) -> dict[str, Any]:
    """Convert each format to the keys lat, lon, timestamp, heading, accuracy and valid."""
    location = payload.get("location")
    if position := payload.get("position"):
        fields = {
            **position,
            "timestamp": position.get("fixTime"),
            "heading": position.get("course"),
        }
    elif isinstance(location, dict):
        fields = {**location["coords"], "timestamp": location.get("timestamp")}
    else:
        lat, lon = location.split(",") if location else (payload["lat"], payload["lon"])
        return {"heading": payload.get("bearing"), **payload, "lat": lat, "lon": lon}
    return {**fields, "lat": fields["latitude"], "lon": fields["longitude"]}


def parse_timestamp(value: Any) -> datetime:
    if value in (None, ""):
        return timezone.now()
    try:
        number = float(value)
    except ValueError:
        instant = datetime.fromisoformat(value)
        return instant.replace(tzinfo=instant.tzinfo or UTC).astimezone(UTC)
    return datetime.fromtimestamp(
        number / 1000 if number >= MIN_MILLISECOND_TIMESTAMP else number, UTC
    )


def parse_heading(value: Any) -> float | None:
    try:
        degrees = float(value)
    except (TypeError, ValueError, OverflowError):
        return None
    # A negative value means "unknown".
    return degrees if 0 <= degrees <= 360 else None
