from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator

LATITUDE_VALIDATORS = [MinValueValidator(-90), MaxValueValidator(90)]
LONGITUDE_VALIDATORS = [MinValueValidator(-180), MaxValueValidator(180)]

validate_phone = RegexValidator(
    r"^\+?[ ()/.-]*([0-9][ ()/.-]*){5,}\Z",
    "Enter a phone number of at least 5 digits.",
    code="invalid_phone",
)

validate_international_phone = RegexValidator(
    r"^\+ ?[1-9][ ()/.-]*([0-9][ ()/.-]*){5,}\Z",
    "Enter the number with its country code, such as +49 89 123456, so that it works abroad.",
    code="invalid_phone",
)
