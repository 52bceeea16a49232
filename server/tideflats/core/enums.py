"""Domain enumerations that several features share."""

from enum import StrEnum


class DispatchSession(StrEnum):
    DAY = "Day"
    NIGHT = "Night"


class BoardKind(StrEnum):
    EARLY = "early"
    FINAL = "final"


class ShiftType(StrEnum):
    DAY = "Day"
    NIGHT = "Night"
    HOOT = "Hoot"


class WorkerClass(StrEnum):
    A = "A"
    B = "B"
    C = "C"
    CASUAL = "Casual"


class PushTopic(StrEnum):
    DAY_BOARD = "dayBoard"
    NIGHT_BOARD = "nightBoard"
    GATE = "gate"
    CLOSURE = "closure"
    HOOT = "hoot"
    LOW_TIDE = "lowTide"
    ANNOUNCEMENT = "announcement"
