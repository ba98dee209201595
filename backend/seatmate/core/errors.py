from rest_framework.exceptions import APIException


class ApiError(APIException):
    """A refusal with a stable `code`, which the app translates."""

    def __init__(
        self, code: str, message: str, *, field: str | None = None, status_code: int = 400
    ) -> None:
        super().__init__(message, code)
        self.field = field
        self.status_code = status_code
