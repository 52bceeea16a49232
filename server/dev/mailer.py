import sys
from dataclasses import dataclass, field


@dataclass
class InMemoryMailer:
    """Keeps the latest passcode of each address, and prints it."""

    passcodes: dict[str, str] = field(default_factory=dict)

    async def send_passcode(self, email: str, passcode: str) -> None:
        self.passcodes[email] = passcode
        print(f"Passcode for {email}: {passcode}", file=sys.stderr, flush=True)
