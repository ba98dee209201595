import re
from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextInputWidget

# Both numbers need a fraction; otherwise "48,1426" could be one number or two.
COORDINATES_PATTERN = re.compile(r"\(?(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)\)?")


class CoordinatesField(forms.CharField):
    """Cleans "lat, lon", as map apps copy it, to a pair of floats."""

    widget = UnfoldAdminTextInputWidget(attrs={"placeholder": "48.1426, 11.5496"})

    def clean(self, value: Any) -> tuple[float, float] | None:
        text = super().clean(value)
        if not text:
            return None
        match = COORDINATES_PATTERN.fullmatch(text)
        if not match:
            raise forms.ValidationError("Enter latitude and longitude, such as 48.1426, 11.5496.")
        lat, lon = (float(number.replace(",", ".")) for number in match.groups())
        if abs(lat) > 90 or abs(lon) > 180:
            raise forms.ValidationError(
                "The latitude must be within ±90, the longitude within ±180."
            )
        return lat, lon


class CoordinatesForm(forms.ModelForm[Any]):
    """Edits the model's two `coordinate_fields` in one input."""

    coordinate_fields = ("lat", "lon")
    coordinates = CoordinatesField(help_text="Paste them from a map app.")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        lat, lon = (getattr(self.instance, name) for name in self.coordinate_fields)
        if lat is not None:
            self.initial["coordinates"] = f"{lat:.6f}, {lon:.6f}"

    def save(self, commit: bool = True) -> Any:
        if coordinates := self.get_changed_coordinates():
            for name, value in zip(self.coordinate_fields, coordinates, strict=True):
                setattr(self.instance, name, value)
        return super().save(commit)

    def get_changed_coordinates(self) -> tuple[float, float] | None:
        return self.cleaned_data["coordinates"] if "coordinates" in self.changed_data else None
