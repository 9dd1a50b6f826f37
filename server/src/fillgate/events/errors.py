from fillgate.events.schemas import CloseCode


class SocketCloseError(Exception):
    """Makes the route close its socket with `code`."""

    def __init__(self, code: CloseCode) -> None:
        super().__init__(code.name.lower())
        self.code = code
