MAX_LISTED_PROBLEM_COUNT = 50


class BookingFileError(Exception):
    """The file cannot be imported. Each of `problems` is a sentence for staff."""

    def __init__(self, *problems: str) -> None:
        self.problems = list(problems[:MAX_LISTED_PROBLEM_COUNT])
        if unlisted_count := len(problems) - len(self.problems):
            self.problems.append(f"There are {unlisted_count} more errors.")
        super().__init__("\n".join(self.problems))
