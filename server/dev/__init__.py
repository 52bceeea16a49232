"""Development tooling: stand-ins, test logins and sample data. Not part of the wheel."""
