class ProviderError(Exception):
    """A provider failed or sent an unusable response. A later request may succeed."""

    def __init__(self, message: str, retry_after_sec: float = 0) -> None:
        super().__init__(message)
        self.retry_after_sec = retry_after_sec
