from django.forms import model_to_dict

from seatmate.checklists.models import TemplateAssignment
from seatmate.trips.models import Tour


def copy_tour_content(source: Tour, target: Tour) -> None:
    """Add the cover, checklist template, meeting points and itinerary days that `target` lacks."""
    target.cover = target.cover or source.cover
    # A destination zone that differs from the departure zone is a choice that staff made.
    if target.destination_timezone == target.timezone and not target.meeting_points.exists():
        target.destination_timezone = source.destination_timezone
    target.save(update_fields=["cover", "destination_timezone"])

    if assignment := TemplateAssignment.objects.filter(tour=source).first():
        TemplateAssignment.objects.get_or_create(
            tour=target, defaults={"template": assignment.template}
        )

    for meeting in source.meeting_points.all():
        timezone_name = meeting.effective_timezone
        time = meeting.local_time + (target.start_date - source.start_date)
        defaults = {**model_to_dict(meeting, ["note", "lat", "lon"]), "timezone": timezone_name}
        target.meeting_points.get_or_create(name=meeting.name, time=time, defaults=defaults)

    for day in source.itinerary_days.filter(day_index__lte=target.day_count):
        target.itinerary_days.get_or_create(
            day_index=day.day_index, defaults=model_to_dict(day, exclude=["id", "tour"])
        )
