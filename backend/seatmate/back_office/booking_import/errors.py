MAX_LISTED_ERROR_COUNT = 50


class BookingFileError(Exception):
    """The file cannot be imported. Each of `errors` is a sentence for staff."""

    def __init__(self, *errors: str) -> None:
        self.errors = list(errors[:MAX_LISTED_ERROR_COUNT])
        if unlisted_count := len(errors) - len(self.errors):
            self.errors.append(f"There are {unlisted_count} more errors.")
        super().__init__("\n".join(self.errors))
